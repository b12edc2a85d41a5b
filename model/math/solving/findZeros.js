import { excludesZero } from './encloseSum';
import { findOscillatingRoots } from './findOscillatingRoots';
import { findPolynomialRoots } from './findPolynomialRoots';
import { findSeparatedRoots } from './findSeparatedRoots';
import { convertToPolynomial } from './polynomials';
import { getEquationSign, isZeroOnInterval, listSignFactors } from './signs';
import { distributeProduct, subtractSums } from '../algebra/arithmetic';
import { differentiateSum } from '../algebra/differentiateSum';
import { createQuantity } from '../algebra/quantities';
import { createSum, createTerm, isOscillating, listFactors, listNestedFactors } from '../algebra/sums';
import { isInside, sortDistinct, splitInterval } from '../floats';
import { findEventualSign } from '../limits/findLimit';
import { memoizeBySum, throwUnresolved } from '../workBudget';

/** How far, relative to its size, a reported zero may lie from the true one. */
const ZERO_TOLERANCE = 1e-7;

const findAllPolynomialRoots = memoizeBySum((equation) => findPolynomialRoots(convertToPolynomial(equation)));

/**
 * Returns a divisor such that the derivative of `equation` / divisor is simpler than `equation`: it has
 * fewer different powers of the most deeply nested atom, or a lower degree in it.
 */
function chooseDivisor(equation) {
  const atom = listFactors(equation)
    .map((factor) => factor.atom)
    .filter(({ isConstant }) => !isConstant)
    .reduce((first, second) =>
      second.depth > first.depth || (second.depth === first.depth && second.key > first.key) ? second : first,
    );
  const isOfAtom = (factor) => factor.atom.key === atom.key;
  const exponents = equation.terms.map((term) => term.factors.find(isOfAtom)?.exponentValue ?? 0);
  const selectTerms = (matchesExponent) =>
    equation.terms.filter((term, index) => matchesExponent(exponents[index]));

  if (!['ln', 'atan', 'asin'].includes(atom.kind))
    return createSum(selectTerms((exponent) => exponent === 0));
  if (!exponents.every(Number.isInteger)) return createSum(selectTerms(Number.isInteger));
  const leadingTerms = selectTerms((exponent) => exponent === Math.max(...exponents));
  return createSum(
    leadingTerms.map(({ coefficient, factors }) =>
      createTerm(
        coefficient,
        factors.filter((factor) => !isOfAtom(factor)),
      ),
    ),
  );
}

function findEndSigns(equation, { min, max }) {
  return [
    findEventualSign(equation, { position: createQuantity(min), side: 1 }),
    findEventualSign(equation, { position: createQuantity(max), side: -1 }),
  ];
}

/** By Rolle's theorem, `equation` / divisor has at most one root between its poles and critical points. */
function findRootsByRolle(equation, interval) {
  const divisor = chooseDivisor(equation);
  if (isZeroOnInterval(divisor, interval)) throwUnresolved(`the divisor vanishes after ${interval.min}`);
  const derivativeNumerator = subtractSums(
    distributeProduct(differentiateSum(equation), divisor),
    distributeProduct(equation, differentiateSum(divisor)),
  );
  const [poles, criticalPoints] = [divisor, derivativeNumerator].map((sum) =>
    findZeros(sum, interval).zeros.map(({ x }) => x),
  );
  // A root that the divisor shares need not be one of the quotient, so another root may lie next to it.
  const sharedRoots = sortDistinct(poles.filter((x) => getEquationSign(equation, x) === 0));
  const otherRoots = splitInterval(interval, sharedRoots).flatMap((section) =>
    findSeparatedRoots(equation, section, [...poles, ...criticalPoints], findEndSigns(equation, section)),
  );
  return [...sharedRoots, ...otherRoots];
}

function solveEquation(equation, interval) {
  if (convertToPolynomial(equation))
    return { roots: findAllPolynomialRoots(equation).filter((x) => isInside(interval, x)) };
  if (excludesZero(equation, interval)) return { roots: [] };
  if (listNestedFactors(equation).some(({ atom }) => isOscillating(atom)))
    return findOscillatingRoots(equation, interval);
  return { roots: findRootsByRolle(equation, interval) };
}

/** Equations are expanded, and rounding in the terms of (x − 1000)⁶ − √x gives a root that `sum` lacks. */
function assertZeroOfSum(sum, { x, equation }) {
  if (equation === sum || convertToPolynomial(equation)) return;
  const margin = ZERO_TOLERANCE * Math.abs(x);
  if (excludesZero(sum, { min: x - margin, max: x + margin }))
    throwUnresolved(`the root ${x} of the expanded equation is not a zero of sum`);
}

/**
 * Finds the isolated zeros of `sum`, which must be smooth on `interval`. Returns `zeros`, a list of
 * `{x, equation}` that may repeat a position. `omitsZeros` and `omitsSignChanges` say that there may be more
 * of those outside `PADDED_SEARCH_INTERVAL`. Throws `math-unresolved` rather than miss a zero.
 */
export function findZeros(sum, interval) {
  const factors = isZeroOnInterval(sum, interval) ? [] : listSignFactors(sum);
  const solutions = factors
    .filter(({ equation, canVanish }) => canVanish && !equation.isConstant)
    .map((factor) => ({ ...factor, ...solveEquation(factor.equation, interval) }));
  const zeros = solutions.flatMap(({ equation, roots }) => roots.map((x) => ({ x, equation })));
  zeros.forEach((zero) => assertZeroOfSum(sum, zero));
  return {
    zeros,
    omitsZeros: solutions.some(({ isRestricted }) => isRestricted),
    omitsSignChanges: solutions.some(
      ({ isRestricted, isOdd, keepsSign }) => isRestricted && isOdd && !keepsSign,
    ),
  };
}
