import { COMPLETE, createList, getWeakestCoverage, PARTIAL } from './coverage';
import { differentiateSum } from '../algebra/differentiateSum';
import { findSumPeriod } from '../algebra/findPeriod';
import { createQuantity } from '../algebra/quantities';
import { isSameValue } from '../floats';
import { findAsymptoticLine } from '../limits/findLimit';
import { isZeroOnInterval } from '../solving/signs';
import { runWithBudget, STEP_BUDGETS, tryResolve } from '../workBudget';

const isInfinite = (limit) => Math.abs(limit?.value) === Infinity;

/** Returns the lists of `verticalAsymptotes`, of `holes`, whose `value` is the limit, and of `jumps`. */
export function findDiscontinuities({ breakpoints, ...curve }) {
  const areLimitsKnown = breakpoints.every(({ limits }) => !limits.includes(null));
  const coverage = getWeakestCoverage(curve.coverage, areLimitsKnown ? COMPLETE : PARTIAL);
  const gaps = breakpoints.filter(
    ({ isContinuous, limits }) => !isContinuous && limits.every((limit) => Number.isFinite(limit?.value)),
  );
  const isHole = ({ limits }) => isSameValue(limits[0].value, limits[1].value);
  return {
    verticalAsymptotes: createList(
      breakpoints.filter(({ limits }) => limits.some(isInfinite)),
      coverage,
    ),
    holes: createList(
      gaps.filter(isHole).map((point) => ({ ...point, value: point.limits[0] })),
      coverage,
    ),
    jumps: createList(
      gaps.filter((point) => !isHole(point)),
      coverage,
    ),
  };
}

/** Returns `[{slope, intercept, directions}]` or `[]` for the unbounded `piece`. */
function findLineTowards(piece, direction) {
  const derivative = differentiateSum(piece.formula);
  // A slope that keeps oscillating, as that of x + sin x does, settles on no line.
  if (findSumPeriod(derivative) && !isZeroOnInterval(differentiateSum(derivative), piece)) return [];
  const line = findAsymptoticLine(piece.formula, { position: createQuantity(direction * Infinity) });
  return line ? [{ ...line, directions: [direction] }] : [];
}

function isEveryPieceStraight(pieces) {
  return pieces.every(
    (piece) => !piece.formula || isZeroOnInterval(differentiateSum(differentiateSum(piece.formula)), piece),
  );
}

function findLines(pieces) {
  const results = [
    [pieces[0], -1],
    [pieces.at(-1), 1],
  ].map(([piece, direction]) => (piece.formula ? tryResolve(() => findLineTowards(piece, direction)) : []));
  const lines = results.flatMap((result) => result ?? []);
  const isSameLine =
    lines.length === 2 &&
    ['slope', 'intercept'].every((key) => isSameValue(lines[0][key].value, lines[1][key].value));
  // Textbooks do not call a straight line its own asymptote.
  if ((isSameLine || pieces.length === 1) && tryResolve(() => isEveryPieceStraight(pieces)))
    return { items: [], coverage: COMPLETE };
  return {
    items: isSameLine ? [{ ...lines[0], directions: [-1, 1] }] : lines,
    coverage: results.includes(null) ? PARTIAL : COMPLETE,
  };
}

/** Returns the list of horizontal and oblique asymptotes, `[{slope, intercept, directions}]`. */
export function findAsymptoticLines({ pieces, period, coverage }) {
  if (period) return { items: [], coverage: COMPLETE };
  if (coverage !== COMPLETE) return { items: [], coverage: PARTIAL };
  return runWithBudget(STEP_BUDGETS.asymptotes, () => findLines(pieces));
}
