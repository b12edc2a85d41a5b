import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useConflicts } from '../../../components/sync/useSyncState';
import { formatCount } from '../../../utils/formatting';

export function SyncDetailsRow() {
  const navigation = useNavigation();
  const conflictCount = useConflicts().length;
  return (
    <ListRow
      icon="folder-sync-outline"
      title="Sync details"
      hasChevron
      onPress={() => navigation.navigate('Sync')}
    >
      {conflictCount > 0 && <Badge label={formatCount(conflictCount, 'conflict')} />}
    </ListRow>
  );
}
