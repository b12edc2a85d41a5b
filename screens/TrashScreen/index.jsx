import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/LargeHeader';
import { ListRow } from '../../components/ListRow';
import { NotebookCover } from '../../components/NotebookCover';
import { Screen } from '../../components/Screen';
import { useRecords, useServices } from '../../context/ServicesContext';
import { CAPSULE_CLEARANCE, RADII } from '../../theme/metrics';
import { KIND_PRESENTATIONS } from '../../theme/notebookKinds';

export function TrashScreen() {
  const { library } = useServices();
  const insets = useSafeAreaInsets();
  const notebooks = useRecords(library, 'notebook')
    .filter((notebook) => notebook.deletedAt)
    .sort((first, second) => second.deletedAt - first.deletedAt);

  function renderNotebook({ item: notebook }) {
    return (
      <ListRow
        leading={<NotebookCover notebook={notebook} style={styles.cover} />}
        title={notebook.title}
        detail={KIND_PRESENTATIONS[notebook.kind].label}
      >
        <Button
          isCompact
          variant="secondary"
          label="Restore"
          aria-label={`Restore ${notebook.title}`}
          onPress={() => library.restoreFromTrash(notebook.id)}
        />
      </ListRow>
    );
  }

  return (
    <Screen>
      <LargeHeader title="Trash" />
      {notebooks.length === 0 ? (
        <EmptyState
          icon="delete-empty-outline"
          title="Trash is empty"
          message="Notebooks that you delete wait here."
        />
      ) : (
        <FlashList
          data={notebooks}
          renderItem={renderNotebook}
          contentContainerStyle={{ paddingBottom: insets.bottom + CAPSULE_CLEARANCE }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { width: 76, borderRadius: RADII.field } });
