import { isInDomain } from './createPointFactory';
import { differentiateSum } from '../algebra/differentiateSum';
import { isSameValue } from '../floats';
import { findLimit } from '../limits/findLimit';
import { runWithBudget, STEP_BUDGETS, tryResolve } from '../workBudget';

const MIN_CERTAIN_GAP = 1e-9;

/** Whether `limit` and `value` differ by so little that rounding could be the cause. */
function isDoubtfulGap(limit, value) {
  return !isSameValue(limit, value) && Math.abs(limit - value) < MIN_CERTAIN_GAP;
}

function inspectBreakpoint(point, adjacentPieces) {
  /** Returns the limits of `getSum(formula)` from each side: undefined outside the domain, null if unknown. */
  const findSideLimits = (getSum) =>
    adjacentPieces.map(({ formula }, index) => {
      const approach = { position: point.position, side: index === 0 ? -1 : 1 };
      return formula ? tryResolve(() => findLimit(getSum(formula), approach)) : undefined;
    });

  const limits = findSideLimits((formula) => formula).map((limit) =>
    limit && isDoubtfulGap(limit.value, point.value.value) ? null : limit,
  );
  const isContinuous =
    isInDomain(point) && limits.every((limit) => limit && isSameValue(limit.value, point.value.value));
  const slopes = isContinuous ? findSideLimits(differentiateSum) : [];
  const hasTangent = isContinuous && slopes.every(Boolean) && isSameValue(slopes[0].value, slopes[1].value);
  return {
    ...point,
    limits,
    isContinuous,
    slope: hasTangent ? slopes[0].value : null,
    isSettled: ![...limits, ...slopes].includes(null),
  };
}

/**
 * Returns the point at each breakpoint with its one-sided `limits`, `isContinuous`, the `slope` of its
 * tangent (null without one), and `isSettled`, which is false if one of those could not be established.
 */
export function inspectBreakpoints(pieces, getPoint) {
  return runWithBudget(STEP_BUDGETS.limits, () =>
    pieces.slice(1).map((piece, index) => inspectBreakpoint(getPoint(piece.min), [pieces[index], piece])),
  );
}
