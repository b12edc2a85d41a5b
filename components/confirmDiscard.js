import { ConfirmDialog } from './ConfirmDialog';

/** Resolves to whether the user agrees to lose what they typed. `message` says what that leaves. */
export function confirmDiscard(overlays, { title = 'Discard what you typed?', message }) {
  return overlays.showOverlay(ConfirmDialog, {
    title,
    message,
    cancelLabel: 'Keep editing',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}
