import { createAudioPlayer } from 'expo-audio';

import { createEmitter } from '../../../utils/createEmitter';
import { audioPlayer } from '../audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METHOD_NAMES = [
  'clearLockScreenControls',
  'pause',
  'play',
  'release',
  'remove',
  'seekTo',
  'setActiveForLockScreen',
];
const PLAYING_STATUS = { currentTime: 4, playing: true, isBuffering: false, didJustFinish: false };

const onStatus = jest.fn();
const openAudio = () => audioPlayer.openAudio({ uri: 'file:///lecture.m4a', title: 'Lecture', onStatus });
let nativePlayer;
let statusEmitter;

/** Makes the player start unloaded, and report `status` once the adapter listens. */
function reportLoadResult(status) {
  Object.defineProperty(nativePlayer, 'currentStatus', {
    get() {
      queueMicrotask(() => statusEmitter.emit(status));
      return { isLoaded: false };
    },
  });
}

beforeEach(() => {
  onStatus.mockClear();
  statusEmitter = createEmitter();
  nativePlayer = {
    ...Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn()])),
    currentStatus: { isLoaded: true },
    addListener: (eventName, listener) => ({ remove: statusEmitter.subscribe(listener) }),
  };
  createAudioPlayer.mockReturnValue(nativePlayer);
});

test('a file that loads later opens paused', async () => {
  reportLoadResult({ isLoaded: true });

  await openAudio();

  expect(nativePlayer.play).not.toHaveBeenCalled();
});

test('a file that fails to load rejects and releases the player', async () => {
  reportLoadResult({ isLoaded: false, error: 'Cannot Open' });

  await expect(openAudio()).rejects.toMatchObject({ code: 'audio-unreadable' });

  expect(nativePlayer.release).toHaveBeenCalled();
});

test('the lock screen shows the title', async () => {
  await openAudio();

  expect(nativePlayer.setActiveForLockScreen.mock.lastCall[1]).toMatchObject({ title: 'Lecture' });
});

test('reports the position while playing', async () => {
  await openAudio();

  statusEmitter.emit(PLAYING_STATUS);

  expect(onStatus).toHaveBeenCalledWith({ positionSec: 4, isPlaying: true, hasEnded: false });
});

test('does not report buffering as a pause', async () => {
  await openAudio();

  statusEmitter.emit({ ...PLAYING_STATUS, playing: false, isBuffering: true });

  expect(onStatus).not.toHaveBeenCalled();
});

test('pauses at the end, so that the next seek does not start playback', async () => {
  await openAudio();

  statusEmitter.emit({ ...PLAYING_STATUS, playing: false, didJustFinish: true });

  expect(nativePlayer.pause).toHaveBeenCalled();
});

test('seeks without tolerance', async () => {
  await (await openAudio()).seekTo(12.5);

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(12.5, 0, 0);
});

test('closing releases the player and ends the reports', async () => {
  (await openAudio()).close();

  statusEmitter.emit(PLAYING_STATUS);

  expect(nativePlayer.release).toHaveBeenCalled();
  expect(onStatus).not.toHaveBeenCalled();
});
