import { differentiatePolynomial, dividePolynomials, getPolynomialSign } from './polynomials';
import { bisectInterval, isClose } from '../floats';
import { throwUnresolved } from '../workBudget';

/** Returns the Sturm sequence of `polynomial` without its repeated factors. */
function buildSturmSequence(polynomial) {
  const sequence = [polynomial, differentiatePolynomial(polynomial)];
  while (sequence.at(-1).length > 1) {
    const { remainder } = dividePolynomials(sequence.at(-2), sequence.at(-1));
    if (remainder.length === 0)
      return buildSturmSequence(dividePolynomials(polynomial, sequence.at(-1)).quotient);
    sequence.push(remainder.map((value) => -value));
  }
  return sequence;
}

/** Returns a power of two above the magnitude of every root (Fujiwara's bound). */
function getRootBound(polynomial) {
  const [leadingBitCount, ...bitCounts] = polynomial.map((value) => value.toString(2).length);
  const exponents = bitCounts.map((bitCount, index) => (bitCount - leadingBitCount + 2) / (index + 1));
  const bound = 2 ** (2 + Math.ceil(Math.max(...exponents)));
  return bound < Infinity ? bound : throwUnresolved('the root bound of polynomial overflows');
}

/** Returns every distinct real root of `polynomial`, ascending. Sturm's theorem counts them exactly. */
export function findPolynomialRoots(polynomial) {
  if (polynomial.length < 2) return [];
  const sequence = buildSturmSequence(polynomial);
  const getSign = (x) => getPolynomialSign(sequence[0], x);

  function countSignChanges(x) {
    const signs = sequence.map((member) => getPolynomialSign(member, x)).filter(Boolean);
    return signs.filter((sign, index) => sign === -signs[index - 1]).length;
  }

  /** Returns the roots in (`min`, `max`], given the sign change count at each end. */
  function isolateRoots(min, max, minCount, maxCount) {
    if (minCount === maxCount) return [];
    if (minCount - maxCount === 1)
      return [getSign(max) === 0 ? max : bisectInterval({ min, max }, -getSign(max), getSign)];
    if (isClose(min, max)) throwUnresolved(`roots near ${min} are too close to separate`);
    const middle = min / 2 + max / 2;
    const middleCount = countSignChanges(middle);
    return [
      ...isolateRoots(min, middle, minCount, middleCount),
      ...isolateRoots(middle, max, middleCount, maxCount),
    ];
  }

  const bound = getRootBound(sequence[0]);
  const roots = isolateRoots(-bound, bound, countSignChanges(-bound), countSignChanges(bound));
  if (roots.some((root, index) => isClose(root, roots[index - 1])))
    throwUnresolved('two roots round to one position');
  return roots;
}
