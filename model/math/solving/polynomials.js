// Exact arithmetic on polynomials, which are arrays of BigInt coefficients, highest degree first.
import { memoizeBySum, spendSteps } from '../workBudget';

const MAX_DEGREE = 64;

const getMagnitude = (integer) => (integer < 0n ? -integer : integer);

function findGreatestCommonDivisor(first, second) {
  let [divisor, remainder] = [getMagnitude(first), getMagnitude(second)];
  while (remainder > 0n) {
    spendSteps(0.5);
    [divisor, remainder] = [remainder, divisor % remainder];
  }
  return divisor;
}

/** Drops leading zeros and divides by the positive common divisor of the coefficients. */
function reducePolynomial(coefficients) {
  const divisor = coefficients.reduce(findGreatestCommonDivisor, 0n);
  if (divisor === 0n) return [];
  return coefficients.slice(coefficients.findIndex((value) => value !== 0n)).map((value) => value / divisor);
}

/** Returns a positive multiple of the expanded `sum` as a polynomial, or null if it is not a rational one. */
export const convertToPolynomial = memoizeBySum(({ terms }) => {
  const isWholePower = ({ atom, exponentValue }) =>
    atom.kind === 'variable' &&
    Number.isInteger(exponentValue) &&
    exponentValue > 0 &&
    exponentValue <= MAX_DEGREE;
  if (terms.length === 0 || !terms.every((term) => term.factors.every(isWholePower))) return null;
  const getDegree = (term) => term.factors[0]?.exponentValue ?? 0;
  const denominator = terms.reduce(
    (multiple, { coefficient: { d } }) => (multiple / findGreatestCommonDivisor(multiple, d)) * d,
    1n,
  );
  const coefficients = Array(Math.max(...terms.map(getDegree)) + 1).fill(0n);
  for (const term of terms) {
    const { s, n, d } = term.coefficient;
    coefficients[getDegree(term)] = s * n * (denominator / d);
  }
  return reducePolynomial(coefficients.reverse());
});

export function differentiatePolynomial(polynomial) {
  return polynomial.slice(0, -1).map((value, index) => value * BigInt(polynomial.length - 1 - index));
}

/** Returns positive multiples of the `quotient` and of the `remainder`. */
export function dividePolynomials(dividend, divisor) {
  const multiplier = getMagnitude(divisor[0]);
  let quotient = [];
  let remainder = dividend;
  while (remainder.length >= divisor.length) {
    spendSteps(dividend.length);
    const leadingValue = divisor[0] < 0n ? -remainder[0] : remainder[0];
    quotient = [...quotient.map((value) => value * multiplier), leadingValue];
    remainder = remainder
      .map((value, index) => value * multiplier - leadingValue * (divisor[index] ?? 0n))
      .slice(1);
  }
  return { quotient: reducePolynomial(quotient), remainder: reducePolynomial(remainder) };
}

function getExactSign(polynomial, x) {
  // A float is a whole number divided by a power of two.
  let scaledX = x;
  let shift = 0;
  for (; !Number.isInteger(scaledX); shift += 16) scaledX *= 2 ** 16;
  spendSteps(polynomial.length * (1 + shift / 64));
  const numerator = BigInt(scaledX);
  const total = polynomial.reduce(
    (sum, value, index) => sum * numerator + (value << BigInt(shift * index)),
    0n,
  );
  return Math.sign(Number(total));
}

/** Returns the exact sign of `polynomial` at the finite `x`. Floats decide it wherever rounding cannot matter. */
export function getPolynomialSign(polynomial, x) {
  spendSteps(polynomial.length / 4);
  let total = 0;
  let magnitude = 0;
  for (const coefficient of polynomial) {
    const value = Number(coefficient);
    total = total * x + value;
    magnitude = magnitude * Math.abs(x) + Math.abs(value);
  }
  const errorBound = 2 * polynomial.length * Number.EPSILON * magnitude;
  return Math.abs(total) > errorBound ? Math.sign(total) : getExactSign(polynomial, x);
}
