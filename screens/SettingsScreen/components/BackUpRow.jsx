import prettyBytes from 'pretty-bytes';
import { useStore } from 'zustand';

import { useBackUp } from '../../../components/backup/useBackUp';
import { useNow } from '../../../components/hooks/useNow';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../context/ServicesContext';
import { formatRelativeDate } from '../../../utils/formatting';

function describeLastBackup({ createdAt, size }, now) {
  const dateText = formatRelativeDate(createdAt, now).replace(/^(Just|Yesterday)/, (word) =>
    word.toLowerCase(),
  );
  return `Last backup ${dateText} · ${prettyBytes(size)}`;
}

export function BackUpRow() {
  const lastBackup = useStore(useServices().backups.state, (state) => state.lastBackup);
  const backUpLibrary = useBackUp();
  const now = useNow();
  return (
    <ListRow
      hasChevron
      icon="archive-arrow-down-outline"
      title="Back up now"
      detail={lastBackup ? describeLastBackup(lastBackup, now) : 'No backup from this device yet'}
      onPress={backUpLibrary}
    />
  );
}
