import { useEffect } from 'react';
import { useStore } from 'zustand';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { KeepAwake } from './KeepAwake';
import { ProgressBar } from './ProgressBar';

/** Follows `state`, a zustand store of `{fraction, isVisible, isStopping?}`, and closes unless `isVisible`. */
export function ProgressDialog({ title, message, barLabel = title, cancelLabel, state, onCancel, onClose }) {
  const { fraction, isVisible, isStopping } = useStore(state);

  useEffect(() => {
    if (!isVisible) onClose();
  }, [isVisible, onClose]);

  return (
    <Dialog ignoresBackdrop title={title} message={message} onRequestClose={onCancel}>
      <KeepAwake />
      <ProgressBar label={barLabel} fraction={fraction} />
      <Button variant="secondary" label={cancelLabel} isBusy={isStopping} onPress={onCancel} />
    </Dialog>
  );
}
