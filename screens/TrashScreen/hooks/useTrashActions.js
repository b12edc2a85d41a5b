import { useState } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { describeReadError } from '../../../components/describeReadError';
import { MessageDialog } from '../../../components/MessageDialog';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { formatCount } from '../../../utils/formatting';

export function useTrashActions() {
  const { library, trash } = useServices();
  const overlays = useOverlays();
  const [isPurging, setIsPurging] = useState(false);

  async function confirmAndPurge(notebooks, dialogProps) {
    const isConfirmed = await overlays.showOverlay(ConfirmDialog, {
      ...dialogProps,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The toast may still offer to undo the move to the trash.
    overlays.hideToast();
    setIsPurging(true);
    const [failure] = await trash.purgeNotebooks(notebooks);
    setIsPurging(false);
    if (failure) {
      overlays.showOverlay(MessageDialog, {
        title: `Couldn’t delete “${failure.notebook.title}”`,
        message: describeReadError(failure.error),
      });
    }
  }

  return {
    isPurging,

    restoreNotebook(notebook) {
      library.restoreFromTrash(notebook.id);
      const folderName = library.getRecord(notebook.folderId)?.name ?? 'Library';
      overlays.showToast(`“${notebook.title}” restored to ${folderName}`);
    },

    deleteNotebook: (notebook) =>
      confirmAndPurge([notebook], {
        title: `Delete “${notebook.title}”?`,
        message: 'The notebook and everything in it will be deleted. This can’t be undone.',
      }),

    emptyTrash: (notebooks) =>
      confirmAndPurge(notebooks, {
        title: 'Empty Trash?',
        message: `${formatCount(notebooks.length, 'notebook')} will be deleted. This can’t be undone.`,
      }),
  };
}
