// Recognition is strict, because a wrong match destroys handwriting and a missed one costs a second try.
import { recognizeClosedShape } from './recognizeClosedShape';
import { createShapeGeometry } from './shapeGeometry';
import { getDistance, getPointsBounds } from '../geometry/bounds';
import { getDistanceToSegment } from '../geometry/polyline';

/** In view points. Anything with a shorter diagonal is taken for a letter. */
const MIN_SHAPE_SIZE = 56;
const SAMPLES_PER_DIAGONAL = 40;
/** In view points. */
const FINE_SPACING = 4;
const MAX_DETAIL_RATIO = 1.25;
// Relative to the length of the line or of the arrow's shaft.
const MAX_LINE_DEVIATION = 0.06;
const MAX_LINE_PATH_LENGTH = 1.12;
const TIP_TOLERANCE = 0.06;
const MAX_HEAD_SIZE = 0.45;
const MIN_BARB_OFFSET = 0.03;

function getPathLength(points) {
  return points.slice(1).reduce((length, point, index) => length + getDistance(points[index], point), 0);
}

/** Returns points along `positions`, each `spacing` from the one before, so that speed and jitter drop out. */
function resamplePositions(positions, spacing) {
  const points = [positions[0]];
  for (const position of positions) {
    while (getDistance(points.at(-1), position) >= spacing) {
      const { x, y } = points.at(-1);
      const fraction = spacing / getDistance({ x, y }, position);
      points.push({ x: x + (position.x - x) * fraction, y: y + (position.y - y) * fraction });
    }
  }
  return [...points, positions.at(-1)];
}

function isStraight(points) {
  const [start, end] = [points[0], points.at(-1)];
  const length = getDistance(start, end);
  return (
    getPathLength(points) < length * MAX_LINE_PATH_LENGTH &&
    points.every((point) => getDistanceToSegment(point, start, end) < length * MAX_LINE_DEVIATION)
  );
}

/** Matches a straight shaft followed by a small head with a backward barb on each side. */
function recognizeArrow(points) {
  const [start] = points;
  const distances = points.map((point) => getDistance(start, point));
  const minTipDistance = Math.max(...distances) * (1 - TIP_TOLERANCE);
  const tipIndex = distances.findIndex(
    (distance, index) => distance > minTipDistance && distances[index + 1] < distance,
  );
  if (tipIndex < 0 || !isStraight(points.slice(0, tipIndex + 1))) return null;

  // The head in units of the shaft, with the tip at the origin and the shaft along the negative x axis.
  const tip = points[tipIndex];
  const [dx, dy] = [tip.x - start.x, tip.y - start.y].map((delta) => delta / distances[tipIndex] ** 2);
  const head = points.slice(tipIndex).map(({ x, y }) => ({
    x: (x - tip.x) * dx + (y - tip.y) * dy,
    y: (y - tip.y) * dx - (x - tip.x) * dy,
  }));
  const hasBarb = (side) => head.some(({ x, y }) => y * side > MIN_BARB_OFFSET && -x > Math.abs(y) / 2);
  const isSmall = head.every(({ x, y }) => Math.hypot(x, y) < MAX_HEAD_SIZE);
  return isSmall && hasBarb(1) && hasBarb(-1) ? createShapeGeometry('arrow', start, tip) : null;
}

/** Returns the geometry of the shape that `positions`, drawn at the zoom `scale`, clearly form, or null. */
export function recognizeShape(positions, scale) {
  const { w, h } = getPointsBounds(positions);
  const diagonal = Math.hypot(w, h);
  if (diagonal * scale < MIN_SHAPE_SIZE) return null;
  const points = resamplePositions(positions, diagonal / SAMPLES_PER_DIAGONAL);
  // Resampling flattens a long word in small letters, so its length is also measured at a fine spacing.
  const finePoints = resamplePositions(positions, FINE_SPACING / scale);
  if (getPathLength(finePoints) > getPathLength(points) * MAX_DETAIL_RATIO) return null;
  if (isStraight(points)) return createShapeGeometry('line', points[0], points.at(-1));
  return recognizeArrow(points) ?? recognizeClosedShape(points);
}
