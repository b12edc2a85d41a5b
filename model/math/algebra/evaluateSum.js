import { raiseFloat } from '../floats';
import { spendSteps } from '../workBudget';

const returnArgument = (value) => value;

export const ATOM_FUNCTIONS = {
  group: returnArgument,
  integer: returnArgument,
  exp: Math.exp,
  ln: Math.log,
  sin: Math.sin,
  cos: Math.cos,
  atan: Math.atan,
  asin: Math.asin,
};

function evaluateAtom({ kind, argument }, x) {
  if (kind === 'variable') return x;
  return kind === 'pi' ? Math.PI : ATOM_FUNCTIONS[kind](evaluateSum(argument, x));
}

function evaluateTerm({ coefficientValue, factors }, x) {
  let product = coefficientValue;
  // Exponents are added first, because e^x·e^(−1000) may be finite where e^x is not.
  let naturalExponent = 0;
  for (const { atom, exponent, exponentValue } of factors) {
    if (atom.kind === 'exp') naturalExponent += exponentValue * evaluateSum(atom.argument, x);
    else product *= raiseFloat(evaluateAtom(atom, x), exponent, exponentValue);
  }
  return product * Math.exp(naturalExponent);
}

/** Returns the value of `sum` at `x`, which a constant does not need. */
export function evaluateSum(sum, x) {
  spendSteps(sum.terms.length / 2);
  let total = 0;
  for (const term of sum.terms) total += evaluateTerm(term, x);
  return total;
}

function evaluateTermLogarithm({ coefficientValue, factors }, x) {
  let sign = Math.sign(coefficientValue);
  let logarithm = Math.log(Math.abs(coefficientValue));
  for (const { atom, exponent, exponentValue } of factors) {
    if (atom.kind === 'exp') {
      logarithm += exponentValue * evaluateSum(atom.argument, x);
    } else {
      const value = evaluateAtom(atom, x);
      sign *= raiseFloat(Math.sign(value), exponent, exponentValue);
      logarithm += exponentValue * Math.log(Math.abs(value));
    }
  }
  return { sign, logarithm };
}

/** Returns `sum` at `x` divided by the size of its largest term, even where that overflows or underflows. */
export function evaluateRelativeSum(sum, x) {
  const terms = sum.terms.map((term) => evaluateTermLogarithm(term, x));
  const maxLogarithm = Math.max(...terms.map((term) => term.logarithm));
  if (maxLogarithm === -Infinity) return 0;
  return terms.reduce((total, { sign, logarithm }) => total + sign * Math.exp(logarithm - maxLogarithm), 0);
}
