import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrashCard } from './components/TrashCard';
import { useTrashActions } from './hooks/useTrashActions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useLayout } from '../../components/hooks/useLayout';
import { useLibraryView } from '../../components/hooks/useLibraryView';
import { useNow } from '../../components/hooks/useNow';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { getRemainingDayCount, TRASH_RETENTION_DAYS } from '../../model/library/trashRetention';
import { CELL_PADDING, GRID_PADDING } from '../../theme/grid';
import { CAPSULE_CLEARANCE } from '../../theme/metrics';

const MIN_CELL_WIDTH = 380;

export function TrashScreen() {
  const { trashedNotebooks } = useLibraryView();
  const { restoreNotebook, deleteNotebook, emptyTrash } = useTrashActions();
  const now = useNow();
  const insets = useSafeAreaInsets();
  const listWidth = useLayout().width - insets.left - insets.right;

  if (trashedNotebooks.length === 0) {
    return (
      <Screen>
        <LargeHeader title="Trash" />
        <EmptyState
          icon="delete-empty-outline"
          title="Trash is empty"
          message={`Notebooks that you delete wait here for ${TRASH_RETENTION_DAYS} days, in case you need them back.`}
        />
      </Screen>
    );
  }

  return (
    <Screen>
      <LargeHeader title="Trash">
        <Button
          isCompact
          variant="secondary"
          label="Empty Trash"
          onPress={() => emptyTrash(trashedNotebooks)}
        />
      </LargeHeader>
      <FlashList
        data={trashedNotebooks}
        numColumns={Math.max(1, Math.floor(listWidth / MIN_CELL_WIDTH))}
        keyExtractor={(notebook) => notebook.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: GRID_PADDING,
          paddingBottom: insets.bottom + CAPSULE_CLEARANCE,
        }}
        ListHeaderComponent={
          <AppText color="secondaryText" style={styles.explanation}>
            Notebooks are deleted for good after {TRASH_RETENTION_DAYS} days.
          </AppText>
        }
        renderItem={({ item: notebook }) => (
          <TrashCard
            notebook={notebook}
            remainingDayCount={getRemainingDayCount(notebook, now)}
            onRestore={() => restoreNotebook(notebook)}
            onDelete={() => deleteNotebook(notebook)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { marginHorizontal: CELL_PADDING, marginBottom: GRID_PADDING },
});
