import { CANCELED_OUTCOME, createJobRunner } from './createJobRunner';
import { openPendingRecordings } from './openPendingRecordings';
import { createId } from '../../utils/createId';
import { openPersistentState } from '../storage/openPersistentState';
import { getItemsKey } from '../storage/partitionKeys';

function getPendingFields({ id, isCloud }) {
  return {
    transcriptStatus: isCloud ? 'cloudPending' : 'onDevice',
    transcriptJobId: id,
    transcriptErrorCode: null,
  };
}

/**
 * Transcribes recordings a minute at a time, and resumes after a restart or a lost connection. Jobs belong to this
 * device and are never synced: a record's status alone starts nothing and charges nothing.
 */
export async function openTranscriptionQueue(adapters, { store, library, account, cloud }) {
  const { fileStore, keyValueStore, network, transcriber } = adapters;
  const state = await openPersistentState(keyValueStore, 'transcriptionQueue', { defaults: { jobs: [] } });
  const pendingRecordings = await openPendingRecordings({ store, keyValueStore });
  const runner = createJobRunner({ state, pendingRecordings, library, cloud, fileStore, transcriber });

  /** Calls `callback` with the present revision of `recording`, if it still exists. */
  function withLatestRevision({ id, notebookId }, callback) {
    return store.withPartitions([getItemsKey(notebookId)], ([{ records }]) => {
      if (records.has(id)) callback(records.get(id));
    });
  }

  function startJob(requestedRecording, isCloud) {
    return withLatestRevision(requestedRecording, (recording) => {
      const { audioUri, language, segments, transcribedChunkCount, transcriptJobId } = recording;
      const isStale = ['language', 'transcriptJobId', 'transcriptStatus'].some(
        (field) => recording[field] !== requestedRecording[field],
      );
      if (isStale) return;
      const job = {
        id: createId(),
        isCloud,
        deviceId: store.deviceId,
        userId: account.session.getState().userId,
        recordingId: recording.id,
        previousJobId: transcriptJobId,
        audioUri,
        language,
        segments,
        transcribedChunkCount,
        retryCount: 0,
      };
      state.setState(({ jobs }) => ({ jobs: [...jobs, job] }));
      store.applyChange({ upserts: [{ ...recording, ...getPendingFields(job) }] });
      runner.resumeJobs();
    });
  }

  async function cancelJob(id) {
    const job = runner.getJob(id);
    if (job && !job.outcome) await runner.endJob(id, CANCELED_OUTCOME);
  }

  /** Consent was given for one account on one installation. The system's backup can restore a job to another. */
  function cancelForeignJobs() {
    for (const { id, isCloud, userId, deviceId } of state.getState().jobs) {
      const isForeign = userId !== account.session.getState().userId || deviceId !== store.deviceId;
      if (isCloud && isForeign) cancelJob(id);
    }
  }

  /** Another device's concurrent edit, such as a move, wins over a change of status alone. */
  function restorePendingStatus(recording) {
    const job = state
      .getState()
      .jobs.find(({ recordingId, outcome }) => !outcome && recordingId === recording.id);
    const predatesJob =
      job?.previousJobId === recording.transcriptJobId && job.language === recording.language;
    if (predatesJob) store.applyChange({ upserts: [{ ...recording, ...getPendingFields(job) }] });
  }

  store.subscribe(({ origin, updates }) => {
    if (origin !== 'remote' || state.getState().jobs.length === 0) return;
    for (const { current } of updates) {
      if (current?.type === 'recording') withLatestRevision(current, restorePendingStatus);
    }
  });
  account.session.subscribe(cancelForeignJobs);
  network.subscribe((isOnline) => isOnline && runner.resumeJobs());
  cancelForeignJobs();
  runner.resumeJobs();

  return {
    /** Zustand store of `{jobs}`. Screens read a job's `segments`, `transcribedChunkCount`, `chunkCount` and `isOffline`. */
    state,
    /** Stops a job of this device. Its recordings keep the transcript so far. */
    cancelJob,
    /** Queues the rest of `recording` for the cloud. The caller must have the user's consent. */
    startCloudJob: (recording) => startJob(recording, true),

    /** Queues the rest of `recording` on this device. Resolves to false if its language is not supported. */
    async startOnDeviceJob(recording) {
      const isSupported = await transcriber.supportsLanguage(recording.language);
      if (isSupported) await startJob(recording, false);
      return isSupported;
    },
  };
}
