import { createSerialQueue } from '../../utils/createSerialQueue';

export const EDIT_DELAY_MS = 4000;
export const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Decides when to call `runSync`, which resolves to whether it succeeded. Runs never overlap. */
export function createSyncScheduler({ runSync, isEnabled }) {
  const enqueueTask = createSerialQueue();
  let queuedRun = null;
  let failureCount = 0;
  let pollTimer;
  let editTimer;

  function getPollDelay() {
    if (failureCount === 0) return POLL_INTERVAL_MS;
    return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  }

  async function startRun() {
    queuedRun = null;
    clearTimeout(pollTimer);
    clearTimeout(editTimer);
    if (!isEnabled()) return;
    failureCount = (await runSync()) ? 0 : failureCount + 1;
    pollTimer = setTimeout(requestRun, getPollDelay());
  }

  /** Resolves after a run that started no earlier than this call. Requests during a run share the next one. */
  function requestRun() {
    queuedRun ??= enqueueTask(startRun);
    return queuedRun;
  }

  return {
    requestRun,

    /** Requests a run once editing pauses. While runs fail, the backoff decides instead. */
    reportEdit() {
      clearTimeout(editTimer);
      if (failureCount === 0) editTimer = setTimeout(requestRun, EDIT_DELAY_MS);
    },
  };
}
