// Symbolic work can grow without bound, so it is metered. The unit is a step rather than a millisecond,
// which gives the same result on every device.
import { AppError } from '../../utils/AppError';

const UNRESOLVED_CODE = 'math-unresolved';

/** The steps that each stage of a study may take. */
export const STEP_BUDGETS = {
  period: 5_000,
  pieces: 60_000,
  domain: 15_000,
  signChart: 65_000,
  sampling: 20_000,
  limits: 50_000,
  asymptotes: 25_000,
  symmetry: 20_000,
  exactForms: 45_000,
};

let budget = null;

/** Abandons the present computation because its result could not be established. */
export function throwUnresolved(message) {
  throw new AppError(UNRESOLVED_CODE, message);
}

/** Returns `task()`, or null if it was abandoned by `throwUnresolved`. */
export function tryResolve(task) {
  try {
    return task();
  } catch (error) {
    if (error.code === UNRESOLVED_CODE) return null;
    throw error;
  }
}

/** Returns `task()`, or null if it is unresolved or needs more than `stepCount` steps. */
export function runWithBudget(stepCount, task) {
  const outerBudget = budget;
  budget = { remainingSteps: stepCount, caches: new Map() };
  try {
    return tryResolve(task);
  } finally {
    budget = outerBudget;
  }
}

/** Must be called inside `runWithBudget`. */
export function spendSteps(stepCount) {
  budget.remainingSteps -= stepCount;
  if (budget.remainingSteps < 0) throwUnresolved('the step budget is exhausted');
}

/** Abandons a computation before it starts if it would need more steps than remain. */
export function assertStepsRemain(stepCount) {
  if (stepCount > budget.remainingSteps) throwUnresolved(`stepCount (${stepCount}) exceeds the budget`);
}

/** Caches `compute(sum)` by `sum.key` until the present budget ends. */
export function memoizeBySum(compute) {
  return (sum) => {
    if (!budget.caches.has(compute)) budget.caches.set(compute, new Map());
    const cache = budget.caches.get(compute);
    if (!cache.has(sum.key)) cache.set(sum.key, compute(sum));
    return cache.get(sum.key);
  };
}
