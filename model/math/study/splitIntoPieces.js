// A piece is an open interval with the sum `formula` that is smooth on it and equals the function there,
// or null where the function has no value. The ends that two pieces share are the breakpoints.
import { combineOperands, convertFloor } from './convertNode';
import { addSums, multiplySums, subtractSums } from '../algebra/arithmetic';
import { applyFunction } from '../algebra/elementaryFunctions';
import { ONE, PI, ZERO } from '../algebra/sums';
import { listSamplePoints, splitInterval } from '../floats';
import { selectBranch } from '../parsing/nodes';
import { findZeros } from '../solving/findZeros';
import { getSignOnInterval } from '../solving/signs';
import { throwUnresolved } from '../workBudget';

const ALL_SIGNS = [-1, 0, 1];

/** A node's guard is zero wherever the node may be undefined or not smooth. By default it is the operand. */
const GUARD_BUILDERS = {
  asin: (operand) => multiplySums(subtractSums(ONE, operand), addSums(ONE, operand)),
  floor: (operand) => applyFunction('sin', multiplySums(PI, operand)),
};

/** Returns the signs of its guard for which `node` has a value, or null if `node` needs no guard. */
function listAllowedSigns({ kind, exponent, exponentValue }) {
  if (kind !== 'power')
    return { ln: [1], asin: [0, 1], abs: ALL_SIGNS, sign: ALL_SIGNS, floor: ALL_SIGNS }[kind] ?? null;
  if (exponentValue > 0 && exponent.d === 1n) return null;
  return ALL_SIGNS.filter((sign) => sign > 0 || (sign === 0 ? exponentValue > 0 : exponent.d % 2n === 1n));
}

/** Returns the outermost nodes of `tree` that can limit its domain. */
export function listRestrictingNodes(tree) {
  const isRestricting = tree.kind === 'cases' || listAllowedSigns(tree)?.length < ALL_SIGNS.length;
  return isRestricting ? [tree] : tree.operands.flatMap(listRestrictingNodes);
}

/** Returns the `pieces` of `tree` that cover `range`, in order, and the guards' `zeros` that separate them. */
export function splitIntoPieces(tree, range) {
  const zeros = [];

  function splitBySign(guard, interval) {
    const result = findZeros(guard, interval);
    if (result.omitsZeros) throwUnresolved('range has infinitely many breakpoints');
    zeros.push(...result.zeros);
    return splitInterval(
      interval,
      result.zeros.map(({ x }) => x),
    ).map((section) => ({
      ...section,
      sign: getSignOnInterval(guard, section),
    }));
  }

  function splitGuardedNode(node, { min, max }, operand) {
    const guard = GUARD_BUILDERS[node.kind]?.(operand) ?? operand;
    function getFormula(section, sign) {
      if (!listAllowedSigns(node).includes(sign)) return null;
      if (node.kind === 'floor') return convertFloor(node, listSamplePoints(section)[0]);
      return combineOperands(node, [sign === 0 && guard === operand ? ZERO : operand], sign);
    }
    return splitBySign(guard, { min, max }).map(({ sign, ...section }) => ({
      ...section,
      formula: getFormula(section, sign),
    }));
  }

  /** `signs` holds the sign on `interval` of each comparison's difference that has been split so far. */
  function splitCases(node, { min, max }, signs) {
    const comparison = node.branches
      .flatMap((branch) => branch.alternatives.flat())
      .find(({ difference }) => !signs.has(difference));
    if (!comparison) {
      const branch = selectBranch(node, (difference) => signs.get(difference));
      return branch ? splitNode(branch, { min, max }) : [{ min, max, formula: null }];
    }
    return splitNode(comparison.difference, { min, max })
      .flatMap((piece) => (piece.formula ? splitBySign(piece.formula, piece) : [piece]))
      .flatMap((section) =>
        splitCases(node, section, new Map([...signs, [comparison.difference, section.sign]])),
      );
  }

  /** `operandSums` holds the formula on the interval of each operand that has been split so far. */
  function splitNode(node, { min, max }, operandSums = []) {
    if (node.kind === 'cases') return splitCases(node, { min, max }, new Map());
    if (operandSums.length < node.operands.length) {
      return splitNode(node.operands[operandSums.length], { min, max }).flatMap((piece) =>
        piece.formula ? splitNode(node, piece, [...operandSums, piece.formula]) : [piece],
      );
    }
    if (listAllowedSigns(node)) return splitGuardedNode(node, { min, max }, operandSums[0]);
    return [{ min, max, formula: combineOperands(node, operandSums) }];
  }

  return { pieces: splitNode(tree, range), zeros };
}

export function listBreakpoints(pieces) {
  return pieces.slice(1).map((piece) => piece.min);
}
