import { addSums, multiplySums, negateSum, raiseSum, subtractSums } from './arithmetic';
import { expandSum } from './factorization';
import { createFactor, createProduct, listNestedFactors, ONE, wrapInAtom } from './sums';
import { memoizeBySum } from '../workBudget';

const OUTER_DERIVATIVES = {
  group: () => ONE,
  exp: (argument) => wrapInAtom('exp', argument),
  ln: (argument) => raiseSum(argument, -1),
  sin: (argument) => wrapInAtom('cos', argument),
  cos: (argument) => negateSum(wrapInAtom('sin', argument)),
  atan: (argument) => raiseSum(addSums(ONE, raiseSum(argument, 2)), -1),
  asin: (argument) => raiseSum(subtractSums(ONE, raiseSum(argument, 2)), -0.5),
};

function differentiateAtom({ kind, argument }) {
  return kind === 'variable'
    ? ONE
    : multiplySums(OUTER_DERIVATIVES[kind](argument), differentiateSum(argument));
}

/** Returns the summands of the product rule. */
function differentiateTerm({ coefficient, factors }) {
  return factors
    .filter(({ atom }) => !atom.isConstant)
    .map((factor) => {
      const { atom, exponent } = factor;
      const loweredFactors = factors.map((other) =>
        other === factor ? createFactor(atom, exponent.sub(1)) : other,
      );
      return multiplySums(createProduct(loweredFactors, coefficient.mul(exponent)), differentiateAtom(atom));
    });
}

export const differentiateSum = memoizeBySum((sum) => addSums(...sum.terms.flatMap(differentiateTerm)));

/** Returns the constant a if `sum` is ax + b with a ≠ 0, otherwise null. */
export function findLinearSlope(sum) {
  const isLinearFactor = ({ atom, exponentValue }) =>
    atom.isConstant || (exponentValue === 1 && (atom.kind === 'variable' || atom.kind === 'group'));
  if (!listNestedFactors(sum).every(isLinearFactor)) return null;
  const slope = expandSum(differentiateSum(sum));
  return slope.isConstant && slope.terms.length > 0 ? slope : null;
}
