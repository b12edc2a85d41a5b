import { createMemoryFileStore } from './createMemoryFileStore';
import { createId } from '../../utils/createId';
import { buildAdtsAudio } from '../builders/cloudPayloads';

/** `capture` is the last one started. `captureAudio(durationSec)` adds audio to it and advances `clock`. */
function createTestAudioRecorder(clock) {
  const audioRecorder = {
    captureStore: createMemoryFileStore(),
    startCapture: jest.fn(async ({ onEnd }) => {
      const status = { isRecording: true, elapsedSec: 0, levelDb: -20 };
      audioRecorder.capture = {
        fileName: `recording-${createId()}.aac`,
        status,
        onEnd,
        getStatus: () => ({ ...status }),
        pause: () => (status.isRecording = false),
        resume: () => (status.isRecording = true),
        stop: async () => (status.isRecording = false),
      };
      await audioRecorder.captureStore.write(audioRecorder.capture.fileName, '');
      return audioRecorder.capture;
    }),
    async captureAudio(durationSec) {
      await audioRecorder.captureStore.append(audioRecorder.capture.fileName, buildAdtsAudio(durationSec));
      audioRecorder.capture.status.elapsedSec += durationSec;
      clock.advanceBy(durationSec * 1000);
    },
  };
  return audioRecorder;
}

/** `handle` is the last one opened. A test reports its progress with `handle.onStatus`. */
function createTestAudioPlayer() {
  const audioPlayer = {
    openAudio: jest.fn(async ({ onStatus }) => {
      const methods = ['play', 'pause', 'seekTo', 'setRate', 'close'].map((name) => [name, jest.fn()]);
      audioPlayer.handle = { onStatus, ...Object.fromEntries(methods) };
      return audioPlayer.handle;
    }),
  };
  return audioPlayer;
}

/** The transcriber supports English only. */
export function createTestAudioAdapters({ clock }) {
  return {
    audioPlayer: createTestAudioPlayer(),
    audioRecorder: createTestAudioRecorder(clock),
    transcriber: {
      supportsLanguage: jest.fn(async (language) => language.startsWith('en-')),
      transcribeAudio: jest.fn(async () => [
        { startSec: 1, endSec: 4, text: 'The slope changes sign here.' },
        { startSec: 20, endSec: 24, text: 'That makes it a maximum.' },
      ]),
    },
  };
}
