import { openNotebookSession } from './openNotebookSession';
import { createEmitter } from '../../utils/createEmitter';

/** Shares one session, and so one undo history, among the screens that show the same notebook. */
export function createSessionPool(store) {
  const entries = new Map();
  const emitter = createEmitter();

  function removeEntry(notebookId) {
    entries.delete(notebookId);
    emitter.emit([...entries.keys()]);
  }

  return {
    /** Calls the listener with the ids of the open notebooks whenever one opens or closes. */
    subscribe: emitter.subscribe,

    /** Returns every record that an undo or redo in an open session could bring back. */
    async listHistoryRecords() {
      const results = await Promise.allSettled([...entries.values()].map((entry) => entry.opening));
      return results.flatMap((result) => result.value?.listHistoryRecords() ?? []);
    },

    /** Returns `{opening, release}`: a promise of the session, and the function that gives it up. */
    acquireSession(notebookId) {
      if (!entries.has(notebookId)) {
        const opening = openNotebookSession(store, notebookId);
        entries.set(notebookId, { referenceCount: 0, opening });
        emitter.emit([...entries.keys()]);
        // A retry must not receive the same rejection.
        opening.catch(() => removeEntry(notebookId));
      }
      const entry = entries.get(notebookId);
      entry.referenceCount += 1;
      return {
        opening: entry.opening,
        async release() {
          const [result] = await Promise.allSettled([entry.opening]);
          entry.referenceCount -= 1;
          if (entry.referenceCount > 0 || result.status === 'rejected') return;
          result.value.close();
          removeEntry(notebookId);
        },
      };
    },
  };
}
