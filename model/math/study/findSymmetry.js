import { COMPLETE, PARTIAL } from './coverage';
import { listBreakpoints } from './splitIntoPieces';
import { addSums, negateSum, subtractSums } from '../algebra/arithmetic';
import { substituteVariable } from '../algebra/elementaryFunctions';
import { VARIABLE } from '../algebra/sums';
import { intersectIntervals, isSameValue } from '../floats';
import { evaluateTree } from '../parsing/evaluateTree';
import { isZeroOnInterval } from '../solving/signs';
import { runWithBudget, STEP_BUDGETS } from '../workBudget';

const SIGNS_BY_PARITY = { even: 1, odd: -1 };

/** Whether f(x) = `sign`·f(−x) for every x in `piece` with −x in `otherPiece`. */
function matchesMirrorImage(piece, otherPiece, sign) {
  const overlap = intersectIntervals(piece, { min: Math.max(0, -otherPiece.max), max: -otherPiece.min });
  if (!overlap) return true;
  if (!piece.formula || !otherPiece.formula) return piece.formula === otherPiece.formula;
  const mirrorImage = substituteVariable(otherPiece.formula, negateSum(VARIABLE));
  return isZeroOnInterval((sign > 0 ? subtractSums : addSums)(piece.formula, mirrorImage), overlap);
}

/** Returns the list of the parities, 'even' and 'odd', that the function has. */
export function findSymmetry({ tree, pieces, coverage }) {
  const hasSymmetry = (sign) =>
    listBreakpoints(pieces).every((x) => isSameValue(evaluateTree(tree, x), sign * evaluateTree(tree, -x))) &&
    pieces.every((piece) => pieces.every((otherPiece) => matchesMirrorImage(piece, otherPiece, sign)));
  const parities = runWithBudget(STEP_BUDGETS.symmetry, () =>
    Object.keys(SIGNS_BY_PARITY).filter((parity) => hasSymmetry(SIGNS_BY_PARITY[parity])),
  );
  if (!parities) return { items: [], coverage: PARTIAL };
  // One counterexample settles it, wherever it lies.
  return { items: parities, coverage: parities.length === 0 ? COMPLETE : coverage };
}
