import { createStore } from 'zustand/vanilla';

import { ProgressDialog } from './ProgressDialog';

export const PROGRESS_DELAY_MS = 500;

/**
 * Runs `task({onProgress(fraction), isCanceled()})` and returns its result. If it outlasts
 * `PROGRESS_DELAY_MS`, a dialog shows its progress and lets the user cancel it.
 */
export async function runWithProgress(overlays, title, task) {
  const state = createStore(() => ({ fraction: 0, isCanceled: false, isVisible: true }));
  const onCancel = () => state.setState({ isCanceled: true });
  const timer = setTimeout(
    () => overlays.showOverlay(ProgressDialog, { title, cancelLabel: 'Stop', state, onCancel }),
    PROGRESS_DELAY_MS,
  );
  try {
    return await task({
      onProgress: (fraction) => state.setState({ fraction }),
      isCanceled: () => state.getState().isCanceled,
    });
  } finally {
    clearTimeout(timer);
    state.setState({ isVisible: false });
  }
}
