import { createStore } from 'zustand/vanilla';

import { revertUpdates } from './revertUpdates';

const MAX_UNDO_STEP_COUNT = 500;

/**
 * Undo and redo over `applyChange(change)`, which returns the inverse change. A step is the list of
 * `{previous, current}` pairs of one change. An undo is a new edit.
 */
export function createUndoHistory({ applyChange, getRecord }) {
  const undoStack = [];
  const redoStack = [];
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

  function moveStep(sourceStack, targetStack) {
    if (sourceStack.length === 0) return;
    targetStack.push(applyStep(revertUpdates(sourceStack.pop(), getRecord)));
    publishState();
  }

  /** Applies `change` as a new step. Returns a function that reverts it, even after later steps. */
  function commitChange(change) {
    const step = applyStep(change);
    if (step.length > 0) {
      undoStack.push(step);
      if (undoStack.length > MAX_UNDO_STEP_COUNT) undoStack.shift();
      redoStack.length = 0;
      publishState();
    }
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
