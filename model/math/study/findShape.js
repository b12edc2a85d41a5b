// What the signs of the first and second derivatives say about the curve.
import { getAdjacentSigns } from './buildSignChart';
import { COMPLETE, createList, getWeakestCoverage, PARTIAL } from './coverage';
import { isInDomain } from './createPointFactory';
import { joinIntervals } from './intervalSets';
import { isClose, isSameValue, sortDistinct } from '../floats';

const compareByX = (first, second) => first.x - second.x;

function getChartCoverage({ coverage, breakpoints }, chart) {
  const areSettled = breakpoints.filter(isInDomain).every((breakpoint) => breakpoint.isSettled);
  return getWeakestCoverage(coverage, chart.coverage, areSettled ? COMPLETE : PARTIAL);
}

function listZeroPoints({ getPoint }, chart) {
  return sortDistinct(chart.zeros.map(({ x }) => x)).map(getPoint);
}

/** Returns, for each side of `point` in the domain, the sign of f(x) − f(point) for x next to it. */
function compareWithNeighbors(point, slopeChart) {
  const [leftSlope, rightSlope] = getAdjacentSigns(slopeChart, point.x);
  const limits = point.limits ?? [point.value, point.value];
  return limits.flatMap((limit, index) => {
    if (limit === undefined) return [];
    if (limit === null) return [NaN];
    if (!isSameValue(limit.value, point.value.value)) return [Math.sign(limit.value - point.value.value)];
    return [index === 0 ? -leftSlope : rightSlope];
  });
}

/** Returns the lists of strict `extrema` inside the domain and of `endpointExtrema`. */
export function findExtrema(curve) {
  const { slopeChart, breakpoints } = curve;
  const extrema = [...listZeroPoints(curve, slopeChart), ...breakpoints.filter(isInDomain)]
    .sort(compareByX)
    .flatMap((point) => {
      const signs = compareWithNeighbors(point, slopeChart);
      if (Math.abs(signs[0]) !== 1 || signs[0] !== signs.at(-1)) return [];
      return [{ ...point, kind: signs[0] > 0 ? 'min' : 'max', isEndpoint: signs.length === 1 }];
    });
  const coverage = getChartCoverage(curve, slopeChart);
  return {
    extrema: createList(
      extrema.filter(({ isEndpoint }) => !isEndpoint),
      coverage,
    ),
    endpointExtrema: createList(
      extrema.filter(({ isEndpoint }) => isEndpoint),
      coverage,
    ),
  };
}

/** An inflection point has a tangent, which may be vertical. A corner is not one. */
export function findInflections(curve) {
  const { curvatureChart, breakpoints } = curve;
  const points = [
    ...listZeroPoints(curve, curvatureChart),
    ...breakpoints.filter(({ slope }) => slope !== null),
  ].filter(({ x }) => {
    const [leftSign, rightSign] = getAdjacentSigns(curvatureChart, x);
    return leftSign * rightSign === -1;
  });
  return createList(points.sort(compareByX), getChartCoverage(curve, curvatureChart));
}

/** Returns the list of the longest open intervals on which the first derivative has `sign`. */
export function findMonotonicIntervals(curve, sign) {
  const { slopeChart, breakpoints } = curve;
  const coverage = getChartCoverage(curve, slopeChart);
  const segments =
    coverage === PARTIAL ? [] : slopeChart.segments.filter(({ startSign }) => startSign === sign);
  const isContinuousAt = (x) =>
    breakpoints.find((breakpoint) => isClose(breakpoint.x, x))?.isContinuous ?? true;
  return createList(joinIntervals(segments, isContinuousAt), coverage);
}
