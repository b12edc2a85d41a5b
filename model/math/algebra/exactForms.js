// A float only suggests an exact form. The form is accepted when exact algebra confirms it.
import Fraction from 'fraction.js';

import { addSums, divideSums, multiplySums, raiseSum, subtractSums } from './arithmetic';
import { findLinearSlope } from './differentiateSum';
import { applyFunction, substituteVariable } from './elementaryFunctions';
import { evaluateSum } from './evaluateSum';
import { expandSum, isProvablyZero } from './factorization';
import { createRational, getRationalValue, listNestedFactors, ONE, PI, VARIABLE, ZERO } from './sums';
import { isClose, REAL_LINE } from '../floats';
import { encloseSum, excludesZero } from '../solving/encloseSum';
import { spendSteps, tryResolve } from '../workBudget';

const MATCH_TOLERANCE = 1e-12;
const MAX_LEADING_COEFFICIENT = 16;
const MAX_LINEAR_COEFFICIENT = 60;

/** Returns the first convergent of the continued fraction of `value` that matches it, as a sum, or null. */
function guessRational(value, maxDenominator = 2000) {
  if (!(Math.abs(value) < Number.MAX_SAFE_INTEGER)) return null;
  let [numerator, denominator, previousNumerator, previousDenominator] = [1, 0, 0, 1];
  for (let rest = Math.abs(value); ; rest = 1 / (rest % 1)) {
    const quotient = Math.floor(rest);
    [numerator, previousNumerator] = [quotient * numerator + previousNumerator, numerator];
    [denominator, previousDenominator] = [quotient * denominator + previousDenominator, denominator];
    if (!(denominator <= maxDenominator)) return null;
    if (isClose(numerator / denominator, Math.abs(value), MATCH_TOLERANCE))
      return createRational(new Fraction(Math.sign(value) * numerator, denominator));
  }
}

/** Looks for small whole a, b and c with a·value² + b·value = c, and returns that root of the quadratic. */
function guessQuadraticRoot(value) {
  spendSteps(200);
  for (let a = 1; a <= MAX_LEADING_COEFFICIENT && Math.abs(value) < 1000; a += 1) {
    for (let b = -MAX_LINEAR_COEFFICIENT; b <= MAX_LINEAR_COEFFICIENT; b += 1) {
      const c = (a * value + b) * value;
      if (Math.abs(c - Math.round(c)) > 1e-10 || Math.round(c) === 0) continue;
      const radical = raiseSum(createRational(b * b + 4 * a * Math.round(c)), 0.5);
      const radicalCoefficient = createRational(new Fraction(Math.sign(2 * a * value + b), 2 * a));
      return addSums(createRational(new Fraction(-b, 2 * a)), multiplySums(radicalCoefficient, radical));
    }
  }
  return null;
}

/** Returns a guesser of ±(r·πᵖ)^(1/`degree`) with r rational and p = `piExponent`. */
function createRootGuesser(degree, piExponent) {
  return (value) => {
    const rational = guessRational(Math.abs(value) ** degree / Math.PI ** piExponent);
    const radicand = rational && multiplySums(rational, piExponent === 0 ? ONE : raiseSum(PI, piExponent));
    return (
      radicand && multiplySums(createRational(Math.sign(value)), raiseSum(radicand, new Fraction(1, degree)))
    );
  };
}

function guessExponential(value) {
  const exponent = guessRational(Math.log(Math.abs(value)), 12);
  return exponent && multiplySums(createRational(Math.sign(value)), applyFunction('exp', exponent));
}

function guessLogarithm(value) {
  const argument =
    Math.abs(value) < 30 && (guessRational(Math.exp(value)) ?? guessQuadraticRoot(Math.exp(value)));
  return argument ? applyFunction('ln', argument) : null;
}

const GUESSERS = [
  (value) => guessRational(value, 1e6),
  createRootGuesser(1, 1),
  ...[2, 3, 4, 5, 6].map((degree) => createRootGuesser(degree, 0)),
  guessExponential,
  guessQuadraticRoot,
  guessLogarithm,
  createRootGuesser(2, 1),
  ...[1, 2, 3].map((degree) => createRootGuesser(degree, -1)),
];

/** Returns the first non-null `confirmGuess(guess)` among the guesses of `value`, or null. */
function findConfirmedGuess(value, confirmGuess) {
  for (const guessForm of GUESSERS) {
    const guess = guessForm(value);
    const result = guess && tryResolve(() => confirmGuess(guess));
    if (result) return result;
  }
  return null;
}

/** Returns the arguments in `equation`. At a root such as 1 + e² of ln(x − 1) − 2, one is simpler than x. */
function listArguments(equation) {
  const sums = listNestedFactors(equation)
    .filter(({ atom }) => atom.argument && !atom.isConstant)
    .map(({ atom, exponent }) =>
      atom.kind === 'exp' ? multiplySums(createRational(exponent), atom.argument) : atom.argument,
    );
  return [...new Map([VARIABLE, ...sums].map((sum) => [sum.key, sum])).values()];
}

function solveLinear(linearSum, value) {
  const offset = substituteVariable(linearSum, ZERO);
  return expandSum(divideSums(subtractSums(value, offset), findLinearSlope(linearSum)));
}

/** Interval arithmetic refutes most wrong guesses in far fewer steps than exact algebra. */
function mayBeRoot(equation, constant) {
  const [min, max] = encloseSum(constant, REAL_LINE);
  return !excludesZero(equation, { min, max });
}

/** Returns the constant sum that is exactly the root of `equation` at the float `x`, or null. */
export function findExactRoot(equation, x) {
  if (findLinearSlope(equation)) return solveLinear(equation, ZERO);
  for (const argument of listArguments(equation).filter(findLinearSlope)) {
    const root = findConfirmedGuess(evaluateSum(argument, x), (guess) => {
      const candidate = solveLinear(argument, guess);
      const isRoot =
        isClose(evaluateSum(candidate), x) &&
        mayBeRoot(equation, candidate) &&
        isProvablyZero(substituteVariable(equation, candidate));
      return isRoot ? candidate : null;
    });
    if (root) return root;
  }
  return null;
}

/** Returns the constant `sum` without brackets, such as √2 − 1 for 1/(1 + √2), where that can be proved. */
export function simplifyConstant(sum) {
  const expansion = expandSum(sum);
  if (getRationalValue(expansion) || !listNestedFactors(expansion).some(({ atom }) => atom.kind === 'group'))
    return expansion;
  const confirmGuess = (guess) => (isProvablyZero(subtractSums(expansion, guess)) ? guess : null);
  return findConfirmedGuess(evaluateSum(expansion), confirmGuess) ?? expansion;
}
