import { getCenter, uniteBounds } from '../geometry/bounds';

/** Returns the index of the first of the sorted `positions` after the best gap: wide, and far from both ends. */
function findSplitIndex(positions) {
  let best = { index: 0, score: 0 };
  for (let index = 1; index < positions.length; index += 1) {
    const gapLength = positions[index] - positions[index - 1];
    const gapCenter = positions[index] - gapLength / 2;
    const score = gapLength * Math.min(gapCenter - positions[0], positions.at(-1) - gapCenter);
    if (score > best.score) best = { index, score };
  }
  return best.index;
}

/**
 * Groups `entries` by their `bounds` into areas of `{bounds, entries}` whose sides are at most `maxSide` long.
 * No entry is cut, so an area is larger where a single entry is.
 */
export function splitIntoAreas(entries, maxSide) {
  if (entries.length === 0) return [];
  const bounds = uniteBounds(entries.map((entry) => entry.bounds));
  if (Math.max(bounds.w, bounds.h) <= maxSide) return [{ bounds, entries }];

  const getPosition = (entry) => getCenter(entry.bounds)[bounds.w > bounds.h ? 'x' : 'y'];
  const sortedEntries = [...entries].sort((first, second) => getPosition(first) - getPosition(second));
  const splitIndex = findSplitIndex(sortedEntries.map(getPosition));
  if (splitIndex === 0) return [{ bounds, entries }];
  const halves = [sortedEntries.slice(0, splitIndex), sortedEntries.slice(splitIndex)];
  return halves.flatMap((half) => splitIntoAreas(half, maxSide));
}
