import Fraction from 'fraction.js';

import {
  createAtom,
  createFactor,
  createProduct,
  createRational,
  createSum,
  createTerm,
  FRACTION_ONE,
  isPositiveAtom,
  raiseFraction,
  wrapInAtom,
  ZERO,
} from './sums';
import { spendSteps, throwUnresolved } from '../workBudget';

const MAX_TRIAL_DIVISOR = 1000n;
const MINUS_ONE = createRational(-1);

export function addSums(...sums) {
  return createSum(sums.flatMap((sum) => sum.terms));
}

/** Multiplies every term of `first` by every term of `second`. */
export function distributeProduct(first, second) {
  return createSum(
    first.terms.flatMap((left) =>
      second.terms.map((right) =>
        createTerm(left.coefficient.mul(right.coefficient), [...left.factors, ...right.factors]),
      ),
    ),
  );
}

function groupTerms(sum) {
  return sum.terms.length > 1 ? wrapInAtom('group', sum) : sum;
}

/** Keeps brackets, because a product is easier to solve than its expansion. */
export function multiplySums(first, second) {
  const isScalar = (sum) => sum.isConstant && sum.terms.length <= 1;
  if (isScalar(first) || isScalar(second)) return distributeProduct(first, second);
  return distributeProduct(groupTerms(first), groupTerms(second));
}

export function negateSum(sum) {
  return distributeProduct(MINUS_ONE, sum);
}

export function subtractSums(first, second) {
  return addSums(first, negateSum(second));
}

export function divideSums(numerator, denominator) {
  return multiplySums(numerator, raiseSum(denominator, -1));
}

function factorizeInteger(integer) {
  const powers = [];
  let rest = integer;
  for (let divisor = 2n; divisor <= MAX_TRIAL_DIVISOR && divisor * divisor <= rest; divisor += 1n) {
    let count = 0;
    for (; rest % divisor === 0n; count += 1) rest /= divisor;
    spendSteps(0.2 + count);
    if (count > 0) powers.push({ base: createRational(divisor), count });
  }
  return rest > 1n ? [...powers, { base: createRational(rest), count: 1 }] : powers;
}

/** Returns the magnitude of `fraction` as `[{base, count}]`. Only a very large base may be composite. */
export function listPrimePowers(fraction) {
  return [
    ...factorizeInteger(fraction.n),
    ...factorizeInteger(fraction.d).map(({ base, count }) => ({ base, count: -count })),
  ];
}

/** √(x³) is x^(3/2), but √(x²) is not x, and √(xy) is not √x·√y. */
function canSplitEvenRoot({ coefficientValue, factors }) {
  const signedFactors = factors.filter(
    ({ atom, exponent }) => !isPositiveAtom(atom) && exponent.d % 2n === 1n,
  );
  return (
    coefficientValue > 0 &&
    signedFactors.length <= 1 &&
    signedFactors.every(({ exponent }) => exponent.n % 2n === 1n)
  );
}

/** `power` is a number or a Fraction. Odd roots of negative values are real. */
export function raiseSum(sum, power) {
  const exponent = new Fraction(power);
  if (exponent.equals(FRACTION_ONE)) return sum;
  if (sum.terms.length === 0)
    return exponent.valueOf() > 0 ? ZERO : throwUnresolved(`0 is raised to ${power}`);
  const [term] = sum.terms;
  if (sum.terms.length > 1 || (exponent.d % 2n === 0n && !canSplitEvenRoot(term)))
    return createProduct([createFactor(createAtom('group', sum), exponent)]);

  const factors = term.factors.map((factor) => createFactor(factor.atom, factor.exponent.mul(exponent)));
  if (exponent.d === 1n) return createProduct(factors, raiseFraction(term.coefficient, exponent));
  const radicals = listPrimePowers(term.coefficient).map(({ base, count }) =>
    createFactor(createAtom('integer', base), exponent.mul(count)),
  );
  const isNegative = term.coefficientValue < 0 && exponent.n % 2n === 1n;
  return createProduct([...factors, ...radicals], new Fraction(isNegative ? -1 : 1));
}
