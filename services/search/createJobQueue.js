/**
 * Runs `runJob(id, signal)` for one id at a time, the most recently added first. An aborted job stays
 * queued and runs again. `onChange` is called when `pendingIds` or `failedIds` may have changed.
 */
export function createJobQueue({ runJob, delayMs, onChange }) {
  const pendingIds = new Set();
  const failedIds = new Set();
  let activeJob = null;
  let startTimer = null;
  let isPaused = false;

  async function runNextJob() {
    const id = [...pendingIds].at(-1);
    const controller = new AbortController();
    activeJob = { id, controller };
    try {
      await runJob(id, controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) {
        console.warn(`job ${id} failed`, error);
        failedIds.add(id);
      }
    }
    if (!controller.signal.aborted) pendingIds.delete(id);
    activeJob = null;
    onChange?.();
  }

  async function runJobs() {
    clearTimeout(startTimer);
    startTimer = null;
    while (pendingIds.size > 0 && !activeJob && !isPaused && startTimer === null) await runNextJob();
  }

  function scheduleJobs() {
    if (!isPaused && pendingIds.size > 0) startTimer ??= setTimeout(runJobs, delayMs);
  }

  function cancelJob(id) {
    if (activeJob?.id === id) activeJob.controller.abort();
    pendingIds.delete(id);
    failedIds.delete(id);
  }

  return {
    pendingIds,
    failedIds,
    /** Starts the queued jobs without waiting for `delayMs`. */
    runJobs,

    /** Queues each of `ids` to run after `delayMs`. A job that is running for one of them starts again. */
    addJobs(ids) {
      for (const id of ids) {
        cancelJob(id);
        pendingIds.add(id);
      }
      scheduleJobs();
      onChange?.();
    },

    removeJob(id) {
      cancelJob(id);
      onChange?.();
    },

    setIsPaused(value) {
      isPaused = value;
      if (isPaused) activeJob?.controller.abort();
      else scheduleJobs();
    },
  };
}
