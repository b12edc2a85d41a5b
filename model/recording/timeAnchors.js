// Ties clock time to audio time. See `timeAnchors` in model/items/recording.js.

const MAX_DRIFT_SEC = 0.5;

function getUnpausedTimeSec({ startedAt, startSec }, timestamp) {
  return startSec + (timestamp - startedAt) / 1000;
}

/**
 * Returns `timeAnchors`, with one more if the audio, which is `elapsedSec` long at `now`, `wasPaused` since the last
 * update or has drifted from the clock.
 */
export function updateTimeAnchors(timeAnchors, { now, elapsedSec, wasPaused }) {
  const lastAnchor = timeAnchors.at(-1);
  const isInStep = lastAnchor && Math.abs(getUnpausedTimeSec(lastAnchor, now) - elapsedSec) <= MAX_DRIFT_SEC;
  return isInStep && !wasPaused ? timeAnchors : [...timeAnchors, { startedAt: now, startSec: elapsedSec }];
}

/** Returns the audio time at the clock time `timestamp`, or null if that was before or after the recording. */
export function getAudioTimeSec({ timeAnchors, durationSec }, timestamp) {
  const index = timeAnchors.findLastIndex((anchor) => anchor.startedAt <= timestamp);
  if (index < 0) return null;
  const pauseSec = timeAnchors[index + 1]?.startSec ?? Infinity;
  const timeSec = Math.min(getUnpausedTimeSec(timeAnchors[index], timestamp), pauseSec);
  return timeSec <= durationSec ? timeSec : null;
}
