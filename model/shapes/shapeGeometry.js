// A shape's geometry is `{shapeType, bounds, startCorner}`. A line or arrow runs from the corner of
// `bounds` with the index `startCorner` (see `getCorners`) to the opposite one.
import { getArrowheadPoints } from './arrowhead';
import { getCenter, getCorners, getDistance, getPointsBounds } from '../geometry/bounds';
import { DEFAULT_PRESSURE } from '../ink/sampling';
import { interpolateInk } from '../ink/splitInk';

export const SHAPE_LABELS = { rect: 'Rectangle', ellipse: 'Ellipse', line: 'Line', arrow: 'Arrow' };
const ELLIPSE_SEGMENT_COUNT = 96;
/** The tangent of 4 degrees. */
const MAX_AXIS_SLOPE = 0.07;
export const MAX_BARB_LENGTH = 48;
const MIN_INK_SPACING = 2;
const MAX_INK_POINTS_PER_SIDE = 200;

export function isClosedShape({ shapeType }) {
  return shapeType === 'rect' || shapeType === 'ellipse';
}

/** Returns `end`, moved level with or directly below `start` if it nearly is. */
function alignToAxis(start, end) {
  const width = Math.abs(end.x - start.x);
  const height = Math.abs(end.y - start.y);
  return {
    x: width < height * MAX_AXIS_SLOPE ? start.x : end.x,
    y: height < width * MAX_AXIS_SLOPE ? start.y : end.y,
  };
}

/** Returns the geometry of a shape dragged from `start` to `end`. */
export function createShapeGeometry(shapeType, start, end) {
  const bounds = getPointsBounds([start, isClosedShape({ shapeType }) ? end : alignToAxis(start, end)]);
  const distances = getCorners(bounds).map((corner) => getDistance(corner, start));
  return { shapeType, bounds, startCorner: distances.indexOf(Math.min(...distances)) };
}

function getEllipsePoints(bounds) {
  const center = getCenter(bounds);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return { x: center.x + (bounds.w / 2) * Math.cos(angle), y: center.y + (bounds.h / 2) * Math.sin(angle) };
  });
}

/** Returns the polylines that make up the outline of `shape`. */
export function getShapePolylines({ shapeType, bounds, startCorner, width }) {
  const corners = getCorners(bounds);
  if (shapeType === 'rect') return [[...corners, corners[0]]];
  if (shapeType === 'ellipse') return [getEllipsePoints(bounds)];
  const shaft = [corners[startCorner], corners[(startCorner + 2) % 4]];
  if (shapeType === 'line') return [shaft];
  const barbLength = Math.min(9 + 2.5 * width, getDistance(...shaft) / 2, MAX_BARB_LENGTH);
  return [shaft, getArrowheadPoints(...shaft, barbLength)];
}

/** Returns the outline of `shape` as runs of ink points, dense enough that smoothing keeps its corners. */
export function convertShapeToInk(shape) {
  const spacing = Math.max(
    MIN_INK_SPACING,
    Math.max(shape.bounds.w, shape.bounds.h) / MAX_INK_POINTS_PER_SIDE,
  );
  return getShapePolylines(shape).map((polyline) => {
    const points = polyline.map(({ x, y }) => [x, y, DEFAULT_PRESSURE, 0]);
    return points.flatMap((point, index) => interpolateInk(points[index - 1] ?? point, point, spacing));
  });
}
