import { selectBranch } from './nodes';
import { isClose, raiseFloat, SNAPPED_FUNCTIONS, snapToZero } from '../floats';

const UNARY_FUNCTIONS = {
  ...SNAPPED_FUNCTIONS,
  abs: Math.abs,
  sign: Math.sign,
  floor: (value) => (isClose(value, Math.round(value)) ? Math.round(value) : Math.floor(value)),
};

/** How far, relative to its size, a computed root may lie from the true one. */
const POSITION_ERROR = 1e-14;
/** A sum this small, relative to its terms, may be due to that error alone. */
const SUSPECT_SUM_RATIO = 1e-10;

function evaluateAddition(node, x, isProbe) {
  let total = 0;
  let magnitude = 0;
  for (const operand of node.operands) {
    const value = evaluateNode(operand, x, isProbe);
    total += value;
    magnitude += Math.abs(value);
  }
  const sum = snapToZero(total, magnitude);
  if (isProbe || sum === 0 || !(Math.abs(sum) < SUSPECT_SUM_RATIO * magnitude)) return sum;
  const [before, after] = [-1, 1].map((side) =>
    evaluateAddition(node, x * (1 + side * POSITION_ERROR), true),
  );
  return before * after <= 0 ? 0 : sum;
}

/** `isProbe` is set while `evaluateAddition` looks for a sign change next to `x`. */
function evaluateNode(node, x, isProbe) {
  const { operands } = node;
  switch (node.kind) {
    case 'number':
      return node.floatValue;
    case 'variable':
      return x;
    case 'pi':
      return Math.PI;
    case 'add':
      return evaluateAddition(node, x, isProbe);
    case 'multiply':
      return evaluateNode(operands[0], x, isProbe) * evaluateNode(operands[1], x, isProbe);
    case 'power': {
      const base = evaluateNode(operands[0], x, isProbe);
      const isUndefined = Number.isNaN(base) || (base === 0 && node.exponentValue <= 0);
      return isUndefined ? NaN : raiseFloat(base, node.exponent, node.exponentValue);
    }
    case 'cases': {
      const branch = selectBranch(node, (difference) => Math.sign(evaluateNode(difference, x, isProbe)));
      return branch ? evaluateNode(branch, x, isProbe) : NaN;
    }
    default:
      return UNARY_FUNCTIONS[node.kind](evaluateNode(operands[0], x, isProbe));
  }
}

/**
 * Returns the value of `tree` at `x`, or NaN outside its domain. Rounding residue is snapped to zero, so
 * 1/(x² − 2) has no value at the float nearest √2.
 */
export function evaluateTree(tree, x) {
  return evaluateNode(tree, x, false);
}
