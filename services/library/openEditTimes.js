import { openPersistentState } from '../storage/openPersistentState';

/**
 * Returns a zustand store from notebook id to the time its contents last changed. It is a device-local
 * cache, so that drawing never edits the notebook record and never conflicts on it.
 */
export async function openEditTimes({ store, keyValueStore }) {
  const editTimes = await openPersistentState(keyValueStore, 'editTimes', { saveDelayMs: 500 });
  store.subscribe(({ revisions }) => {
    const laterTimes = {};
    for (const { notebookId, updatedAt } of revisions) {
      const knownTime = laterTimes[notebookId] ?? editTimes.getState()[notebookId] ?? 0;
      if (notebookId && updatedAt > knownTime) laterTimes[notebookId] = updatedAt;
    }
    if (Object.keys(laterTimes).length > 0) editTimes.setState(laterTimes);
  });
  return editTimes;
}

/** Returns when `notebook` was last edited, given the state of the edit-times store. */
export function getEditTime(editTimes, notebook) {
  return editTimes[notebook.id] ?? notebook.updatedAt;
}
