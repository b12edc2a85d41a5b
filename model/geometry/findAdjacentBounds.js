import { constrainBounds, getCenter, intersectsBounds } from './bounds';
import { centerSize } from './sizes';

const GAP = 16;

/**
 * Returns bounds of `size` inside `container`: right of, below, left of or above `target`. It prefers the first
 * side that covers neither `target` nor anything that `isOccupied(bounds)` reports.
 */
export function findAdjacentBounds(size, { target, container, isOccupied }) {
  const centered = centerSize(size, getCenter(target));
  const candidates = [
    { ...centered, x: target.x + target.w + GAP },
    { ...centered, x: target.x, y: target.y + target.h + GAP },
    { ...centered, x: target.x - GAP - size.w },
    { ...centered, x: target.x, y: target.y - GAP - size.h },
  ].map((bounds) => constrainBounds(bounds, container));
  const clearCandidates = candidates.filter((bounds) => !intersectsBounds(bounds, target));
  return clearCandidates.find((bounds) => !isOccupied(bounds)) ?? clearCandidates[0] ?? candidates[0];
}
