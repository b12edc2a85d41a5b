// Every list of the study is `{items, coverage}`, and its coverage says how far it can be trusted.
import { isClose, isInside, isInsideOrOnEnd } from '../floats';
import { SEARCH_INTERVAL } from '../solving/findOscillatingRoots';

/** The list holds everything. */
export const COMPLETE = 'complete';
/** The list holds everything within `SEARCH_INTERVAL`. */
export const RESTRICTED = 'restricted';
/** The list holds what was found, and there may be more anywhere. */
export const PARTIAL = 'partial';

export function getWeakestCoverage(...coverages) {
  return [PARTIAL, RESTRICTED].find((coverage) => coverages.includes(coverage)) ?? COMPLETE;
}

/** Returns the parts within the closed `bounds` of `items`, which are points `{x}` or intervals. */
export function clipItems(items, bounds) {
  return items.flatMap((item) => {
    if ('x' in item) return isInsideOrOnEnd(bounds, item.x) ? [item] : [];
    const clipped = {
      ...item,
      ...(isInside(item, bounds.min) && { min: bounds.min, minClosed: true }),
      ...(isInside(item, bounds.max) && { max: bounds.max, maxClosed: true }),
    };
    if (isInsideOrOnEnd(bounds, clipped.min) && isInsideOrOnEnd(bounds, clipped.max)) return [clipped];
    const touchingEnds = [
      item.minClosed && isClose(item.min, bounds.max) && bounds.max,
      item.maxClosed && isClose(item.max, bounds.min) && bounds.min,
    ];
    return touchingEnds
      .filter(Number.isFinite)
      .map((x) => ({ ...item, min: x, max: x, minClosed: true, maxClosed: true }));
  });
}

export function createList(items, coverage) {
  return { items: coverage === RESTRICTED ? clipItems(items, SEARCH_INTERVAL) : items, coverage };
}
