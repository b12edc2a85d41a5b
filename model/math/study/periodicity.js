import Fraction from 'fraction.js';

import { clipItems } from './coverage';
import { splitIntoPieces } from './splitIntoPieces';
import { findLinearSlope } from '../algebra/differentiateSum';
import { findCommonPeriod } from '../algebra/findPeriod';
import { createExactQuantity, createRationalQuantity, multiplyQuantities } from '../algebra/quantities';
import { isSameValue, listSamplePoints, REAL_LINE, snapToZero } from '../floats';
import { evaluateTree } from '../parsing/evaluateTree';
import { runWithBudget, STEP_BUDGETS, tryResolve } from '../workBudget';

const MAX_PERIOD_DIVISOR = 24;
/** As a fraction of the period. */
const PHASE_TOLERANCE = 1e-10;

function findFrequency(argumentNode) {
  const { pieces } = splitIntoPieces(argumentNode, REAL_LINE);
  return pieces.length === 1 && pieces[0].formula && findLinearSlope(pieces[0].formula);
}

function listFrequencies(node) {
  if (node.kind === 'variable') return [null];
  const frequency =
    (node.kind === 'sin' || node.kind === 'cos') && tryResolve(() => findFrequency(node.operands[0]));
  return frequency ? [frequency] : node.operands.flatMap(listFrequencies);
}

/** Returns a period of `tree` as a quantity, not always the least, or null if its form shows none. */
export function findTreePeriod(tree) {
  return runWithBudget(STEP_BUDGETS.period, () => {
    const period = findCommonPeriod(listFrequencies(tree));
    return period && createExactQuantity(period);
  });
}

/** Returns a range that holds, whole, every interval that starts within half of `period` of 0. */
export function getPeriodicRange(period) {
  return { min: -0.5713 * period.value, max: 1.5317 * period.value };
}

/** Whether `first` and `second` differ by a whole number of `periodLength`. */
export function hasSamePhase(first, second, periodLength) {
  const cycleCount = (first - second) / periodLength;
  return Math.abs(cycleCount - Math.round(cycleCount)) < PHASE_TOLERANCE;
}

/** Returns the least whole fraction of `period` after which the values and the special points repeat. */
export function reducePeriod({ tree, period, pieces, breakpoints, slopeChart }) {
  const samples = [...breakpoints.map(({ x }) => x), ...pieces.flatMap(listSamplePoints)];
  const isPeriod = (length) =>
    samples.every((x) =>
      isSameValue(evaluateTree(tree, x), evaluateTree(tree, snapToZero(x + length, length))),
    ) &&
    slopeChart.zeros.every(({ x }) =>
      slopeChart.zeros.some((other) => hasSamePhase(x + length, other.x, period.value)),
    );
  let divisor = MAX_PERIOD_DIVISOR;
  while (divisor > 1 && !isPeriod(period.value / divisor)) divisor -= 1;
  return multiplyQuantities(period, createRationalQuantity(new Fraction(1, divisor)));
}

/** Returns one of each repeating item: points in [0, period), and intervals that start nearest to 0. */
export function selectFirstCycle(items, periodLength) {
  return items.filter((item) => {
    const phase = 'x' in item ? item.x / periodLength : item.min / periodLength + 0.5;
    return phase > -PHASE_TOLERANCE && phase < 1 - PHASE_TOLERANCE;
  });
}

/** Returns every repetition within `bounds` of `items`, which are the plain points or intervals of one cycle. */
export function repeatItems(items, periodLength, bounds) {
  const firstCycle = Math.floor(bounds.min / periodLength) - 2;
  const cycleCount = Math.ceil((bounds.max - bounds.min) / periodLength) + 5;
  const repetitions = Array.from({ length: cycleCount }, (_, index) => {
    const shift = (firstCycle + index) * periodLength;
    return items.map((item) =>
      'x' in item
        ? { ...item, x: item.x + shift }
        : { ...item, min: item.min + shift, max: item.max + shift },
    );
  });
  return clipItems(repetitions.flat(), bounds);
}
