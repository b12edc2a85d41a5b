import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { describeConflictCount } from './describeSyncStatus';
import { useSyncState } from './useSyncState';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';

/** The Library's status icon, which opens the details. It is absent while there is nothing to report. */
export function SyncStatusButton() {
  const navigation = useNavigation();
  const { status, conflictCount } = useSyncState();
  if (status.name === 'off' && conflictCount === 0) return null;

  const summary =
    conflictCount > 0 ? `${status.title}, ${describeConflictCount(conflictCount)}` : status.title;
  return (
    <View>
      <IconButton
        icon={status.icon}
        label={`Sync status: ${summary}`}
        color={status.color ?? 'secondaryText'}
        onPress={() => navigation.navigate('Sync')}
      />
      {conflictCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Badge label={String(conflictCount)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: -2, pointerEvents: 'none' },
});
