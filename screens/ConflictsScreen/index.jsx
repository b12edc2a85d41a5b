import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConflictCard } from './components/ConflictCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useConflicts } from '../../components/sync/useSyncState';
import { CAPSULE_CLEARANCE } from '../../theme/metrics';

export function ConflictsScreen({ navigation }) {
  const conflicts = useConflicts();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StackHeader title="Conflicts" subtitle={conflicts.length > 0 && `${conflicts.length} to review`} />
      {conflicts.length === 0 ? (
        <EmptyState
          icon="check-all"
          title="No conflicts"
          message="If two devices change the same thing before they sync, both versions wait for you here."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <FlashList
          data={conflicts}
          keyExtractor={(conflict) => conflict.id}
          renderItem={({ item }) => <ConflictCard conflict={item} />}
          contentContainerStyle={{ paddingBottom: insets.bottom + CAPSULE_CLEARANCE }}
        />
      )}
    </Screen>
  );
}
