// A curve is the four control points of a cubic Bézier.
import { clampNumber } from '../../utils/clampNumber';
import { getCenter } from '../geometry/bounds';

const END_GAP = 5;
const MIN_HANDLE_LENGTH = 12;
const MAX_HANDLE_LENGTH = 160;
const SEGMENT_COUNT = 24;

/** Returns the unit vector, along the axis on which they are further apart, from one bounds to the other. */
function getDirection(fromBounds, toBounds) {
  const [from, to] = [fromBounds, toBounds].map(getCenter);
  const gapX = Math.abs(to.x - from.x) - (fromBounds.w + toBounds.w) / 2;
  const gapY = Math.abs(to.y - from.y) - (fromBounds.h + toBounds.h) / 2;
  return gapX > gapY ? { x: to.x < from.x ? -1 : 1, y: 0 } : { x: 0, y: to.y < from.y ? -1 : 1 };
}

/** Returns the curve between the midpoints of the facing sides of two bounds. */
export function routeConnector(fromBounds, toBounds) {
  const direction = getDirection(fromBounds, toBounds);
  const movePoint = ({ x, y }, distance) => ({
    x: x + direction.x * distance,
    y: y + direction.y * distance,
  });
  const getSideDistance = ({ w, h }) => (direction.x === 0 ? h : w) / 2 + END_GAP;
  const start = movePoint(getCenter(fromBounds), getSideDistance(fromBounds));
  const end = movePoint(getCenter(toBounds), -getSideDistance(toBounds));
  const span = (end.x - start.x) * direction.x + (end.y - start.y) * direction.y;
  const handleLength = clampNumber(Math.abs(span) * 0.7, MIN_HANDLE_LENGTH, MAX_HANDLE_LENGTH);
  return [start, movePoint(start, handleLength), movePoint(end, -handleLength), end];
}

/** Returns the point of `curve` at the parameter `t`, from 0 to 1. */
export function getCurvePoint(curve, t) {
  const weights = [(1 - t) ** 3, 3 * (1 - t) ** 2 * t, 3 * (1 - t) * t ** 2, t ** 3];
  const sumAxis = (axis) => curve.reduce((sum, point, index) => sum + point[axis] * weights[index], 0);
  return { x: sumAxis('x'), y: sumAxis('y') };
}

export function flattenCurve(curve) {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => getCurvePoint(curve, index / SEGMENT_COUNT));
}
