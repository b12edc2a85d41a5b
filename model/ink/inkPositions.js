import { mayCrossBounds, polygonContainsPoint } from '../geometry/polyline';

const LASSO_SAMPLE_COUNT = 8;
const MIN_LASSO_COVERAGE = 0.6;

/** Returns the ink `points` as `{x, y}`. */
export function toPositions(points) {
  return points.map((point) => ({ x: point[0], y: point[1] }));
}

/**
 * Returns whether the lasso `polygon` holds enough of the ink within `bounds` to select it. `getPoints()` is
 * called only if the lasso may cross `bounds`.
 */
export function polygonContainsInk(polygon, bounds, getPoints) {
  if (!mayCrossBounds(polygon, bounds)) return polygonContainsPoint(polygon, bounds);
  const points = getPoints();
  const step = Math.ceil(points.length / LASSO_SAMPLE_COUNT);
  const samples = toPositions(points.filter((_, index) => index % step === 0));
  const insideCount = samples.filter((sample) => polygonContainsPoint(polygon, sample)).length;
  return insideCount >= samples.length * MIN_LASSO_COVERAGE;
}
