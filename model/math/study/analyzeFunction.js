import { buildSignChart } from './buildSignChart';
import { COMPLETE, RESTRICTED } from './coverage';
import { createPointFactory } from './createPointFactory';
import { findAsymptoticLines, findDiscontinuities } from './findAsymptotes';
import { findDomain } from './findDomain';
import { findRoots } from './findRoots';
import { findExtrema, findInflections, findMonotonicIntervals } from './findShape';
import { findSymmetry } from './findSymmetry';
import { inspectBreakpoints } from './inspectBreakpoints';
import { findTreePeriod, getPeriodicRange, reducePeriod, selectFirstCycle } from './periodicity';
import { splitIntoPieces } from './splitIntoPieces';
import { AppError } from '../../../utils/AppError';
import { REAL_LINE } from '../floats';
import { PADDED_SEARCH_INTERVAL } from '../solving/findOscillatingRoots';
import { runWithBudget, STEP_BUDGETS } from '../workBudget';

/** Returns the pieces, breakpoints and sign charts of `tree` on `range`, or null if it cannot be split there. */
function buildCurve(tree, range, coverage) {
  const split = runWithBudget(STEP_BUDGETS.pieces, () => splitIntoPieces(tree, range));
  if (!split) return null;
  const { pieces } = split;
  const charts = [0, 1, 2].map((order) => buildSignChart(pieces, order));
  const getPoint = createPointFactory(
    tree,
    pieces,
    [split, ...charts].flatMap(({ zeros }) => zeros),
  );
  const [valueChart, slopeChart, curvatureChart] = charts;
  const breakpoints = inspectBreakpoints(pieces, getPoint);
  return {
    tree,
    coverage,
    period: null,
    pieces,
    breakpoints,
    valueChart,
    slopeChart,
    curvatureChart,
    getPoint,
  };
}

function buildPeriodicCurve(tree, period) {
  const curve = buildCurve(tree, getPeriodicRange(period), COMPLETE);
  if (!curve) return null;
  // sin²x + cos²x is constant, and so has no least period.
  const isConstant = findMonotonicIntervals(curve, 0).items.some(
    ({ min, max }) => max - min > 2 * period.value,
  );
  return isConstant
    ? buildCurve(tree, REAL_LINE, COMPLETE)
    : { ...curve, period: reducePeriod({ ...curve, period }) };
}

/** Reduces `list` to one cycle. An interval longer than two cycles is the whole real line. */
function reduceToCycle({ items, coverage }, periodLength) {
  const isWholeLine = items.some(({ min, max }) => max - min > 2 * periodLength);
  return {
    items: isWholeLine
      ? [{ ...REAL_LINE, minClosed: false, maxClosed: false }]
      : selectFirstCycle(items, periodLength),
    coverage,
    repeats: !isWholeLine,
  };
}

/**
 * Returns the `curve` of `tree`, its `asymptoticLines` and `symmetry`, and one list (see `coverage.js`) per
 * kind of point or interval. A list with `repeats` holds one cycle of `curve.period`.
 */
export function analyzeFunction(tree) {
  const period = findTreePeriod(tree);
  const curve =
    (period ? buildPeriodicCurve(tree, period) : buildCurve(tree, REAL_LINE, COMPLETE)) ??
    buildCurve(tree, PADDED_SEARCH_INTERVAL, RESTRICTED);
  if (!curve) throw new AppError('tooComplex', 'the domain of tree could not be established');

  const lists = Object.entries({
    domain: findDomain(curve),
    ...findRoots(curve),
    ...findExtrema(curve),
    increasing: findMonotonicIntervals(curve, 1),
    decreasing: findMonotonicIntervals(curve, -1),
    constant: findMonotonicIntervals(curve, 0),
    inflections: findInflections(curve),
    ...findDiscontinuities(curve),
  }).map(([name, list]) => [name, curve.period ? reduceToCycle(list, curve.period.value) : list]);
  return {
    curve,
    ...Object.fromEntries(lists),
    asymptoticLines: findAsymptoticLines(curve),
    symmetry: findSymmetry(curve),
  };
}
