import { COMPLETE, createList } from './coverage';
import { uniteIntervals } from './intervalSets';
import { listBreakpoints, listRestrictingNodes, splitIntoPieces } from './splitIntoPieces';
import { REAL_LINE } from '../floats';
import { evaluateTree } from '../parsing/evaluateTree';
import { createNode } from '../parsing/nodes';
import { runWithBudget, STEP_BUDGETS } from '../workBudget';

function listDefinedIntervals(tree, pieces) {
  return uniteIntervals(
    pieces.filter((piece) => piece.formula),
    listBreakpoints(pieces).filter((x) => !Number.isNaN(evaluateTree(tree, x))),
  );
}

export function findDomain({ tree, pieces, coverage }) {
  if (coverage === COMPLETE) return createList(listDefinedIntervals(tree, pieces), coverage);
  // x + |sin x| has infinitely many pieces, but none of its corners limits the domain.
  const restrictingTree = createNode('add', listRestrictingNodes(tree));
  const split = runWithBudget(STEP_BUDGETS.domain, () => splitIntoPieces(restrictingTree, REAL_LINE));
  return createList(listDefinedIntervals(tree, split?.pieces ?? pieces), split ? COMPLETE : coverage);
}
