import { joinWrappedLines } from '../../model/scan/joinWrappedLines';
import { openPersistentState } from '../storage/openPersistentState';
import { getItemsKey } from '../storage/partitionKeys';

const MAX_CLAIM_COUNT = 2000;

/**
 * Recognizes the text of pending scans, one at a time, and resumes after a restart.
 *
 * A job belongs to an image, not to a record: this device recognizes only the images that it has claimed,
 * and a result goes to every unfinished scan of that image, including one that a redo, a paste or a sync
 * brings later. Results bypass the session, so they are not undo steps.
 */
export async function openRecognitionQueue({
  store,
  adapters: { fileStore, keyValueStore, textRecognizer },
}) {
  const state = await openPersistentState(keyValueStore, 'recognitionQueue', {
    defaults: { claimedImageUris: [], queuedNotebookIds: [] },
  });
  /** In memory, like the undo history and the item clipboard that can bring an unfinished scan back. */
  const textsByImageUri = new Map();
  let isRunning = false;

  function needsResult(record) {
    if (record?.type !== 'scan' || record.status === 'done') return false;
    if (textsByImageUri.has(record.imageUri)) return true;
    return record.status === 'pending' && state.getState().claimedImageUris.includes(record.imageUri);
  }

  /** Returns the fields that finish a scan of `imageUri`. */
  async function recognizeImage(imageUri) {
    try {
      if (!textsByImageUri.has(imageUri)) {
        const { text } = await textRecognizer.recognizeText(await fileStore.getUri(imageUri));
        textsByImageUri.set(imageUri, joinWrappedLines(text));
      }
      return { status: 'done', recognizedText: textsByImageUri.get(imageUri) };
    } catch (error) {
      console.warn(`text recognition of ${imageUri} failed`, error);
      return { status: 'failed' };
    }
  }

  async function processNotebook(notebookId, partition) {
    const listScans = () => [...partition.records.values()].filter(needsResult);
    while (listScans().length > 0) {
      const [{ imageUri }] = listScans();
      const result = await recognizeImage(imageUri);
      // Listed again, because the scans may have been moved, copied, corrected or deleted in the meantime.
      const scans = listScans().filter((scan) => scan.imageUri === imageUri);
      store.applyChange({ upserts: scans.map((scan) => ({ ...scan, ...result })) });
      // The notebook leaves the queue only when its last result is on disk.
      if (listScans().length === 0) await store.flush();
    }
    state.setState(({ queuedNotebookIds }) => ({
      queuedNotebookIds: queuedNotebookIds.filter((id) => id !== notebookId),
    }));
  }

  /** A notebook that cannot be read or saved stays queued for the next run. */
  async function runQueue() {
    if (isRunning) return;
    isRunning = true;
    const skippedIds = new Set();
    const findNextId = () => state.getState().queuedNotebookIds.find((id) => !skippedIds.has(id));
    for (let notebookId = findNextId(); notebookId; notebookId = findNextId()) {
      try {
        await store.withPartitions([getItemsKey(notebookId)], ([partition]) =>
          processNotebook(notebookId, partition),
        );
      } catch (error) {
        console.warn(`cannot finish the scans of notebook ${notebookId}`, error);
        skippedIds.add(notebookId);
      }
    }
    isRunning = false;
  }

  function enqueueNotebook(notebookId) {
    const { queuedNotebookIds } = state.getState();
    if (!queuedNotebookIds.includes(notebookId))
      state.setState({ queuedNotebookIds: [...queuedNotebookIds, notebookId] });
    runQueue();
  }

  /** Makes this device responsible for `scans`. Recognition starts when they are stored as pending. */
  function claimScans(scans) {
    const imageUris = new Set([...state.getState().claimedImageUris, ...scans.map((scan) => scan.imageUri)]);
    state.setState({ claimedImageUris: [...imageUris].slice(-MAX_CLAIM_COUNT) });
  }

  store.subscribe(({ origin, updates }) => {
    for (const { previous, current } of updates) {
      if (current?.type !== 'scan') continue;
      // Another device's result also finishes the copies that were made here while it was pending.
      const isRemoteResult =
        origin === 'remote' && previous?.status === 'pending' && current.status === 'done';
      if (isRemoteResult) textsByImageUri.set(current.imageUri, current.recognizedText);
      if (isRemoteResult || needsResult(current)) enqueueNotebook(current.notebookId);
    }
  });
  runQueue();

  return {
    /** Zustand store of `{claimedImageUris, queuedNotebookIds}`. */
    state,
    claimScans,

    /** Recognizes a failed scan again, or takes over another device's. Its notebook must be open. */
    retryScan(scan) {
      claimScans([scan]);
      if (scan.status === 'failed') store.applyChange({ upserts: [{ ...scan, status: 'pending' }] });
      enqueueNotebook(scan.notebookId);
    },
  };
}
