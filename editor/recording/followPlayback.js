import { getAudioTimeSec } from '../../model/recording/timeAnchors';
import { findSegmentIndex, SEEK_TOLERANCE_SEC } from '../../model/recording/transcript';
import { countPlayedBars } from '../../model/recording/waveform';

export const UNWRITTEN_INK_OPACITY = 0.22;

/** Calls `onChange` with the player's state now and whenever `getKey(state)` changes. Returns `{reportState, unsubscribe}`. */
function watchPlayback({ services: { player } }, recording, { getKey, onChange }) {
  let lastKey = null;
  function reportState() {
    lastKey = getKey(player.state.getState());
    onChange(player.state.getState());
  }
  reportState();
  const unsubscribe = player.state.subscribe((state) => {
    if (state.recordingId === recording.id && getKey(state) !== lastKey) reportState();
  });
  return { reportState, unsubscribe };
}

/** Dims the open surface's ink that `recording` has not yet reached. Returns the function that stops this. */
export function dimUnwrittenInk(editor, surfaceId, recording) {
  const { session, layers } = editor;
  const listTimedStrokes = () =>
    session
      .getItems(surfaceId)
      .filter((item) => item.type === 'stroke')
      .map(({ id, createdAt }) => ({ id, timeSec: getAudioTimeSec(recording, createdAt) }))
      .filter(({ timeSec }) => timeSec !== null);
  let timedStrokes = listTimedStrokes();
  const listUnwrittenIds = ({ positionSec }) =>
    timedStrokes.filter(({ timeSec }) => timeSec > positionSec + SEEK_TOLERANCE_SEC).map(({ id }) => id);

  const watcher = watchPlayback(editor, recording, {
    getKey: (state) => listUnwrittenIds(state).length,
    onChange: (state) => layers.dimItems(listUnwrittenIds(state), UNWRITTEN_INK_OPACITY),
  });
  // Erasing, pasting and undo create strokes with an earlier `createdAt`.
  const unsubscribeFromSession = session.subscribe((updates) => {
    const isTimed = (item) => item?.type === 'stroke' && getAudioTimeSec(recording, item.createdAt) !== null;
    if (!updates.some(({ current }) => isTimed(current))) return;
    timedStrokes = listTimedStrokes();
    watcher.reportState();
  });

  return () => {
    watcher.unsubscribe();
    unsubscribeFromSession();
    layers.dimItems([]);
  };
}

/** Redraws the card of `recording` as its playback advances. Returns the function that stops this. */
export function animateCard(editor, recording) {
  function getAppearanceKey({ positionSec, isPlaying }) {
    const segmentIndex = findSegmentIndex(recording.segments, positionSec);
    return [isPlaying, Math.floor(positionSec), countPlayedBars(recording, positionSec), segmentIndex].join();
  }

  const watcher = watchPlayback(editor, recording, {
    getKey: getAppearanceKey,
    onChange: (state) => editor.setLiveState(recording.id, state),
  });
  return () => {
    watcher.unsubscribe();
    editor.setLiveState(recording.id, undefined);
  };
}
