import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';

const DELETION_MESSAGES = {
  notebook: 'It goes to the Trash on all your devices.',
  folder: 'Its notebooks go to the Trash on all your devices.',
};

export function useConflictActions(conflict) {
  const { conflicts } = useServices().sync;
  const { showOverlay, showToast, showUndoToast } = useOverlays();

  function reportFailure(error) {
    // After a second tap or a new version, the list updates by itself.
    if (error.code === 'conflict-changed') return;
    console.warn(`cannot resolve conflict ${conflict.id}`, error);
    showToast('That didn’t work. Nothing was changed.');
  }

  return {
    keepVersion: (versionIndex) =>
      conflicts
        .keepVersion(conflict, versionIndex)
        .then((revertChoice) => showUndoToast('Kept that version', revertChoice), reportFailure),
    keepAllVersions: () => conflicts.keepAllVersions(conflict).catch(reportFailure),
    keepRecovered: () => conflicts.keepRecovered(conflict).catch(reportFailure),

    async deleteRecovered() {
      const isConfirmed = await showOverlay(ConfirmDialog, {
        title: 'Delete it after all?',
        message:
          DELETION_MESSAGES[conflict.record.type] ??
          'It is removed from all your devices, with the work that was kept.',
        confirmLabel: 'Delete everywhere',
        isDestructive: true,
      });
      if (isConfirmed) await conflicts.deleteRecovered(conflict).catch(reportFailure);
    },
  };
}
