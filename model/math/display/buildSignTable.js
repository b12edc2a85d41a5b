import { RESTRICTED_NOTE } from './buildStudyRows';
import { formatInfinity, formatQuantity } from './formatQuantity';
import { isClose, isInside, listSamplePoints, splitInterval } from '../floats';
import { SEARCH_INTERVAL } from '../solving/findOscillatingRoots';
import { PARTIAL, RESTRICTED } from '../study/coverage';
import { isInDomain } from '../study/createPointFactory';

const MAX_SECTION_COUNT = 12;

function chooseRange({ curve, extrema }) {
  if (curve.period) return { min: 0, max: curve.period.value, note: 'One period.' };
  if (extrema.coverage === RESTRICTED) return { ...SEARCH_INTERVAL, note: RESTRICTED_NOTE };
  const note = curve.slopeChart.omitsZeros
    ? 'The slope is also 0 at single points, without changing sign.'
    : '';
  return { min: curve.slopeChart.segments[0].min, max: curve.slopeChart.segments.at(-1).max, note };
}

/** Returns the sign of the derivative at `x`, or null where it does not exist. */
function getSlopeSign({ breakpoints, slopeChart }, x) {
  const breakpoint = breakpoints.find((point) => isClose(point.x, x));
  if (breakpoint) return Number.isFinite(breakpoint.slope) ? Math.sign(breakpoint.slope) : null;
  if (slopeChart.zeros.some((zero) => isClose(zero.x, x))) return 0;
  return slopeChart.segments.find((segment) => isInside(segment, x))?.startSign ?? null;
}

function buildColumn(curve, x) {
  if (!Number.isFinite(x))
    return { position: formatInfinity(x), isInfinite: true, slopeSign: null, value: null };
  const isPeriodEnd = x === curve.period?.value;
  const point = curve.getPoint(isPeriodEnd ? 0 : x);
  return {
    position: formatQuantity(isPeriodEnd ? curve.period : point.position),
    isInfinite: false,
    slopeSign: getSlopeSign(curve, point.x),
    value: isInDomain(point) ? formatQuantity(point.value) : null,
  };
}

/**
 * Returns `{columns, signs, note}`, or null if the table is unknown or too wide. A column is
 * `{position, isInfinite, slopeSign, value}`, and `signs[i]` is the sign of the derivative from column i to the
 * next. Null stands for "undefined there".
 */
export function buildSignTable(analysis) {
  const { curve, extrema } = analysis;
  const { slopeChart, breakpoints } = curve;
  if (extrema.coverage === PARTIAL || slopeChart.segments.length === 0) return null;
  const { note, ...range } = chooseRange(analysis);
  const stationaryPoints =
    slopeChart.omitsZeros && extrema.coverage !== RESTRICTED ? extrema.items : slopeChart.zeros;
  const domainBreakpoints = breakpoints.filter(
    (point) => isInDomain(point) || point.limits.some((limit) => limit !== undefined),
  );
  const sections = splitInterval(
    range,
    [...domainBreakpoints, ...stationaryPoints].map(({ x }) => x),
  );
  if (sections.length > MAX_SECTION_COUNT) return null;
  return {
    columns: [range.min, ...sections.map(({ max }) => max)].map((x) => buildColumn(curve, x)),
    signs: sections.map((section) => getSlopeSign(curve, listSamplePoints(section)[0])),
    note,
  };
}
