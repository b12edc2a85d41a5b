import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

/** Closes with true if the user confirms. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}) {
  return (
    <Dialog title={title} message={message}>
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={() => onClose(false)} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onClose(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
