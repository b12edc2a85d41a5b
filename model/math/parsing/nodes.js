// The expression tree keeps the formula as written, so x²/x still has no value at 0. A node is
// `{kind, operands, size, depth, hasVariable}`. Its kind is number (with `value`), pi, variable, add, multiply,
// power (with a rational `exponent`), exp, ln, sin, cos, atan, asin, abs, sign, floor or cases.
import Fraction from 'fraction.js';

import { AppError } from '../../../utils/AppError';
import { MAX_NESTING_DEPTH } from '../latex/convertLatex';

const MAX_NODE_COUNT = 600;
const MAX_EXPONENT = 1000;
const MAX_DIGIT_COUNT = 150;

export function createNode(kind, operands = [], fields = {}) {
  const size = operands.reduce((total, operand) => total + operand.size, 1);
  if (size > MAX_NODE_COUNT)
    throw new AppError('tooComplex', `size (${size}) exceeds ${MAX_NODE_COUNT} nodes`);
  const isArithmetic = kind === 'add' || kind === 'multiply' || operands.length === 0;
  const depth = Math.max(0, ...operands.map((operand) => operand.depth)) + (isArithmetic ? 0 : 1);
  if (depth > MAX_NESTING_DEPTH)
    throw new AppError('tooDeep', `depth (${depth}) exceeds ${MAX_NESTING_DEPTH} nested functions`);
  const hasVariable = kind === 'variable' || operands.some((operand) => operand.hasVariable);
  return { kind, operands, size, depth, hasVariable, ...fields };
}

/** `source` is an integer, a decimal string or a Fraction. */
export function createNumber(source) {
  const value = new Fraction(source);
  if (String(value.n * value.d).length > MAX_DIGIT_COUNT)
    throw new AppError('tooComplex', `a number has more than ${MAX_DIGIT_COUNT} digits`);
  return createNode('number', [], { value, floatValue: value.valueOf() });
}

export function isNumber(node) {
  return node.kind === 'number';
}

export function addNodes(...operands) {
  if (operands.length === 1) return operands[0];
  if (!operands.every(isNumber)) return createNode('add', operands);
  return operands.reduce((total, operand) => createNumber(total.value.add(operand.value)));
}

export function multiplyNodes(first, second) {
  return isNumber(first) && isNumber(second)
    ? createNumber(first.value.mul(second.value))
    : createNode('multiply', [first, second]);
}

export function negateNode(node) {
  return multiplyNodes(createNumber(-1), node);
}

export function subtractNodes(first, second) {
  return addNodes(first, negateNode(second));
}

export function invertNode(node) {
  return raiseNode(node, createNumber(-1));
}

export function divideNodes(numerator, denominator) {
  return multiplyNodes(numerator, invertNode(denominator));
}

/**
 * `branches` is `[{value, alternatives}]`, and the first one that applies gives the value. It applies when
 * every comparison of one alternative holds. A comparison `{difference, signs}` holds when the sign of
 * the node `difference` is among `signs`.
 */
export function createCases(branches) {
  const operands = branches.flatMap(({ value, alternatives }) => [
    value,
    ...alternatives.flat().map((comparison) => comparison.difference),
  ]);
  return createNode('cases', operands, { branches });
}

/** Returns the value node of the branch of `casesNode` that applies, given `getSign(differenceNode)`. */
export function selectBranch(casesNode, getSign) {
  const isTrue = ({ difference, signs }) => signs.includes(getSign(difference));
  return casesNode.branches.find(({ alternatives }) =>
    alternatives.some((comparisons) => comparisons.every(isTrue)),
  )?.value;
}

function raiseToRational(base, exponent) {
  const exponentValue = exponent.valueOf();
  if (Math.abs(exponentValue) > MAX_EXPONENT)
    throw new AppError('tooComplex', `exponent (${exponentValue}) exceeds ${MAX_EXPONENT}`);
  if (isNumber(base) && base.floatValue !== 0 && exponent.d === 1n)
    return createNumber(base.value.pow(exponent));
  return createNode('power', [base], { exponent, exponentValue });
}

export function raiseNode(base, exponent) {
  if (base.kind === 'exp') return createNode('exp', [multiplyNodes(base.operands[0], exponent)]);
  if (isNumber(exponent)) return raiseToRational(base, exponent.value);
  if (exponent.hasVariable && isNumber(base) && base.floatValue <= 0)
    throw new AppError('nonPositiveBase', `base (${base.floatValue}) has a variable exponent`);
  const power = createNode('exp', [multiplyNodes(exponent, createNode('ln', [base]))]);
  if (exponent.hasVariable) return power;
  const isZeroToPositivePower = [
    { difference: base, signs: [0] },
    { difference: exponent, signs: [1] },
  ];
  return createCases([
    { value: createNumber(0), alternatives: [isZeroToPositivePower] },
    { value: power, alternatives: [[]] },
  ]);
}
