import { useRef } from 'react';

import { describeBackupError } from './describeBackupError';
import { useOverlays } from '../../context/OverlaysContext';
import { AppError } from '../../utils/AppError';
import { MessageDialog } from '../MessageDialog';

/** `outcomeText` tells the user in what state the failure left their notebooks. */
export function showBackupError(overlays, error, outcomeText) {
  if (!(error instanceof AppError)) console.warn('backup task failed', error);
  const { title, message } = describeBackupError(error);
  const fileText = error.details?.fileName ? `\n\nFile: ${error.details.fileName}` : '';
  overlays.showOverlay(MessageDialog, { title, message: `${message} ${outcomeText}${fileText}` });
}

/** Returns `runTask(task)`, which shows a failure to the user, and ignores a call while another is running. */
export function useBackupTask(outcomeText) {
  const overlays = useOverlays();
  const isRunningRef = useRef(false);

  return async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await task();
    } catch (error) {
      if (error.code !== 'cancelled') showBackupError(overlays, error, outcomeText);
    }
    isRunningRef.current = false;
  };
}
