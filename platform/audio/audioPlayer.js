import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { AppError } from '../../utils/AppError';

const UPDATE_INTERVAL_MS = 200;
// Lock screen controls need 'doNotMix'.
const PLAYBACK_MODE = { playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' };

function waitUntilLoaded(player) {
  let subscription;
  return new Promise((resolve, reject) => {
    function checkStatus({ isLoaded, error }) {
      if (error) reject(new AppError('audio-unreadable', `the player cannot load the audio: ${error}`));
      else if (isLoaded) resolve();
    }
    subscription = player.addListener('playbackStatusUpdate', checkStatus);
    checkStatus(player.currentStatus);
  }).finally(() => subscription.remove());
}

function releasePlayer(player) {
  player.pause();
  player.clearLockScreenControls();
  player.remove();
  player.release();
}

export const audioPlayer = {
  /**
   * Loads the file at `uri`, paused, and resolves to `{play, pause, seekTo, setRate, close}`. `seekTo(timeSec)`
   * returns a promise. `onStatus` receives `{positionSec, isPlaying, hasEnded}` a few times a second.
   */
  async openAudio({ uri, title, onStatus }) {
    await setAudioModeAsync(PLAYBACK_MODE);
    // Otherwise iOS deactivates the session shortly after a pause, which would stop a recording that just began.
    const player = createAudioPlayer(
      { uri },
      { updateInterval: UPDATE_INTERVAL_MS, keepAudioSessionActive: true },
    );
    try {
      await waitUntilLoaded(player);
    } catch (error) {
      releasePlayer(player);
      throw error;
    }
    player.setActiveForLockScreen(
      true,
      { title, artist: 'Nibfolio' },
      { showSeekBackward: true, showSeekForward: true },
    );
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      const { currentTime, playing, isBuffering, didJustFinish } = status;
      // Android would otherwise start again at the next seek.
      if (didJustFinish) player.pause();
      if (didJustFinish || !isBuffering)
        onStatus({ positionSec: currentTime, isPlaying: playing, hasEnded: didJustFinish });
    });

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      // Without the two tolerances, iOS may stop anywhere near the target.
      seekTo: (timeSec) => player.seekTo(timeSec, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      close() {
        subscription.remove();
        releasePlayer(player);
      },
    };
  },
};
