import { expandBounds, getCenter, getDistance } from './bounds';
import { centerSize } from './sizes';

const GAP = 8;
/** Positions tried on each side of the center, along each axis. */
const STEP_COUNT = 10;

function listOffsets(spareLength) {
  const step = Math.max(0, spareLength) / (2 * STEP_COUNT);
  return Array.from({ length: 2 * STEP_COUNT + 1 }, (_, index) => (STEP_COUNT - index) * step);
}

/**
 * Returns the bounds of `size` in `container` that are nearest to its center and that `isClear(bounds)`
 * accepts, or undefined. Of two equally near ones, it prefers the lower.
 */
export function findClearBounds(size, { container, isClear }) {
  const center = getCenter(container);
  const getLength = (offset) => getDistance(offset, { x: 0, y: 0 });
  return listOffsets(container.h - size.h)
    .flatMap((y) => listOffsets(container.w - size.w).map((x) => ({ x, y })))
    .sort((first, second) => getLength(first) - getLength(second) || second.y - first.y)
    .map(({ x, y }) => centerSize(size, { x: center.x + x, y: center.y + y }))
    .find((bounds) => isClear(expandBounds(bounds, GAP)));
}
