import { openAudioChunks } from './openAudioChunks';
import { transcribeChunk } from './transcribeChunk';
import { getTranscriptFields } from '../../model/recording/transcript';

export const RETRY_DELAY_MS = 10_000;
export const CANCELED_OUTCOME = { transcriptStatus: 'none' };
const MAX_RETRY_COUNT = 2;
const TRANSIENT_CODES = ['request-timeout', 'provider-busy', 'provider-error'];

/**
 * Runs the jobs in `state`, one on the device and one in the cloud at a time, and saves each chunk's result in its
 * job. The records change once, when the job ends: a revision per chunk would repeat the whole transcript each time.
 */
export function createJobRunner({ state, pendingRecordings, library, cloud, fileStore, transcriber }) {
  /** The running jobs: `{isCloud, controller}` by id. */
  const runsById = new Map();
  let retryTimer = null;
  const getJob = (id) => state.getState().jobs.find((job) => job.id === id);

  function updateJob(id, fields) {
    state.setState(({ jobs }) => ({
      jobs: jobs.map((job) => (job.id === id ? { ...job, ...fields } : job)),
    }));
  }

  function scheduleRetry() {
    retryTimer ??= setTimeout(resumeJobs, RETRY_DELAY_MS);
  }

  /** A job with an `outcome` sends nothing more, also after a restart. It stays until its records are on disk. */
  async function endJob(id, outcome) {
    const { segments, transcribedChunkCount } = getJob(id);
    updateJob(id, { outcome });
    runsById.get(id)?.controller.abort();
    try {
      await pendingRecordings.saveResult(id, {
        ...getTranscriptFields(segments),
        transcribedChunkCount,
        ...outcome,
      });
      state.setState(({ jobs }) => ({ jobs: jobs.filter((job) => job.id !== id) }));
    } catch (error) {
      console.warn(`cannot save the transcript of job ${id}`, error);
      scheduleRetry();
    }
  }

  async function isAwaited(id) {
    const recordings = await pendingRecordings.listRecordings(id);
    return recordings.some(({ notebookId }) => library.getRecord(notebookId)?.deletedAt === null);
  }

  /** Resolves to the job's outcome. */
  async function transcribeChunks({ id, audioUri }, signal) {
    const chunks = await openAudioChunks(fileStore, audioUri);
    updateJob(id, { chunkCount: chunks.chunkCount });
    while (!signal.aborted) {
      const job = getJob(id);
      if (job.transcribedChunkCount >= chunks.chunkCount) return { transcriptStatus: 'done' };
      if (!(await isAwaited(id))) break;
      const segments = await transcribeChunk({ cloud, transcriber }, { job, chunks, signal });
      updateJob(id, {
        segments: [...job.segments, ...segments],
        transcribedChunkCount: job.transcribedChunkCount + 1,
        retryCount: 0,
        isOffline: false,
      });
    }
    return CANCELED_OUTCOME;
  }

  async function handleError({ id, retryCount }, error) {
    const isOffline = error.code === 'no-connection';
    if (isOffline || (TRANSIENT_CODES.includes(error.code) && retryCount < MAX_RETRY_COUNT)) {
      updateJob(id, { isWaiting: true, isOffline, retryCount: isOffline ? retryCount : retryCount + 1 });
      scheduleRetry();
    } else {
      if (error.code !== 'allowance-exhausted') console.warn(`transcription job ${id} failed`, error);
      await endJob(id, { transcriptStatus: 'failed', transcriptErrorCode: String(error.code ?? 'unknown') });
    }
  }

  async function runJob(job) {
    const controller = new AbortController();
    runsById.set(job.id, { isCloud: job.isCloud, controller });
    try {
      const outcome = await transcribeChunks(job, controller.signal);
      if (!controller.signal.aborted) await endJob(job.id, outcome);
    } catch (error) {
      if (!controller.signal.aborted) await handleError(getJob(job.id), error);
    }
    runsById.delete(job.id);
    runNextJobs();
  }

  function runNextJobs() {
    for (const job of state.getState().jobs) {
      const isEngineBusy = [...runsById.values()].some((run) => run.isCloud === job.isCloud);
      if (!isEngineBusy && !job.isWaiting && !job.outcome) runJob(job);
    }
  }

  function resumeJobs() {
    clearTimeout(retryTimer);
    retryTimer = null;
    for (const { id, outcome } of state.getState().jobs) {
      if (outcome) endJob(id, outcome);
      else updateJob(id, { isWaiting: false });
    }
    runNextJobs();
  }

  return { getJob, endJob, resumeJobs };
}
