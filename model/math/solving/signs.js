// An equation is a sum that `factorizeSum` cannot split further, read as "sum = 0".
import { encloseSum } from './encloseSum';
import { convertToPolynomial, getPolynomialSign } from './polynomials';
import { subtractSums } from '../algebra/arithmetic';
import { evaluateRelativeSum, evaluateSum } from '../algebra/evaluateSum';
import { factorizeSum } from '../algebra/factorization';
import { createFactor, createProduct, isPositiveAtom, ONE } from '../algebra/sums';
import { listSamplePoints, snapToZero } from '../floats';
import { memoizeBySum, throwUnresolved } from '../workBudget';

const MIN_NORMAL_VALUE = 1e-290;
/** Logarithms of overflowing terms are at least this large, and their rounding error with them. */
const OVERFLOW_LOGARITHM = 700;

function isInFloatRange(value) {
  return Math.abs(value) > MIN_NORMAL_VALUE && Math.abs(value) < Infinity;
}

function listAtomSignFactors(atom) {
  if (isPositiveAtom(atom)) return [];
  if (atom.kind === 'ln') return listSignFactors(subtractSums(atom.argument, ONE));
  if (['group', 'atan', 'asin'].includes(atom.kind)) return listSignFactors(atom.argument);
  return [{ equation: createProduct([createFactor(atom)]), isOdd: true, canVanish: true }];
}

/**
 * Returns `[{equation, isOdd, canVanish}]`. The sign of `sum` is the product of the signs of the odd
 * equations, and its zeros are those of the equations that can vanish, which denominators cannot.
 */
export const listSignFactors = memoizeBySum((sum) => {
  const { factors, remainder } = factorizeSum(sum);
  const innerFactors = factors.flatMap(({ atom, exponent, exponentValue }) =>
    listAtomSignFactors(atom).map(({ equation, isOdd, canVanish }) => ({
      equation,
      isOdd: isOdd && exponent.n % 2n === 1n,
      canVanish: canVanish && exponentValue > 0,
    })),
  );
  return [{ equation: remainder, isOdd: true, canVanish: true }, ...innerFactors];
});

/** Returns the sign of the rounded value of `sum` at `x`. It is fast, and unreliable next to a zero. */
export function estimateSign(sum, x) {
  const value = evaluateSum(sum, x);
  return Math.sign(isInFloatRange(value) ? value : snapToZero(evaluateRelativeSum(sum, x), 1));
}

/** Returns the sign of `equation` at `x`, or 0 if its value is within its rounding error of zero. */
export function getEquationSign(equation, x) {
  const polynomial = convertToPolynomial(equation);
  if (polynomial) return getPolynomialSign(polynomial, x);
  const [low, high] = encloseSum(equation, { min: x, max: x });
  if (isInFloatRange(high - low)) return low > 0 || high < 0 ? Math.sign(low) : 0;
  const relativeValue = evaluateRelativeSum(equation, x);
  if (Number.isNaN(relativeValue)) throwUnresolved(`equation overflows at ${x}`);
  return Math.sign(snapToZero(relativeValue, OVERFLOW_LOGARITHM));
}

/** Returns the first sign other than 0 that `equation` has at the samples of `interval`, or 0. */
function sampleSign(equation, interval) {
  return listSamplePoints(interval).reduce((sign, x) => sign || getEquationSign(equation, x), 0);
}

/** Returns the sign of `sum` on an `interval` where it does not change, or 0 if `sum` vanishes throughout. */
export function getSignOnInterval(sum, interval) {
  let product = 1;
  for (const { equation, isOdd } of listSignFactors(sum)) {
    const sign = sampleSign(equation, interval);
    if (sign === 0) return 0;
    if (isOdd) product *= sign;
  }
  return product;
}

/** Also recognizes identities that the algebra does not know, such as sin²x + cos²x − 1. */
export function isZeroOnInterval(sum, interval) {
  return getSignOnInterval(sum, interval) === 0;
}
