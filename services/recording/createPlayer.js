import { createStore } from 'zustand/vanilla';

import { getAudioSize } from './audioFiles';
import { AppError } from '../../utils/AppError';
import { clampNumber } from '../../utils/clampNumber';

export const SKIP_SEC = 15;
const RATES = [1, 1.25, 1.5, 2, 0.75];
const CLOSED_STATE = { recordingId: null, positionSec: 0, isPlaying: false };

/**
 * Plays one recording at a time. A method that takes a recording opens it first, and may reject with
 * `audio-missing`, `recorder-busy` or the adapter's error.
 */
export function createPlayer({ audioPlayer, fileStore }, { recorder, store }) {
  const state = createStore(() => ({ ...CLOSED_STATE, rate: RATES[0] }));
  /** `{opening, handle, pendingSeekCount}` for the open recording. */
  let source = null;
  const isRecorderBusy = () => recorder.state.getState().phase !== 'idle';

  function closePlayer() {
    source?.handle?.close();
    source = null;
    state.setState(CLOSED_STATE);
  }

  async function openHandle({ audioUri, title, durationSec }, newSource) {
    function handleStatus({ positionSec, isPlaying, hasEnded }) {
      // A status from before a seek would move the position back.
      if (source !== newSource || !source.handle || source.pendingSeekCount > 0) return;
      if (hasEnded) state.setState({ positionSec: durationSec, isPlaying: false });
      else state.setState(isPlaying ? { positionSec, isPlaying } : { isPlaying });
    }

    await getAudioSize(fileStore, audioUri);
    const uri = await fileStore.getUri(audioUri);
    const handle = await audioPlayer.openAudio({ uri, title, onStatus: handleStatus });
    if (source === newSource) source.handle = handle;
    else handle.close();
  }

  /** Applies `nextState` at once, and runs `command(source)` when `recording` is open, unless it was closed again. */
  async function runCommand(recording, nextState, command) {
    // Playing would reconfigure the audio session, which stops the recorder on iOS.
    if (isRecorderBusy()) throw new AppError('recorder-busy', `cannot play ${recording.id} while recording`);
    if (state.getState().recordingId !== recording.id) {
      closePlayer();
      source = { pendingSeekCount: 0 };
      source.opening = openHandle(recording, source);
    }
    const commandSource = source;
    state.setState({ recordingId: recording.id, ...nextState });
    try {
      await commandSource.opening;
      if (source === commandSource) await command(commandSource);
    } catch (error) {
      if (source === commandSource) closePlayer();
      throw error;
    }
  }

  function getPositionSec(recording) {
    const { recordingId, positionSec } = state.getState();
    return recordingId === recording.id ? positionSec : 0;
  }

  function seekTo(recording, timeSec) {
    const positionSec = clampNumber(timeSec, 0, recording.durationSec);
    return runCommand(recording, { positionSec }, async (openSource) => {
      openSource.pendingSeekCount += 1;
      await openSource.handle.seekTo(positionSec);
      openSource.pendingSeekCount -= 1;
    });
  }

  function resumePlayback(recording) {
    return runCommand(recording, { isPlaying: true }, ({ handle }) => {
      handle.setRate(state.getState().rate);
      if (state.getState().isPlaying) handle.play();
    });
  }

  async function playFrom(recording, timeSec) {
    await Promise.all([seekTo(recording, timeSec), resumePlayback(recording)]);
  }

  function pausePlayback() {
    source?.handle?.pause();
    state.setState({ isPlaying: false });
  }

  recorder.state.subscribe(() => source && isRecorderBusy() && closePlayer());
  store.subscribe(({ updates }) => {
    const { recordingId } = state.getState();
    if (source && updates.some(({ previous, current }) => !current && previous.id === recordingId))
      closePlayer();
  });

  return {
    /** Zustand store of `{recordingId, positionSec, isPlaying, rate}`. */
    state,
    seekTo,
    playFrom,
    pausePlayback,
    closePlayer,
    skipBy: (recording, offsetSec) => seekTo(recording, getPositionSec(recording) + offsetSec),

    async togglePlayback(recording) {
      const { recordingId, isPlaying } = state.getState();
      if (recordingId === recording.id && isPlaying) pausePlayback();
      else if (getPositionSec(recording) >= recording.durationSec) await playFrom(recording, 0);
      else await resumePlayback(recording);
    },

    cycleRate() {
      const rate = RATES[(RATES.indexOf(state.getState().rate) + 1) % RATES.length];
      source?.handle?.setRate(rate);
      state.setState({ rate });
    },
  };
}
