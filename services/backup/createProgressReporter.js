import { assertNotAborted } from '../../utils/assertNotAborted';
import { createTimeSlicer } from '../../utils/createTimeSlicer';

const MIN_REPORTED_STEP = 0.005;

/**
 * Returns `reportProgress(fraction)` for the `{onProgress, signal}` of `runWithProgress`. Awaiting it
 * yields to the event loop when that is due, and rejects with `cancelled` once `signal` is aborted.
 */
export function createProgressReporter({ onProgress, signal } = {}) {
  const yieldIfDue = createTimeSlicer();
  let reportedFraction = 0;
  return async function reportProgress(fraction) {
    if (fraction - reportedFraction >= MIN_REPORTED_STEP) {
      reportedFraction = fraction;
      onProgress?.(fraction);
    }
    await yieldIfDue();
    assertNotAborted(signal);
  };
}

/** Returns a `reportProgress` for the step that runs from `startFraction` to `endFraction` of the task. */
export function scaleProgress(reportProgress, startFraction, endFraction) {
  return (fraction) => reportProgress(startFraction + Math.min(fraction, 1) * (endFraction - startFraction));
}
