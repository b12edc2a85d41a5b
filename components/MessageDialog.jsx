import { Button } from './Button';
import { Dialog } from './Dialog';

export function MessageDialog({ title, message, onClose }) {
  return (
    <Dialog title={title} message={message}>
      <Button label="OK" onPress={onClose} />
    </Dialog>
  );
}
