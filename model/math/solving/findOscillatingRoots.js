// Roots of equations with a sine or cosine, which differentiation does not make simpler.
import { excludesZero } from './encloseSum';
import { findSeparatedRoots } from './findSeparatedRoots';
import { getEquationSign } from './signs';
import { distributeProduct, raiseSum } from '../algebra/arithmetic';
import { differentiateSum } from '../algebra/differentiateSum';
import { evaluateSum } from '../algebra/evaluateSum';
import { expandSum } from '../algebra/factorization';
import { findSumPeriod } from '../algebra/findPeriod';
import { createQuantity } from '../algebra/quantities';
import { createProduct } from '../algebra/sums';
import { intersectIntervals, isInside, listSamplePoints, splitInterval } from '../floats';
import { findEventualSign } from '../limits/findLimit';
import { memoizeBySum, throwUnresolved } from '../workBudget';

/** Infinite lists are restricted to this interval, ends included. */
export const SEARCH_INTERVAL = { min: -10, max: 10 };
/** What is searched for such lists, so that a point on an end of `SEARCH_INTERVAL` is an interior one. */
export const PADDED_SEARCH_INTERVAL = { min: -10.0137, max: 10.0137 };

const MAX_DERIVATIVE_ORDER = 9;
const MAX_SUBDIVISION_DEPTH = 36;
const TAIL_STARTS = [10.0137, 41.3, 163.7, 1009.1, 100003.3];

const getExpandedDerivative = memoizeBySum((sum) => expandSum(differentiateSum(sum)));

/** Returns the roots inside `cell` if a derivative of order `maxOrder` or less has none there, or null. */
function findRootsByDerivatives(equation, cell, maxOrder) {
  if (excludesZero(equation, cell)) return [];
  const separators =
    maxOrder > 0 && findRootsByDerivatives(getExpandedDerivative(equation), cell, maxOrder - 1);
  if (!separators) return null;
  const ends = [cell.min, cell.max];
  if (!ends.every((x) => Number.isFinite(evaluateSum(equation, x)))) return null;
  return findSeparatedRoots(
    equation,
    cell,
    separators,
    ends.map((x) => getEquationSign(equation, x)),
  );
}

/** Checks a tiny `cell` that touches a singular end of `interval`, where enclosures are unbounded. */
function assertNoRootAtEnd(equation, interval, cell) {
  if (cell.min !== interval.min && cell.max !== interval.max)
    throwUnresolved(`cannot isolate roots near ${cell.min}`);
  const [end, innerEnd, side] =
    cell.min === interval.min ? [cell.min, cell.max, 1] : [cell.max, cell.min, -1];
  if (
    findEventualSign(equation, { position: createQuantity(end), side }) !==
    getEquationSign(equation, innerEnd)
  )
    throwUnresolved(`a root is within rounding of the end ${end}`);
}

/** Returns every root of `equation` in the finite `interval`. */
function findRootsBySubdivision(equation, interval, cell = interval, depth = 0) {
  const roots = findRootsByDerivatives(equation, cell, Math.min(Math.floor(depth / 2), MAX_DERIVATIVE_ORDER));
  if (roots) return roots;
  if (depth === MAX_SUBDIVISION_DEPTH) {
    assertNoRootAtEnd(equation, interval, cell);
    return [];
  }
  const middle = isInside(cell, 0) ? 0 : listSamplePoints(cell)[0];
  return [
    ...findRootsBySubdivision(equation, interval, { min: cell.min, max: middle }, depth + 1),
    ...(getEquationSign(equation, middle) === 0 ? [middle] : []),
    ...findRootsBySubdivision(equation, interval, { min: middle, max: cell.max }, depth + 1),
  ];
}

/** Returns a position beyond which, in `direction`, one term outweighs the oscillation, or undefined. */
function findTailStart(equation, direction) {
  const isGrowing = ({ atom }) => atom.kind === 'variable' || atom.kind === 'exp';
  const quotients = equation.terms.map(({ factors }) =>
    distributeProduct(equation, raiseSum(createProduct(factors.filter(isGrowing)), -1)),
  );
  return TAIL_STARTS.map((distance) => direction * distance).find((start) => {
    const tail = direction > 0 ? { min: start, max: Infinity } : { min: -Infinity, max: start };
    return quotients.some((quotient) => excludesZero(quotient, tail));
  });
}

/** Returns `{hasRoots, changesSign}` over one period in the unbounded `interval`, or null without a period. */
function inspectPeriod(equation, { min, max }) {
  const period = findSumPeriod(equation);
  if (!period) return null;
  const length = 1.0731 * evaluateSum(period);
  const start = [min, max - length, -0.0317 * length].find(Number.isFinite);
  const cycle = { min: start, max: start + length };
  const roots = findRootsBySubdivision(equation, cycle);
  const signs = splitInterval(cycle, roots).map((section) =>
    getEquationSign(equation, listSamplePoints(section)[0]),
  );
  return { hasRoots: roots.length > 0, changesSign: signs.some((sign) => sign !== signs[0]) };
}

/**
 * Returns the roots of `equation` in `interval` as `{roots, isRestricted?, keepsSign?}`. `isRestricted` says
 * that only `PADDED_SEARCH_INTERVAL` was searched, and `keepsSign` that no root at all is a sign change.
 */
export function findOscillatingRoots(equation, interval) {
  function searchWithin(bounds) {
    const overlap = intersectIntervals(interval, bounds);
    return overlap ? findRootsBySubdivision(equation, overlap) : [];
  }
  const min = interval.min === -Infinity ? findTailStart(equation, -1) : interval.min;
  const max = interval.max === Infinity ? findTailStart(equation, 1) : interval.max;
  if (min !== undefined && max !== undefined) return { roots: searchWithin({ min, max }) };

  const cycle = inspectPeriod(equation, interval);
  if (cycle?.hasRoots === false) return { roots: [] };
  return {
    roots: searchWithin(PADDED_SEARCH_INTERVAL),
    isRestricted: true,
    keepsSign: cycle?.changesSign === false,
  };
}
