import { LIBRARY_SCOPE } from './scopes';

const LEDGER_DIRECTORY = 'sync/ledger';
const TEMPORARY_PATH = 'sync/ledger.tmp';
const RESERVED_SEQUENCE_COUNT = 1000;

/**
 * @typedef {object} ScopeEntry
 * @property {string[]} batchNames The batches that this device wrote or merged.
 * @property {boolean} needsFullBatch The drive may lack something that this device has.
 * @property {boolean} [isErased] This device's one batch was written after the notebook's purge.
 * @property {number} fullByteCount The size of this device's last full batch.
 * @property {Object<string, number | null>} media By file name, when its last record was deleted, or null.
 */

async function readLedger(fileStore, fileNumber) {
  if (fileNumber === 0) return null;
  try {
    return JSON.parse(await fileStore.readText(`${LEDGER_DIRECTORY}/${fileNumber}`));
  } catch (error) {
    console.warn('cannot read the sync ledger; everything will be exchanged again', error);
    return null;
  }
}

/** Opens what this device knows about the drive. Losing it costs one full exchange, and no data. */
export async function openLedger({ store, fileStore }) {
  let fileNumbers = (await fileStore.list(LEDGER_DIRECTORY)).map(Number);
  let state = await readLedger(fileStore, Math.max(0, ...fileNumbers));
  let savedText = JSON.stringify(state);
  let lastSequence = state?.sequenceLimit ?? 0;
  let savedSequenceLimit = lastSequence;

  /** @returns {ScopeEntry} Mutable; `saveState` persists the changes. */
  function getEntry(scope) {
    state.entries[scope] ??= { batchNames: [], needsFullBatch: false, fullByteCount: 0, media: {} };
    return state.entries[scope];
  }

  async function saveState() {
    const text = JSON.stringify(state);
    if (text === savedText) return;
    // A batch counts as merged only once its revisions are on disk.
    await store.flush();
    const replacedNumbers = fileNumbers;
    const fileNumber = Math.max(0, ...fileNumbers) + 1;
    await fileStore.write(TEMPORARY_PATH, text);
    await fileStore.rename(TEMPORARY_PATH, `${LEDGER_DIRECTORY}/${fileNumber}`);
    fileNumbers = [fileNumber];
    savedText = text;
    savedSequenceLimit = state.sequenceLimit;
    for (const number of replacedNumbers) await fileStore.remove(`${LEDGER_DIRECTORY}/${number}`);
  }

  return {
    getEntry,
    saveState,
    /** Returns whether this device has ever synced. The getters need that. */
    isInitialized: () => state !== null,
    listScopes: () => Object.keys(state?.entries ?? {}),
    /** By drive file name, when its checksum first failed. Mutable. */
    getIncompleteTimes: () => state.incompleteTimes,
    /** By notebook id, when this device learned that another had trashed it. Mutable. */
    getTrashArrivalTimes: () => state.trashArrivalTimes,
    /** The damaged local files whose records were requested from the drive again. Mutable. */
    getRepairedPaths: () => state.repairedPaths,

    /** Starts a ledger in which everything on the device is still to be sent. */
    async initialize() {
      const scopes = new Set(await store.listNotebookIds());
      // This also covers a notebook that was created during that call.
      for (const { id, type } of store.libraryPartition.listRevisions()) {
        scopes.add(LIBRARY_SCOPE);
        if (type === 'notebook') scopes.add(id);
      }
      state = {
        sequenceLimit: 0,
        entries: {},
        incompleteTimes: {},
        trashArrivalTimes: {},
        repairedPaths: [],
      };
      for (const scope of scopes) getEntry(scope).needsFullBatch = true;
    },

    /** Returns a number above `minimum` and above every one returned before, even before a crash. */
    async allocateSequence(minimum) {
      lastSequence = Math.max(lastSequence, minimum) + 1;
      if (lastSequence > savedSequenceLimit) {
        state.sequenceLimit = lastSequence + RESERVED_SEQUENCE_COUNT;
        await saveState();
      }
      return lastSequence;
    },
  };
}
