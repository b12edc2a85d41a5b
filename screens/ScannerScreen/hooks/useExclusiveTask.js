import { useRef, useState } from 'react';

import { useOverlays } from '../../../context/OverlaysContext';
import { showImageError } from '../../../editor/images/showImageError';
import { yieldToEventLoop } from '../../../utils/createTimeSlicer';

/** `runTask(task)` runs an async image task unless one is running, and shows its error. */
export function useExclusiveTask() {
  const overlays = useOverlays();
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  async function runTask(task) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      // Skia's work blocks the JavaScript thread, so the busy state must be on screen first.
      await yieldToEventLoop();
      await task();
    } catch (error) {
      showImageError(overlays, error);
    }
    isRunningRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, runTask };
}
