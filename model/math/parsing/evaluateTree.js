import { selectBranch } from './nodes';
import { isClose, raiseFloat, SNAPPED_FUNCTIONS, snapToZero } from '../floats';

const UNARY_FUNCTIONS = {
  ...SNAPPED_FUNCTIONS,
  abs: Math.abs,
  sign: Math.sign,
  floor: (value) => (isClose(value, Math.round(value)) ? Math.round(value) : Math.floor(value)),
};

function evaluateAddition(operands, x) {
  let total = 0;
  let magnitude = 0;
  for (const operand of operands) {
    const value = evaluateTree(operand, x);
    total += value;
    magnitude += Math.abs(value);
  }
  return snapToZero(total, magnitude);
}

/**
 * Returns the value of `node` at `x`, or NaN outside its domain. Rounding residue is snapped to zero, so
 * 1/(x² − 2) has no value at the float nearest √2.
 */
export function evaluateTree(node, x) {
  switch (node.kind) {
    case 'number':
      return node.floatValue;
    case 'variable':
      return x;
    case 'pi':
      return Math.PI;
    case 'add':
      return evaluateAddition(node.operands, x);
    case 'multiply':
      return evaluateTree(node.operands[0], x) * evaluateTree(node.operands[1], x);
    case 'power': {
      const base = evaluateTree(node.operands[0], x);
      const isUndefined = Number.isNaN(base) || (base === 0 && node.exponentValue <= 0);
      return isUndefined ? NaN : raiseFloat(base, node.exponent, node.exponentValue);
    }
    case 'cases': {
      const branch = selectBranch(node, (difference) => Math.sign(evaluateTree(difference, x)));
      return branch ? evaluateTree(branch, x) : NaN;
    }
    default:
      return UNARY_FUNCTIONS[node.kind](evaluateTree(node.operands[0], x));
  }
}
