import prettyBytes from 'pretty-bytes';
import { useStore } from 'zustand';

import { useBackUp } from '../../../components/backup/useBackUp';
import { useNow } from '../../../components/hooks/useNow';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { formatRelativeDate } from '../../../utils/formatting';

function formatDateAndSize({ createdAt, size }, now) {
  const dateText = formatRelativeDate(createdAt, now).replace(/^(Just|Yesterday)/, (word) =>
    word.toLowerCase(),
  );
  return `${dateText} · ${prettyBytes(size)}`;
}

function describeBackups({ lastBackup, lastArchive }, now) {
  const lines = [];
  if (lastBackup?.isDeleted) lines.push('The last backup was deleted');
  else if (lastBackup) lines.push(`Last backup ${formatDateAndSize(lastBackup, now)}`);
  if (lastArchive) lines.push(`Zip made ${formatDateAndSize(lastArchive, now)}. Check that you saved it.`);
  return lines.join('\n') || 'No backup from this device yet';
}

export function BackUpRow() {
  const backupState = useStore(useServices().backups.state);
  const backUpLibrary = useBackUp();
  const now = useNow();
  return (
    <ListRow
      hasChevron
      icon="archive-arrow-down-outline"
      title="Back up now"
      detail={describeBackups(backupState, now)}
      onPress={backUpLibrary}
    />
  );
}
