// Applies exp, ln and the trigonometric functions to sums, with their exact values where they have one.
import Fraction from 'fraction.js';

import { addSums, listPrimePowers, multiplySums, negateSum, raiseSum, subtractSums } from './arithmetic';
import { evaluateSum } from './evaluateSum';
import { expandSum, isProvablyZero } from './factorization';
import {
  createAtom,
  createFactor,
  createProduct,
  createRational,
  isPositiveAtom,
  ONE,
  PI,
  wrapInAtom,
} from './sums';

/** sin²(kπ/12) by k, for the angles of the first quadrant that textbooks tabulate. */
const SQUARED_SINES = { 0: '0', 2: '1/4', 3: '1/2', 4: '3/4', 6: '1' };

function applyExp(argument) {
  const powers = argument.terms.map(({ coefficient, factors }) => {
    const isLogarithm =
      factors.length === 1 && factors[0].atom.kind === 'ln' && factors[0].exponentValue === 1;
    if (isLogarithm) return raiseSum(factors[0].atom.argument, coefficient);
    return createProduct([createFactor(createAtom('exp', createProduct(factors)), coefficient)]);
  });
  return powers.reduce(multiplySums, ONE);
}

function applyLn(argument) {
  const [term] = argument.terms;
  const isPositiveProduct =
    argument.terms.length === 1 &&
    term.coefficientValue > 0 &&
    term.factors.every(({ atom }) => isPositiveAtom(atom));
  if (!isPositiveProduct) return wrapInAtom('ln', argument);
  return addSums(
    ...listPrimePowers(term.coefficient).map(({ base, count }) =>
      multiplySums(createRational(count), wrapInAtom('ln', base)),
    ),
    ...term.factors.map(({ atom, exponent }) =>
      multiplySums(
        createRational(exponent),
        atom.kind === 'exp' ? atom.argument : wrapInAtom('ln', atom.argument ?? PI),
      ),
    ),
  );
}

/** Returns sin(`twelfthCount`·π/12), or null if that is not tabulated. */
function findExactSine(twelfthCount) {
  const angle = ((twelfthCount % 24) + 24) % 24;
  const squaredSine = SQUARED_SINES[Math.min(angle % 12, 12 - (angle % 12))];
  if (!squaredSine) return null;
  const sine = raiseSum(createRational(new Fraction(squaredSine)), 0.5);
  return angle > 12 ? negateSum(sine) : sine;
}

function applySinusoid(kind, argument) {
  const { terms } = argument;
  const isMultipleOfPi = terms.every((term) => term.key === PI.terms[0].key);
  const twelfths = terms[0]?.coefficient.mul(12).mod(24) ?? new Fraction(0);
  const exactValue =
    isMultipleOfPi && twelfths.d === 1n && findExactSine(twelfths.valueOf() + (kind === 'cos' ? 6 : 0));
  return exactValue || wrapInAtom(kind, argument);
}

function applyInverse(kind, argument) {
  const twelfthCount = argument.isConstant
    ? Math.round((12 * Math[kind](evaluateSum(argument))) / Math.PI)
    : NaN;
  const sine = findExactSine(twelfthCount);
  const divisor = kind === 'atan' ? findExactSine(twelfthCount + 6) : ONE;
  return sine && isProvablyZero(subtractSums(sine, multiplySums(argument, divisor)))
    ? multiplySums(createRational(new Fraction(twelfthCount, 12)), PI)
    : wrapInAtom(kind, argument);
}

/** `kind` is exp, ln, sin, cos, atan or asin. */
export function applyFunction(kind, sum) {
  const argument = sum.isConstant ? expandSum(sum) : sum;
  if (kind === 'exp') return applyExp(argument);
  if (kind === 'ln') return applyLn(argument);
  return kind === 'sin' || kind === 'cos' ? applySinusoid(kind, argument) : applyInverse(kind, argument);
}

function substituteInFactor(factor, replacement) {
  const { atom, exponent } = factor;
  if (atom.isConstant) return createProduct([factor]);
  if (atom.kind === 'variable') return raiseSum(replacement, exponent);
  const argument = substituteVariable(atom.argument, replacement);
  return raiseSum(atom.kind === 'group' ? argument : applyFunction(atom.kind, argument), exponent);
}

/** Returns `sum` with the sum `replacement` for its variable. */
export function substituteVariable(sum, replacement) {
  const result = addSums(
    ...sum.terms.map(({ coefficient, factors }) =>
      factors
        .map((factor) => substituteInFactor(factor, replacement))
        .reduce(multiplySums, createRational(coefficient)),
    ),
  );
  return result.isConstant ? expandSum(result) : result;
}
