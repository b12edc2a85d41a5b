import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

export const PROGRESS_DELAY_MS = 500;

function ProgressDialog({ title, state, onClose }) {
  const { fraction, isCanceled, isFinished } = useStore(state);
  const cancelTask = () => state.setState({ isCanceled: true });

  // Locking the screen would suspend the app, and the task with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    if (isFinished) onClose();
  }, [isFinished, onClose]);

  return (
    <Dialog title={title} onRequestClose={cancelTask}>
      <ProgressBar label={title} fraction={fraction} />
      <Button variant="secondary" label="Stop" isBusy={isCanceled} onPress={cancelTask} />
    </Dialog>
  );
}

/**
 * Runs `task({onProgress(fraction), isCanceled()})` and returns its result. If it outlasts
 * `PROGRESS_DELAY_MS`, a dialog shows its progress and lets the user cancel it.
 */
export async function runWithProgress(overlays, title, task) {
  const state = createStore(() => ({ fraction: 0, isCanceled: false, isFinished: false }));
  const timer = setTimeout(() => overlays.showOverlay(ProgressDialog, { title, state }), PROGRESS_DELAY_MS);
  try {
    return await task({
      onProgress: (fraction) => state.setState({ fraction }),
      isCanceled: () => state.getState().isCanceled,
    });
  } finally {
    clearTimeout(timer);
    state.setState({ isFinished: true });
  }
}
