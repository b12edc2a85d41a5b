import { StyleSheet } from 'react-native';

import { DriveBackupList } from './components/DriveBackupList';
import { useDriveBackups } from './hooks/useDriveBackups';
import { AppText } from '../../components/AppText';
import { formatBackupDate } from '../../components/backup/formatBackupDate';
import { useBackUp } from '../../components/backup/useBackUp';
import { useBackupTask } from '../../components/backup/useBackupTask';
import { useRestore } from '../../components/backup/useRestore';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { StackScrollView } from '../../components/StackScrollView';
import { useOverlays } from '../../context/OverlaysContext';
import { useRecords, useServices } from '../../context/ServicesContext';
import { SPACING } from '../../theme/metrics';

const REASSURANCE_TEXT = 'You’ll see what a backup holds first, and restoring never replaces newer work.';

export function BackupsScreen() {
  const { backups, library } = useServices();
  const { showOverlay, showToast } = useOverlays();
  const { location, driveBackups, error, reloadList } = useDriveBackups();
  const { restoreFromFile, restoreFromDrive } = useRestore();
  const backUpLibrary = useBackUp();
  const runTask = useBackupTask('Your notebooks aren’t affected.');
  const hasNotebooks = useRecords(library, 'notebook').length > 0;
  const chooseLocation = () => runTask(backups.chooseLocation).then(reloadList);

  async function deleteBackup(backup) {
    const isConfirmed = await showOverlay(ConfirmDialog, {
      title: 'Delete this backup?',
      message: `The backup of ${formatBackupDate(backup.createdAt)} will be removed from your drive. Your notebooks stay as they are.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await backups.deleteDriveBackup(backup).finally(reloadList);
    showToast('Backup deleted');
  }

  return (
    <Screen>
      <StackHeader title="Backups">
        {location && <IconButton icon="refresh" label="Refresh" onPress={reloadList} />}
      </StackHeader>
      {location ? (
        <StackScrollView>
          <ListGroup>
            <ListRow icon="folder-outline" title="Folder" detail={location.name}>
              <Button
                isCompact
                variant="secondary"
                label="Change"
                aria-label="Change folder"
                onPress={chooseLocation}
              />
            </ListRow>
            {hasNotebooks && (
              <ListRow
                hasChevron
                icon="archive-arrow-down-outline"
                title="Make a new backup"
                onPress={() => backUpLibrary().then(reloadList)}
              />
            )}
            <ListRow hasChevron icon="backup-restore" title="Restore from file" onPress={restoreFromFile} />
          </ListGroup>
          <DriveBackupList
            driveBackups={driveBackups}
            error={error}
            onRetry={reloadList}
            onRestore={restoreFromDrive}
            onDelete={(backup) => runTask(() => deleteBackup(backup))}
          />
          <AppText variant="caption" color="secondaryText" style={styles.footnote}>
            {REASSURANCE_TEXT}
          </AppText>
        </StackScrollView>
      ) : (
        <EmptyState
          icon="backup-restore"
          title="Where is your backup?"
          message={`Choose the folder that you back up to, or a zip that you saved. ${REASSURANCE_TEXT}`}
        >
          <Button icon="folder-outline" label="Choose folder" onPress={chooseLocation} />
          <Button
            variant="secondary"
            icon="folder-zip-outline"
            label="Restore from file"
            onPress={restoreFromFile}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginHorizontal: SPACING.xs },
});
