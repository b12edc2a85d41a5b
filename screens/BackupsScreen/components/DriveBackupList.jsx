import { DriveBackupRow } from './DriveBackupRow';
import { describeBackupError } from '../../../components/backup/describeBackupError';
import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Spinner } from '../../../components/Spinner';

export function DriveBackupList({ driveBackups, error, onRetry, onRestore, onDelete }) {
  if (error)
    return <Banner {...describeBackupError(error)} action={{ label: 'Try again', onPress: onRetry }} />;
  if (!driveBackups) {
    return (
      <ListGroup>
        <ListRow leading={<Spinner />} title="Looking for backups…" />
      </ListGroup>
    );
  }
  if (driveBackups.length === 0) {
    return (
      <ListGroup>
        <ListRow
          icon="archive-off-outline"
          title="No backups in this folder"
          detail="Change the folder, or use “Restore from file” for a backup that you shared or renamed."
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title="Tap a backup to restore it">
      {driveBackups.map((backup) => (
        <DriveBackupRow key={backup.backupId} backup={backup} onRestore={onRestore} onDelete={onDelete} />
      ))}
    </ListGroup>
  );
}
