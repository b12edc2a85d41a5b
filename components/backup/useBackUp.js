import { BackupSheet } from './BackupSheet';
import { useBackupTask } from './useBackupTask';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { MessageDialog } from '../MessageDialog';
import { runWithProgress } from '../runWithProgress';

/** Returns a function that takes the user through one backup, and resolves when that is over. */
export function useBackUp() {
  const { backups, library, recorder } = useServices();
  const overlays = useOverlays();
  const runTask = useBackupTask('No backup was made.');

  async function shareBackup(draft) {
    const archive = await runWithProgress(overlays, 'Backing up…', (progress) =>
      backups.createArchive(draft, progress),
    );
    await backups.shareArchive(archive);
  }

  async function saveToDrive(draft) {
    await runWithProgress(overlays, 'Backing up…', (progress) => backups.saveToDrive(draft, progress));
    overlays.showToast(`Backed up to “${backups.getLocation().name}”`);
  }

  async function backUpLibrary() {
    if (library.getRecords('notebook').length === 0) {
      overlays.showOverlay(MessageDialog, {
        title: 'Nothing to back up yet',
        message: 'Create a notebook in the Library first.',
      });
      return;
    }
    const { phase, hasUnsavedAudio } = recorder.state.getState();
    const isRecording = phase !== 'idle' || hasUnsavedAudio;
    const draft = await runWithProgress(overlays, 'Preparing your backup…', backups.prepareBackup);
    try {
      const destination = await overlays.showOverlay(BackupSheet, {
        draft,
        location: backups.getLocation(),
        isRecording,
      });
      if (destination === 'share') await shareBackup(draft);
      if (destination === 'drive' || (destination === 'pick' && (await backups.chooseLocation())))
        await saveToDrive(draft);
    } finally {
      await backups.discardFiles(draft);
    }
  }

  return () => runTask(backUpLibrary);
}
