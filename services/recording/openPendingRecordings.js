import { EMPTY_TRANSCRIPT_FIELDS, isTranscriptPending } from '../../model/recording/transcript';
import { openPersistentState } from '../storage/openPersistentState';
import { getItemsKey } from '../storage/partitionKeys';

function pickTranscriptFields(recording) {
  return Object.fromEntries(Object.keys(EMPTY_TRANSCRIPT_FIELDS).map((name) => [name, recording[name]]));
}

/**
 * Tracks the recordings that wait for each transcription job, on this device or another. A copy of a pending
 * recording has the same `transcriptJobId`, so it gets the same result, in whichever notebook it is.
 */
export async function openPendingRecordings({ store, keyValueStore }) {
  const notebookIdsByJobId = await openPersistentState(keyValueStore, 'pendingRecordings');
  /** In memory, like the undo history and the item clipboard that can bring a pending recording back. */
  const resultsByJobId = new Map();
  const getNotebookIds = (jobId) => notebookIdsByJobId.getState()[jobId] ?? [];

  /** Resolves to `callback(recordings)` for the recordings that wait for `jobId`. */
  function withRecordings(jobId, callback) {
    return store.withPartitions(getNotebookIds(jobId).map(getItemsKey), (partitions) => {
      const records = partitions.flatMap((partition) => [...partition.records.values()]);
      return callback(
        records.filter((record) => record.transcriptJobId === jobId && isTranscriptPending(record)),
      );
    });
  }

  /** Sets the transcript `fields` on each recording that waits for `jobId`, and resolves when they are on disk. */
  async function saveResult(jobId, fields) {
    resultsByJobId.set(jobId, fields);
    await withRecordings(jobId, (recordings) =>
      store.applyChange({ upserts: recordings.map((recording) => ({ ...recording, ...fields })) }),
    );
    await store.flush();
    const { [jobId]: finishedIds, ...otherEntries } = notebookIdsByJobId.getState();
    notebookIdsByJobId.setState(otherEntries, true);
  }

  /** Returns the result, if any, that the arrival of `recording` lets this device pass on. */
  function trackRecording(recording) {
    const { transcriptJobId: jobId, notebookId } = recording;
    const notebookIds = getNotebookIds(jobId);
    if (!isTranscriptPending(recording)) {
      const isRemoteResult = notebookIds.length > 0 && !resultsByJobId.has(jobId);
      return isRemoteResult ? pickTranscriptFields(recording) : undefined;
    }
    if (!notebookIds.includes(notebookId))
      notebookIdsByJobId.setState({ [jobId]: [...notebookIds, notebookId] });
    return resultsByJobId.get(jobId);
  }

  store.subscribe(({ updates }) => {
    for (const { current } of updates) {
      const jobId = current?.transcriptJobId;
      const result = jobId && trackRecording(current);
      if (result) saveResult(jobId, result).catch((error) => console.warn(`cannot save job ${jobId}`, error));
    }
  });

  return { saveResult, listRecordings: (jobId) => withRecordings(jobId, (recordings) => recordings) };
}
