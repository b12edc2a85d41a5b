import { getDistance } from '../../model/geometry/bounds';

const HOLD_DURATION_MS = 550;
// In view points.
const HOLD_SLOP = 6;
/** A pointer slows down before it rests. Silence after a longer step means that events are delayed. */
const MAX_FINAL_STEP = 16;

/** Calls `onHold(sample)` whenever the pointer has rested for `HOLD_DURATION_MS`. */
export function createHoldDetector(startSample, onHold) {
  let restSample = startSample;
  let previousSample = startSample;
  let timer = null;

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  return {
    stopTimer,
    trackSample(sample) {
      if (getDistance(restSample, sample) * sample.scale > HOLD_SLOP) {
        restSample = sample;
        stopTimer();
      }
      if (getDistance(previousSample, sample) * sample.scale <= MAX_FINAL_STEP)
        timer ??= setTimeout(() => onHold(previousSample), HOLD_DURATION_MS);
      previousSample = sample;
    },
  };
}
