import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { ProgressBar } from '../../components/ProgressBar';
import { convertImages } from '../../services/images/convertImages';
import { formatCount } from '../../utils/formatting';

function ImportDialog({ title, progress, onClose }) {
  const { fraction, isFinished } = useStore(progress);
  useEffect(() => {
    if (isFinished) onClose();
  }, [isFinished, onClose]);
  return (
    <Dialog title={title}>
      <ProgressBar fraction={fraction} label={title} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

/** Runs `convertImages` behind a progress dialog. Resolves to an empty array if the user cancels. */
export async function importImages({ overlays, ...options }, handleImage) {
  if (options.sources.length === 0) return [];
  const controller = new AbortController();
  const progress = createStore(() => ({ fraction: 0, isFinished: false }));
  const title = `Adding ${formatCount(options.sources.length, 'photo')}`;
  overlays.showOverlay(ImportDialog, { title, progress }).then(() => controller.abort());
  try {
    const onProgress = (fraction) => progress.setState({ fraction });
    const results = await convertImages({ ...options, signal: controller.signal, onProgress }, handleImage);
    return controller.signal.aborted ? [] : results;
  } finally {
    progress.setState({ isFinished: true });
  }
}
