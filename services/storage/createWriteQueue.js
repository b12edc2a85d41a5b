import { AppError } from '../../utils/AppError';

const RETRY_DELAY_MS = 3000;

/**
 * Runs async write tasks one at a time, in order. A task that fails stays at the head of the queue and
 * is retried until it succeeds. `onErrorChange` receives the failure, and null once a retry succeeds.
 */
export function createWriteQueue(onErrorChange) {
  const tasks = [];
  let activeRun = null;
  let retryTimer = null;
  let lastError = null;

  function setError(error) {
    if (error === lastError) return;
    lastError = error;
    onErrorChange(error);
  }

  async function runTasks() {
    try {
      while (tasks.length > 0) {
        await tasks[0]();
        tasks.shift();
        setError(null);
      }
    } catch (error) {
      setError(error);
      retryTimer = setTimeout(startRun, RETRY_DELAY_MS);
    }
    activeRun = null;
  }

  function startRun() {
    clearTimeout(retryTimer);
    if (tasks.length > 0) activeRun ??= runTasks();
    return activeRun;
  }

  return {
    enqueue(task) {
      tasks.push(task);
      if (!lastError) startRun();
    },

    /** Resolves when every queued task has succeeded. Retries at once, and rejects with `write-failed`. */
    async flush() {
      await startRun();
      if (lastError)
        throw new AppError('write-failed', `${tasks.length} writes pending: ${lastError.message}`);
    },
  };
}
