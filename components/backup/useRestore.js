import { useNavigation } from '@react-navigation/native';

import { RestoreSheet } from './RestoreSheet';
import { showBackupError, useBackupTask } from './useBackupTask';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { formatCount } from '../../utils/formatting';
import { runWithProgress } from '../runWithProgress';

/** A renamed backup may have any extension. */
const PICKER_OPTIONS = { mimeTypes: ['*/*'], multiple: true };

function describeResult({ completed, plannedCount }) {
  if (plannedCount === 0) return 'Backup restored';
  const countText = formatCount(plannedCount, 'notebook');
  return completed.length < plannedCount
    ? `${completed.length} of ${countText} restored`
    : `${countText} restored`;
}

/** Returns functions that verify a backup, show what it would change and restore it if the user agrees. */
export function useRestore() {
  const { documentPicker } = useAdapters();
  const { backups } = useServices();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const runTask = useBackupTask('Your notebooks weren’t changed.');

  async function confirmAndApply(plan) {
    const choice = await overlays.showOverlay(RestoreSheet, { plan });
    if (!choice) return;
    const result = await runWithProgress(overlays, 'Restoring…', (progress) =>
      backups.applyPlan(plan, { ...choice, ...progress }),
    );
    if (result.failures.length > 0) {
      showBackupError(overlays, result.failures[0].error, `${describeResult(result)}.`);
      return;
    }
    navigation.popTo('Tabs', { screen: 'Library' });
    overlays.showToast(describeResult(result));
  }

  async function restoreBackup(createPlan) {
    const plan = await runWithProgress(overlays, 'Checking the backup…', createPlan);
    await confirmAndApply(plan).finally(() => backups.discardFiles(plan));
  }

  async function pickAndRestore() {
    const files = await documentPicker.pickFiles(PICKER_OPTIONS);
    if (files.length === 0) return;
    await restoreBackup((progress) =>
      backups.planFromFiles(files, progress).finally(() => files.forEach((file) => file.release())),
    );
  }

  return {
    restoreFromFile: () => runTask(pickAndRestore),
    restoreFromDrive: (backup) =>
      runTask(() => restoreBackup((progress) => backups.planFromDrive(backup, progress))),
  };
}
