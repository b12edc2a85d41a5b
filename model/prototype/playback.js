// The state of a running prototype:
// `history` lists the open frames as `{frameId, transition}`, the present one last.
// `lastMove` is `{fromFrameId, transition, isReverse}`, or null before the first move.
// `moveCount` increases with every change of frame.
import { isBackHotspot } from './hotspots';

export function startPlayback(frameId) {
  return { history: [{ frameId, transition: 'instant' }], lastMove: null, moveCount: 0 };
}

export function getPresentFrameId(playback) {
  return playback.history.at(-1).frameId;
}

function applyMove(playback, history, move) {
  return {
    history,
    lastMove: { fromFrameId: getPresentFrameId(playback), ...move },
    moveCount: playback.moveCount + 1,
  };
}

export function canGoBack(playback) {
  return playback.history.length > 1;
}

/** Returns to the previous frame, if any, reversing the transition that opened the present one. */
export function goBack(playback) {
  if (!canGoBack(playback)) return playback;
  const { history } = playback;
  return applyMove(playback, history.slice(0, -1), {
    transition: history.at(-1).transition,
    isReverse: true,
  });
}

export function followHotspot(playback, hotspot) {
  if (isBackHotspot(hotspot)) return goBack(playback);
  const { targetFrameId: frameId, transition } = hotspot;
  return applyMove(playback, [...playback.history, { frameId, transition }], {
    transition,
    isReverse: false,
  });
}

/** Drops the frames for which `hasFrame(id)` is false. If none is left, starts at `fallbackFrameId`. */
export function removeMissingFrames(playback, hasFrame, fallbackFrameId) {
  const history = playback.history.filter(({ frameId }) => hasFrame(frameId));
  if (history.length === playback.history.length) return playback;
  return history.length === 0 ? startPlayback(fallbackFrameId) : { ...playback, history, lastMove: null };
}
