import { assertNotAborted } from '../../utils/assertNotAborted';

/** Returns what one run of indexing a notebook works with. Once `signal` is aborted, it writes nothing. */
export function createIndexJob({ files, notebookId, signal, yieldIfDue }) {
  const usedNames = new Set();
  let hasUnsavedEntries = false;
  let deferredError = null;

  return {
    notebookId,
    signal,

    /** Await it between small steps. It rejects with `cancelled` once `signal` is aborted. */
    async yieldIfDue() {
      await yieldIfDue();
      assertNotAborted(signal);
    },

    /** Resolves to the entry `name` if it has `fingerprint`, or else caches the result of `computeValue()`. */
    async loadCachedValue(name, fingerprint, computeValue) {
      usedNames.add(name);
      const entry = await files.readEntry(notebookId, name);
      if (entry?.fingerprint === fingerprint) return entry.value;
      assertNotAborted(signal);
      const value = await computeValue();
      assertNotAborted(signal);
      if (!(await files.writeEntry(notebookId, name, { fingerprint, value }))) hasUnsavedEntries = true;
      return value;
    },

    /** Keeps the entry `name` although this job has not loaded it. */
    retainEntry: (name) => usedNames.add(name),

    /** Lets the job continue after `error`, which `commitEntries` then throws. */
    deferError(error) {
      deferredError ??= error;
    },

    /** Removes the unused entries, and records `shardNames` as the notebook's up-to-date shards. */
    async commitEntries(shardNames) {
      assertNotAborted(signal);
      await files.retainEntries(notebookId, (name) => usedNames.has(name));
      assertNotAborted(signal);
      if (deferredError) throw deferredError;
      if (!hasUnsavedEntries) await files.writeManifest(notebookId, shardNames);
    },
  };
}
