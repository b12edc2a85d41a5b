import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { runWithProgress } from '../../../components/runWithProgress';
import { showNotebookFailures } from '../../../components/showNotebookFailures';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { quoteTitle } from '../../../model/library/quoteTitle';
import { formatCount } from '../../../utils/formatting';

export function useTrashActions() {
  const { library, trash } = useServices();
  const overlays = useOverlays();

  async function confirmAndPurge(notebooks, dialogProps) {
    const isConfirmed = await overlays.showOverlay(ConfirmDialog, {
      ...dialogProps,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The toast may still offer to undo the move to the trash.
    overlays.hideToast();
    const { failures } = await runWithProgress(overlays, 'Deleting…', (options) =>
      trash.purgeNotebooks(notebooks, options),
    );
    if (failures.length > 0) showNotebookFailures(overlays, 'delete', failures);
  }

  return {
    restoreNotebook(notebook) {
      library.restoreFromTrash(notebook.id);
      const folderName = library.getRecord(notebook.folderId)?.name ?? 'Library';
      overlays.showToast(`${quoteTitle(notebook.title)} restored to ${folderName}`);
    },

    deleteNotebook: (notebook) =>
      confirmAndPurge([notebook], {
        title: `Delete “${notebook.title}”?`,
        message: 'The notebook and everything in it will be deleted. This can’t be undone.',
      }),

    // Purging from the end of the list keeps the cards in view, so no further covers are rendered.
    emptyTrash: (notebooks) =>
      confirmAndPurge([...notebooks].reverse(), {
        title: 'Empty Trash?',
        message: `${formatCount(notebooks.length, 'notebook')} will be deleted. This can’t be undone.`,
      }),
  };
}
