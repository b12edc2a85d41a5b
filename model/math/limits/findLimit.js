// An approach is `{position, side}`: a quantity, which may be infinite, and 1 to come from the right of it
// or −1 from the left. Every function here throws `math-unresolved` if the series does not settle the result.
import {
  collectTerms,
  compareScales,
  createConstantSeries,
  createScale,
  isBigO,
  LINEAR_SCALE,
  multiplySeries,
  scaleSeries,
  splitSeries,
  UNIT_SCALE,
} from './series';
import { raiseSeries, SERIES_FUNCTIONS } from './seriesFunctions';
import { multiplySums, raiseSum, subtractSums } from '../algebra/arithmetic';
import { createExactQuantity, createQuantity, createRationalQuantity } from '../algebra/quantities';
import { createProduct, ONE } from '../algebra/sums';
import { throwUnresolved, tryResolve } from '../workBudget';

/** Longer series are tried only when the leading terms cancel. */
const TERM_COUNTS = [2, 4, 9];

function expandVariable({ position, side }) {
  if (!Number.isFinite(position.value))
    return [{ coefficient: createRationalQuantity(Math.sign(position.value)), scale: LINEAR_SCALE }];
  return [
    ...createConstantSeries(position),
    { coefficient: createRationalQuantity(side), scale: createScale([-1, 0, 0]) },
  ];
}

function expandSeries(rootSum, approach, termCount) {
  const seriesByFactor = new Map();

  function expandAtom({ kind, argument }) {
    if (kind === 'variable') return expandVariable(approach);
    if (kind !== 'asin') return SERIES_FUNCTIONS[kind](expandTerms(argument), termCount);
    const tangent = multiplySums(argument, raiseSum(subtractSums(ONE, raiseSum(argument, 2)), -0.5));
    return SERIES_FUNCTIONS.atan(expandTerms(tangent), termCount);
  }

  function expandFactor(factor) {
    const { atom, exponent } = factor;
    if (atom.isConstant)
      return [{ coefficient: createExactQuantity(createProduct([factor])), scale: UNIT_SCALE }];
    if (atom.kind === 'exp')
      return SERIES_FUNCTIONS.exp(scaleSeries(expandTerms(atom.argument), exponent), termCount);
    return raiseSeries(expandAtom(atom), exponent, termCount);
  }

  function multiplyByFactor(series, factor) {
    if (!seriesByFactor.has(factor.key)) seriesByFactor.set(factor.key, expandFactor(factor));
    return multiplySeries(series, seriesByFactor.get(factor.key), termCount);
  }

  function expandTerms(sum) {
    const terms = sum.terms.flatMap(({ coefficient, factors }) =>
      factors.reduce(multiplyByFactor, createConstantSeries(createRationalQuantity(coefficient))),
    );
    return collectTerms(terms, termCount);
  }

  return expandTerms(rootSum);
}

function expandUntil(isSufficient, sum, approach) {
  for (const termCount of TERM_COUNTS) {
    const series = tryResolve(() => expandSeries(sum, approach, termCount));
    if (series && isSufficient(series)) return series;
  }
  return throwUnresolved(`the series at ${approach.position.value} is inconclusive`);
}

function isKnownOrVanishing(term) {
  return !isBigO(term) || compareScales(term.scale, UNIT_SCALE) < 0;
}

/** Returns the limit of `sum` as a quantity, which may be infinite. */
export function findLimit(sum, approach) {
  const series = expandUntil((terms) => terms.slice(0, 1).every(isKnownOrVanishing), sum, approach);
  const { unbounded, constant } = splitSeries(series);
  return unbounded.length > 0 ? createQuantity(unbounded[0].coefficient.value * Infinity) : constant;
}

/** Returns the sign that `sum` keeps near the end of `approach`, even if its limit is 0. */
export function findEventualSign(sum, approach) {
  const [leadingTerm] = expandUntil((terms) => terms.length > 0 && !isBigO(terms[0]), sum, approach);
  return Math.sign(leadingTerm.coefficient.value);
}

/** Returns the quantities `{slope, intercept}` of the line that `sum` nears at an infinity, or null. */
export function findAsymptoticLine(sum, approach) {
  const isLinear = (term) => !isBigO(term) && compareScales(term.scale, LINEAR_SCALE) === 0;
  const isSufficient = (terms) =>
    terms
      .filter((term) => !isLinear(term))
      .slice(0, 1)
      .every(isKnownOrVanishing);
  const { unbounded, constant } = splitSeries(expandUntil(isSufficient, sum, approach));
  if (!unbounded.every(isLinear)) return null;
  // Towards −∞, x is −t.
  const [linearTerm] = scaleSeries(unbounded, Math.sign(approach.position.value));
  return { slope: linearTerm?.coefficient ?? createRationalQuantity(0), intercept: constant };
}
