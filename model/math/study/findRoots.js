import { COMPLETE, createList, getWeakestCoverage, PARTIAL, RESTRICTED } from './coverage';
import { isInDomain } from './createPointFactory';
import { uniteIntervals } from './intervalSets';
import { sortDistinct } from '../floats';

/** Returns the lists of isolated `roots` and of `zeroIntervals`, on which the function is 0 throughout. */
export function findRoots({ valueChart, breakpoints, getPoint, ...curve }) {
  const coverage = getWeakestCoverage(
    curve.coverage,
    valueChart.coverage,
    valueChart.omitsZeros ? RESTRICTED : COMPLETE,
    breakpoints.filter(isInDomain).some(({ limits }) => limits.includes(null)) ? PARTIAL : COMPLETE,
  );
  const positions = [...valueChart.zeros, ...breakpoints.filter(({ value }) => value.value === 0)].map(
    ({ x }) => x,
  );
  const zeroSet = uniteIntervals(
    valueChart.segments.filter(({ startSign }) => startSign === 0),
    sortDistinct(positions),
  );
  return {
    roots: createList(
      zeroSet.filter(({ min, max }) => min === max).map(({ min }) => getPoint(min)),
      coverage,
    ),
    zeroIntervals: createList(
      zeroSet.filter(({ min, max }) => min < max),
      coverage,
    ),
  };
}
