import { createStore } from 'zustand/vanilla';

import { ProgressDialog } from './ProgressDialog';

export const PROGRESS_DELAY_MS = 500;

/**
 * Runs `task({onProgress(fraction), signal})` and returns its result. If it outlasts `PROGRESS_DELAY_MS`, a
 * dialog shows its progress and lets the user abort `signal`. A caller that also aborts it passes `controller`.
 */
export async function runWithProgress(overlays, title, task, controller = new AbortController()) {
  const state = createStore(() => ({ fraction: 0, isStopping: false, isVisible: true }));

  function stopTask() {
    controller.abort();
    state.setState({ isStopping: true });
  }

  const timer = setTimeout(
    () => overlays.showOverlay(ProgressDialog, { title, cancelLabel: 'Stop', state, onCancel: stopTask }),
    PROGRESS_DELAY_MS,
  );
  try {
    return await task({
      onProgress: (fraction) => state.setState({ fraction }),
      signal: controller.signal,
    });
  } finally {
    clearTimeout(timer);
    state.setState({ isVisible: false });
  }
}
