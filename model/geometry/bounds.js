// Bounds are `{x, y, w, h}` and points are `{x, y}`, with y increasing downward.
import { clampNumber } from '../../utils/clampNumber';

export function getDistance(first, second) {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function getCenter(bounds) {
  return { x: bounds.x + bounds.w / 2, y: bounds.y + bounds.h / 2 };
}

/** Returns the corners of `bounds` clockwise from the top left. */
export function getCorners({ x, y, w, h }) {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

/** Returns the smallest bounds that contain `points`, which must not be empty. */
export function getPointsBounds(points) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** Returns the smallest bounds that contain all of `boundsList`, or null if it is empty. */
export function uniteBounds(boundsList) {
  return boundsList.length === 0 ? null : getPointsBounds(boundsList.flatMap(getCorners));
}

export function expandBounds({ x, y, w, h }, margin) {
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

export function containsPoint({ x, y, w, h }, point) {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

export function containsBounds(outer, inner) {
  return getCorners(inner).every((corner) => containsPoint(outer, corner));
}

export function intersectsBounds(first, second) {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

/** Returns the point of `container` that is nearest to `point`. */
export function constrainPoint(point, container) {
  return {
    x: clampNumber(point.x, container.x, container.x + container.w),
    y: clampNumber(point.y, container.y, container.y + container.h),
  };
}

/** Returns `bounds` moved the shortest distance into `container`, and shrunk if it is larger. */
export function constrainBounds(bounds, container) {
  const w = Math.min(bounds.w, container.w);
  const h = Math.min(bounds.h, container.h);
  return {
    x: clampNumber(bounds.x, container.x, container.x + container.w - w),
    y: clampNumber(bounds.y, container.y, container.y + container.h - h),
    w,
    h,
  };
}
