import { isClose } from '../floats';

/** Joins each of the ordered `intervals` to the one before it if they touch at an x with `canJoin(x)`. */
export function joinIntervals(intervals, canJoin) {
  const joinedIntervals = [];
  for (const { min, max } of intervals) {
    const previous = joinedIntervals.at(-1);
    if (previous && isClose(previous.max, min) && canJoin(min)) previous.max = max;
    else joinedIntervals.push({ min, max });
  }
  return joinedIntervals;
}

/** Returns the union of ordered open `intervals` and `positions` as `[{min, max, minClosed, maxClosed}]`. */
export function uniteIntervals(intervals, positions) {
  const isIncluded = (end) => positions.some((x) => isClose(x, end));
  const isolatedPositions = positions.filter(
    (x) => !intervals.some(({ min, max }) => isClose(x, min) || isClose(x, max)),
  );
  return [...joinIntervals(intervals, isIncluded), ...isolatedPositions.map((x) => ({ min: x, max: x }))]
    .map(({ min, max }) => ({ min, max, minClosed: isIncluded(min), maxClosed: isIncluded(max) }))
    .sort((first, second) => first.min - second.min);
}
