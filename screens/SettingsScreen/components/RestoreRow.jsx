import { useRestore } from '../../../components/backup/useRestore';
import { ListRow } from '../../../components/ListRow';

export function RestoreRow() {
  const { restoreFromFile } = useRestore();
  return <ListRow hasChevron icon="backup-restore" title="Restore from file" onPress={restoreFromFile} />;
}
