import { constrainBounds, expandBounds, intersectsBounds } from '../geometry/bounds';

const GAP = 16;

function findFreeY(bounds, obstacles) {
  let { y } = bounds;
  for (const obstacle of obstacles) {
    if (intersectsBounds({ ...bounds, y }, obstacle)) y = obstacle.y + obstacle.h;
  }
  return y;
}

/**
 * Returns `bounds` moved down to the first position clear of `occupiedBounds`, or else to the first from the
 * top of `pageBounds`. On a full page it does not move. `pageBounds` is null for an unbounded page.
 */
export function findFreeBounds(bounds, occupiedBounds, pageBounds) {
  const obstacles = occupiedBounds
    .map((obstacle) => expandBounds(obstacle, GAP))
    .sort((first, second) => first.y - second.y);
  const y = [bounds.y, GAP]
    .map((startY) => findFreeY({ ...bounds, y: startY }, obstacles))
    .find((freeY) => !pageBounds || freeY + bounds.h <= pageBounds.h);
  const freeBounds = { ...bounds, y: y ?? bounds.y };
  return pageBounds ? constrainBounds(freeBounds, pageBounds) : freeBounds;
}
