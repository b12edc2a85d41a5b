import { containsPoint, getCorners } from './bounds';

/** Returns the distance from `point` to the segment between `start` and `end`. */
export function getDistanceToSegment(point, start, end) {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const squaredLength = dx * dx + dy * dy;
  const projection = (point.x - start.x) * dx + (point.y - start.y) * dy;
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(projection / squaredLength, 0), 1);
  return Math.hypot(start.x + fraction * dx - point.x, start.y + fraction * dy - point.y);
}

/** Returns twice the area of the triangle: positive if its points run clockwise. */
export function getCrossProduct(first, second, third) {
  'worklet';
  return (second.x - first.x) * (third.y - first.y) - (second.y - first.y) * (third.x - first.x);
}

function getSegmentDistance(firstStart, firstEnd, secondStart, secondEnd) {
  const isCrossing =
    getCrossProduct(firstStart, firstEnd, secondStart) * getCrossProduct(firstStart, firstEnd, secondEnd) <
      0 &&
    getCrossProduct(secondStart, secondEnd, firstStart) * getCrossProduct(secondStart, secondEnd, firstEnd) <
      0;
  if (isCrossing) return 0;
  return Math.min(
    getDistanceToSegment(firstStart, secondStart, secondEnd),
    getDistanceToSegment(firstEnd, secondStart, secondEnd),
    getDistanceToSegment(secondStart, firstStart, firstEnd),
    getDistanceToSegment(secondEnd, firstStart, firstEnd),
  );
}

/**
 * The area that a pointer of `radius` covers between two samples. A tap has `start` equal to `end`.
 * @typedef {{start: {x: number, y: number}, end: {x: number, y: number}, radius: number}} Sweep
 */

/** Returns whether `sweep` overlaps the polyline through `points`, which may be a single point. */
export function sweepHitsPolyline({ start, end, radius }, points) {
  return points.some(
    (point, index) => getSegmentDistance(start, end, points[index - 1] ?? point, point) <= radius,
  );
}

/** Returns whether `sweep` overlaps the filled rectangle `bounds`. */
export function sweepHitsBounds(sweep, bounds) {
  const corners = getCorners(bounds);
  return containsPoint(bounds, sweep.start) || sweepHitsPolyline(sweep, [...corners, corners[0]]);
}

/** Returns whether `polygon`, implicitly closed, winds around `point` (the nonzero rule). */
export function polygonContainsPoint(polygon, point) {
  let windingNumber = 0;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (start.y <= point.y) {
      if (end.y > point.y && getCrossProduct(start, end, point) > 0) windingNumber += 1;
    } else if (end.y <= point.y && getCrossProduct(start, end, point) < 0) {
      windingNumber -= 1;
    }
    start = end;
  }
  return windingNumber !== 0;
}

/** Returns whether the bounding box of an edge of `polygon` touches the given bounds. */
export function mayCrossBounds(polygon, { x, y, w, h }) {
  const [right, bottom] = [x + w, y + h];
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    const isApartInX = (start.x < x && end.x < x) || (start.x > right && end.x > right);
    if (!isApartInX && Math.max(start.y, end.y) >= y && Math.min(start.y, end.y) <= bottom) return true;
    start = end;
  }
  return false;
}

/** Returns a `Sweep` without width for each edge of the implicitly closed `polygon`. */
export function listPolygonEdges(polygon) {
  return polygon.map((end, index) => ({ start: polygon.at(index - 1), end, radius: 0 }));
}

/** Returns whether all of `bounds` is inside `polygon`, which may be concave. */
export function polygonContainsBounds(polygon, bounds) {
  return (
    polygonContainsPoint(polygon, bounds) &&
    !listPolygonEdges(polygon).some((edge) => sweepHitsBounds(edge, bounds))
  );
}
