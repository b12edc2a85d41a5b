// A quantity is `{value, getExact}`: a float, and a function that gives the same number as a constant sum,
// or null where that is not known. Exact forms are slow, so they are only worked out for display.
import { addSums, multiplySums, raiseSum } from './arithmetic';
import { applyFunction } from './elementaryFunctions';
import { evaluateSum } from './evaluateSum';
import { createRational } from './sums';
import { raiseFloat, snapAccumulatedError, SNAPPED_FUNCTIONS } from '../floats';

export function createQuantity(value, computeExact = () => null) {
  let exact;
  return {
    value,
    getExact() {
      if (exact === undefined) exact = computeExact();
      return exact;
    },
  };
}

export function createExactQuantity(constantSum) {
  return createQuantity(evaluateSum(constantSum), () => constantSum);
}

/** `rational` is an integer or a Fraction. */
export function createRationalQuantity(rational) {
  return createQuantity(rational.valueOf(), () => createRational(rational));
}

/** Returns the quantity of `value` whose exact form is `combineSums` of those of `operands`. */
export function deriveQuantity(value, operands, combineSums) {
  return createQuantity(value, () => {
    const sums = operands.map((operand) => operand.getExact());
    return sums.includes(null) ? null : combineSums(...sums);
  });
}

export function addQuantities(quantities) {
  if (quantities.length === 1) return quantities[0];
  const total = quantities.reduce((sum, { value }) => sum + value, 0);
  const magnitude = quantities.reduce((sum, { value }) => sum + Math.abs(value), 0);
  return deriveQuantity(snapAccumulatedError(total, magnitude), quantities, addSums);
}

export function multiplyQuantities(first, second) {
  return deriveQuantity(first.value * second.value, [first, second], multiplySums);
}

export function raiseQuantity(base, exponent) {
  return deriveQuantity(raiseFloat(base.value, exponent), [base], (sum) => raiseSum(sum, exponent));
}

export function applyToQuantity(kind, argument) {
  return deriveQuantity(SNAPPED_FUNCTIONS[kind](argument.value), [argument], (sum) =>
    applyFunction(kind, sum),
  );
}
