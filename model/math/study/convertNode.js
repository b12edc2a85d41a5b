import { addSums, multiplySums, negateSum, raiseSum } from '../algebra/arithmetic';
import { applyFunction } from '../algebra/elementaryFunctions';
import { expandSum } from '../algebra/factorization';
import { createRational, PI, VARIABLE } from '../algebra/sums';
import { evaluateTree } from '../parsing/evaluateTree';
import { selectBranch } from '../parsing/nodes';
import { spendSteps, throwUnresolved } from '../workBudget';

/** Returns the sum for `node` from the sums of its operands. `operandSign` is needed for `abs` and `sign`. */
export function combineOperands(node, operandSums, operandSign) {
  const [operand] = operandSums;
  switch (node.kind) {
    case 'number':
      return createRational(node.value);
    case 'pi':
      return PI;
    case 'variable':
      return VARIABLE;
    case 'add':
      return addSums(...operandSums);
    case 'multiply':
      return multiplySums(...operandSums);
    case 'power':
      return raiseSum(operand, node.exponent);
    case 'abs':
      return operandSign < 0 ? negateSum(operand) : operand;
    case 'sign':
      return createRational(operandSign);
    default:
      return applyFunction(node.kind, operand);
  }
}

/** Returns the value at `x` of the `floor` node `node` as a sum. */
export function convertFloor(node, x) {
  const value = evaluateTree(node, x);
  return Number.isSafeInteger(value) ? createRational(value) : throwUnresolved(`floor is ${value} at ${x}`);
}

/** Returns the exact value of `node` at `x`, which is in its domain and is exactly the sum `exactX`. */
export function evaluateExactly(node, x, exactX) {
  spendSteps(1);
  const getSign = (operand) => Math.sign(evaluateTree(operand, x)) || 0;
  if (node.kind === 'variable') return exactX;
  if (node.kind === 'floor') return convertFloor(node, x);
  if (node.kind === 'cases')
    return evaluateExactly(
      selectBranch(node, getSign) ?? throwUnresolved(`no case applies at ${x}`),
      x,
      exactX,
    );
  const operandSums = node.operands.map((operand) => evaluateExactly(operand, x, exactX));
  const needsSign = node.kind === 'abs' || node.kind === 'sign';
  return expandSum(combineOperands(node, operandSums, needsSign && getSign(node.operands[0])));
}
