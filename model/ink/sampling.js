export const DEFAULT_PRESSURE = 0.5;

// Distances are in view points, so that smoothing feels the same at every zoom.
const MIN_SAMPLE_DISTANCE = 1.5;
const UNSMOOTHED_DISTANCE = 8;
const PRESSURE_RESPONSE = 0.4;

/**
 * Appends the pointer `sample` (`{x, y, pressure, elapsedMs, scale}`) to the ink `points`, in place.
 * Slow movement is low-pass filtered to remove jitter; fast movement and the final sample are exact.
 */
export function appendInkPoint(points, sample, isFinal) {
  'worklet';
  if (points.length === 0) {
    points.push([sample.x, sample.y, sample.pressure, sample.elapsedMs]);
    return;
  }
  const [x, y, pressure] = points[points.length - 1];
  const distance = Math.hypot(sample.x - x, sample.y - y) * sample.scale;
  if (distance < MIN_SAMPLE_DISTANCE) return;
  const response = isFinal ? 1 : Math.min(1, 0.5 + distance / (2 * UNSMOOTHED_DISTANCE));
  points.push([
    x + (sample.x - x) * response,
    y + (sample.y - y) * response,
    pressure + (sample.pressure - pressure) * PRESSURE_RESPONSE,
    sample.elapsedMs,
  ]);
}
