import { ConfirmDialog } from './ConfirmDialog';
import { useAdapters } from '../context/AdaptersContext';

/** Explains a denied permission and offers the system settings. */
export function PermissionDialog({ title, message, onClose }) {
  const { linking } = useAdapters();

  function handleClose(isConfirmed) {
    onClose();
    if (isConfirmed) linking.openSystemSettings();
  }

  return (
    <ConfirmDialog
      title={title}
      message={message}
      cancelLabel="Not now"
      confirmLabel="Open Settings"
      onClose={handleClose}
    />
  );
}
