import { ConfirmDialog } from './ConfirmDialog';

/** Resolves to whether the user agrees to lose unsaved work. `message` says what that leaves. */
export function confirmDiscard(
  overlays,
  { title = 'Discard what you typed?', message, cancelLabel = 'Keep editing' },
) {
  return overlays.showOverlay(ConfirmDialog, {
    title,
    message,
    cancelLabel,
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}
