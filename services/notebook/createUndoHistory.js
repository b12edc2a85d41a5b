import { createStore } from 'zustand/vanilla';

const MAX_UNDO_STEP_COUNT = 500;

/** Undo and redo over `applyChange(change)`, which returns the inverse change. An undo is a new edit. */
export function createUndoHistory(applyChange) {
  const undoStack = [];
  const redoStack = [];
  const state = createStore(() => ({ canUndo: false, canRedo: false }));

  function publishState() {
    state.setState({ canUndo: undoStack.length > 0, canRedo: redoStack.length > 0 });
  }

  function moveStep(sourceStack, targetStack) {
    if (sourceStack.length === 0) return;
    targetStack.push(applyChange(sourceStack.pop()));
    publishState();
  }

  /** Applies `change` as a new step. Returns a function that reverts it, even after later steps. */
  function commitChange(change) {
    const inverse = applyChange(change);
    if (inverse.upserts.length + inverse.deletions.length > 0) {
      undoStack.push(inverse);
      if (undoStack.length > MAX_UNDO_STEP_COUNT) undoStack.shift();
      redoStack.length = 0;
      publishState();
    }
    return function revertChange() {
      if (undoStack.at(-1) === inverse) moveStep(undoStack, redoStack);
      else if (undoStack.includes(inverse)) commitChange(inverse);
    };
  }

  return {
    state,
    commitChange,
    undo: () => moveStep(undoStack, redoStack),
    redo: () => moveStep(redoStack, undoStack),
  };
}
