import { createStore } from 'zustand/vanilla';

import { revertUpdates } from './revertUpdates';

const MAX_UNDO_STEP_COUNT = 500;

/** Returns one step with the effect of `earlierStep` followed by `laterStep`. */
function mergeSteps(earlierStep, laterStep) {
  const updatesById = new Map();
  for (const update of [...earlierStep, ...laterStep]) {
    const { id } = update.current ?? update.previous;
    updatesById.set(id, { previous: (updatesById.get(id) ?? update).previous, current: update.current });
  }
  return [...updatesById.values()].filter(({ previous, current }) => previous || current);
}

/**
 * Undo and redo over `applyChange(change)`, which returns the inverse change. A step is the list of
 * `{previous, current}` pairs of one change. An undo is a new edit.
 */
export function createUndoHistory({ applyChange, getRecord }) {
  const undoStack = [];
  const redoStack = [];
  const mergeKeysByStep = new WeakMap();
  const state = createStore(() => ({ canUndo: false, canRedo: false }));

  function publishState() {
    state.setState({ canUndo: undoStack.length > 0, canRedo: redoStack.length > 0 });
  }

  function applyStep(change) {
    const inverse = applyChange(change);
    return [
      ...inverse.upserts.map((previous) => ({ previous, current: getRecord(previous.id) })),
      ...inverse.deletions.map((current) => ({ current })),
    ];
  }

  /** Reverts the top step of `sourceStack`, and returns the step that did so. */
  function moveStep(sourceStack, targetStack) {
    if (sourceStack.length === 0) return [];
    const step = applyStep(revertUpdates(sourceStack.pop(), getRecord));
    targetStack.push(step);
    publishState();
    return step;
  }

  /**
   * Applies `change` as a new step, or as part of the last step if that has the same `mergeKey`.
   * Returns a function that reverts it, even after later steps.
   */
  function commitChange(change, mergeKey) {
    const updates = applyStep(change);
    const isMerged = mergeKey !== undefined && mergeKeysByStep.get(undoStack.at(-1)) === mergeKey;
    const step = isMerged ? mergeSteps(undoStack.pop(), updates) : updates;
    mergeKeysByStep.set(step, mergeKey);
    if (step.length > 0) {
      undoStack.push(step);
      if (undoStack.length > MAX_UNDO_STEP_COUNT) undoStack.shift();
      redoStack.length = 0;
    }
    publishState();
    return function revertChange() {
      if (undoStack.at(-1) === step) moveStep(undoStack, redoStack);
      else if (undoStack.includes(step)) commitChange(revertUpdates(step, getRecord));
    };
  }

  return {
    state,
    commitChange,
    undo: () => moveStep(undoStack, redoStack),
    redo: () => moveStep(redoStack, undoStack),
    listRecords: () => [...undoStack, ...redoStack].flat().flatMap(({ previous }) => previous ?? []),
  };
}
