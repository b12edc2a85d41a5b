import { createShapeGeometry } from './shapeGeometry';
import { getCenter, getCorners, getDistance, getPointsBounds } from '../geometry/bounds';
import { sweepHitsPolyline } from '../geometry/polyline';

const MIN_TURN_COUNT = 0.85;
const MAX_TURN_COUNT = 1.35;
// Relative to the ellipse's radius.
const MAX_MEAN_RADIAL_ERROR = 0.075;
const MAX_RADIAL_ERROR = 0.2;
const MAX_CLOSING_GAP = 0.55;
// Relative to the geometric mean of the rectangle's sides.
const MAX_CORNER_DISTANCE = 0.11;
const MAX_SIDE_DISTANCE = 0.1;
/** Sides that differ by less than this fraction make a square or a circle. */
const EQUAL_SIDE_TOLERANCE = 0.1;

function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns whether `points` go once around the origin, in one direction. */
function isSingleLoop(points) {
  let netTurnCount = 0;
  let totalTurnCount = 0;
  points.slice(1).forEach((to, index) => {
    const from = points[index];
    const turnCount =
      Math.atan2(from.x * to.y - from.y * to.x, from.x * to.x + from.y * to.y) / (2 * Math.PI);
    netTurnCount += turnCount;
    totalTurnCount += Math.abs(turnCount);
  });
  return Math.abs(netTurnCount) > MIN_TURN_COUNT && totalTurnCount < MAX_TURN_COUNT;
}

function isUnitCircle(points) {
  const errors = points.map(({ x, y }) => Math.abs(Math.hypot(x, y) - 1));
  return getMean(errors) < MAX_MEAN_RADIAL_ERROR && Math.max(...errors) < MAX_RADIAL_ERROR;
}

/** Returns the bounds whose sides run through the mean of the points nearest to each side of `bounds`. */
function fitRectangle(points, { x, y, w, h }) {
  const sides = [
    { axis: 'x', position: x, values: [] },
    { axis: 'y', position: y, values: [] },
    { axis: 'x', position: x + w, values: [] },
    { axis: 'y', position: y + h, values: [] },
  ];
  for (const point of points) {
    const distances = sides.map(({ axis, position }) => Math.abs(point[axis] - position));
    const { axis, values } = sides[distances.indexOf(Math.min(...distances))];
    values.push(point[axis]);
  }
  const [left, top, right, bottom] = sides.map(({ position, values }) => getMean([position, ...values]));
  return { x: left, y: top, w: right - left, h: bottom - top };
}

function followsRectangle(points, bounds) {
  const size = Math.sqrt(bounds.w * bounds.h);
  const corners = getCorners(bounds);
  const isNear = (point, polyline, radius) =>
    sweepHitsPolyline({ start: point, end: point, radius }, polyline);
  return (
    corners.every((corner) => isNear(corner, points, size * MAX_CORNER_DISTANCE)) &&
    points.every((point) => isNear(point, [...corners, corners[0]], size * MAX_SIDE_DISTANCE))
  );
}

function createRegularGeometry(shapeType, bounds) {
  const meanSide = (bounds.w + bounds.h) / 2;
  const isRegular = Math.abs(bounds.w - bounds.h) < meanSide * EQUAL_SIDE_TOLERANCE;
  const { w, h } = isRegular ? { w: meanSide, h: meanSide } : bounds;
  const { x, y } = getCenter(bounds);
  return createShapeGeometry(shapeType, { x: x - w / 2, y: y - h / 2 }, { x: x + w / 2, y: y + h / 2 });
}

/** Returns the geometry of the upright ellipse or rectangle that the evenly spaced `points` form, or null. */
export function recognizeClosedShape(points) {
  const bounds = getPointsBounds(points);
  if (bounds.w === 0 || bounds.h === 0) return null;
  const center = getCenter(bounds);
  const unitPoints = points.map(({ x, y }) => ({
    x: (2 * (x - center.x)) / bounds.w,
    y: (2 * (y - center.y)) / bounds.h,
  }));
  const closingPoints = unitPoints.slice(Math.floor(points.length / 2));
  const isClosed = closingPoints.some((point) => getDistance(point, unitPoints[0]) < MAX_CLOSING_GAP);
  if (!isClosed || !isSingleLoop(unitPoints)) return null;
  if (isUnitCircle(unitPoints)) return createRegularGeometry('ellipse', bounds);
  const rectangle = fitRectangle(points, bounds);
  return followsRectangle(points, rectangle) ? createRegularGeometry('rect', rectangle) : null;
}
