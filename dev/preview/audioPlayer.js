import { AppError } from '../../utils/AppError';

function waitForEvent(audio, eventName) {
  return new Promise((resolve, reject) => {
    audio.addEventListener(eventName, resolve, { once: true });
    audio.onerror = () => reject(new AppError('audio-unreadable', audio.error.message));
  });
}

/** Plays through an audio element, which is in the document so that tests can observe it. */
export const audioPlayer = {
  async openAudio({ uri, onStatus }) {
    const audio = new Audio(uri);
    await waitForEvent(audio, 'canplay');
    document.body.append(audio);
    const reportStatus = () =>
      onStatus({ positionSec: audio.currentTime, isPlaying: !audio.paused, hasEnded: audio.ended });
    ['timeupdate', 'play', 'pause', 'ended'].forEach((name) => audio.addEventListener(name, reportStatus));

    return {
      play: () => audio.play().catch((error) => console.warn('playback did not start', error)),
      pause: () => audio.pause(),
      setRate: (rate) => (audio.playbackRate = rate),
      seekTo(timeSec) {
        audio.currentTime = timeSec;
        return waitForEvent(audio, 'seeked');
      },
      close() {
        audio.pause();
        audio.remove();
      },
    };
  },
};
