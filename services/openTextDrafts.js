import { createStore } from 'zustand/vanilla';

import { isNotebookPurged } from './library/isNotebookPurged';
import { openPersistentState } from './storage/openPersistentState';

/**
 * Identifies the text field of a sheet. It is JSON, and holds what reopening that sheet needs.
 *
 * @typedef {object} DraftTarget
 * @property {string} kind
 * @property {string} notebookId
 * @property {object} [baseRecord] The record that the field was filled from.
 * @property {string | number} [key] Distinguishes fields that are otherwise equal.
 * @property {string} [savedText] The field's text when it has nothing unsaved.
 * @property {string} [text] The text to start with, if that is not `savedText`.
 *
 * @typedef {DraftTarget & {initialText: string, saveText: (text: string) => void, close: () => void}} TextDraft
 */

function getDraftId({ kind, notebookId, baseRecord, key }) {
  return [kind, baseRecord?.id ?? notebookId, key].join('/');
}

/** Keeps the text of open sheets on the device until it is saved or discarded, so that a kill loses none. */
export async function openTextDrafts({ store, keyValueStore }) {
  const savedState = await openPersistentState(keyValueStore, 'textDrafts');
  const state = createStore(() => savedState.getState());

  function setDraft(id, draft) {
    if (state.getState()[id]?.text === draft?.text) return;
    [state, savedState].forEach((drafts) => drafts.setState({ [id]: draft }));
  }

  function closeDraft(id) {
    if (!state.getState()[id]) return;
    state.setState({ [id]: undefined });
    // The saved draft stays until the record that holds its text is on disk. The sheet may have reopened by then.
    store.enqueueWrite(() => savedState.setState({ [id]: state.getState()[id] }));
  }

  function closePurgedDrafts() {
    for (const [id, draft] of Object.entries(state.getState())) {
      if (draft && isNotebookPurged(store, draft.notebookId)) closeDraft(id);
    }
  }

  closePurgedDrafts();
  store.subscribe(
    ({ revisions }) => revisions.some(({ type }) => type === 'notebook') && closePurgedDrafts(),
  );

  return {
    /** Zustand store of each unsaved `DraftTarget` with its `text`, by id. A closed one is undefined. */
    state,

    /**
     * Returns the `TextDraft` of `target`. If one was left unsaved, it has that one's text and `baseRecord`.
     * Call `saveText` on every change, and `close` after the text has been committed or discarded.
     */
    openDraft(target) {
      const id = getDraftId(target);
      const draft = state.getState()[id] ?? { savedText: '', ...target };
      return {
        ...draft,
        initialText: draft.text ?? draft.savedText,
        saveText: (text) => setDraft(id, text === draft.savedText ? undefined : { ...draft, text }),
        close: () => closeDraft(id),
      };
    },
  };
}
