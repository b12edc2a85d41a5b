import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KindButtons } from './components/KindButtons';
import { NotebookCard } from './components/NotebookCard';
import { SketchIllustration } from './components/SketchIllustration';
import { useEditTimes } from './hooks/useEditTimes';
import { useNotebookActions } from './hooks/useNotebookActions';
import { EmptyState } from '../../components/EmptyState';
import { useLayout } from '../../components/hooks/useLayout';
import { useNow } from '../../components/hooks/useNow';
import { IconButton } from '../../components/IconButton';
import { LargeHeader } from '../../components/LargeHeader';
import { Screen } from '../../components/Screen';
import { useRecords, useServices } from '../../context/ServicesContext';
import { getEditTime } from '../../services/library/openEditTimes';
import { CAPSULE_CLEARANCE } from '../../theme/metrics';

const MIN_CARD_WIDTH = 190;

export function LibraryScreen() {
  const allNotebooks = useRecords(useServices().library, 'notebook');
  const editTimes = useEditTimes();
  const now = useNow();
  const actions = useNotebookActions();
  const insets = useSafeAreaInsets();
  const columnCount = Math.max(2, Math.floor(useLayout().width / MIN_CARD_WIDTH));
  const notebooks = useMemo(
    () =>
      allNotebooks
        .filter((notebook) => !notebook.deletedAt)
        .sort((first, second) => getEditTime(editTimes, second) - getEditTime(editTimes, first)),
    [allNotebooks, editTimes],
  );

  return (
    <Screen>
      <LargeHeader title="Library">
        <IconButton
          icon="plus"
          label="New"
          color="background"
          background="text"
          onPress={actions.showCreateSheet}
        />
      </LargeHeader>
      {notebooks.length === 0 ? (
        <EmptyState
          illustration={<SketchIllustration />}
          title="Create your first notebook"
          message="It stays on this device. No account needed."
        >
          <KindButtons onChoose={actions.createNotebook} />
        </EmptyState>
      ) : (
        <FlashList
          data={notebooks}
          numColumns={columnCount}
          keyExtractor={(notebook) => notebook.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 10, paddingBottom: insets.bottom + CAPSULE_CLEARANCE }}
          renderItem={({ item }) => (
            <NotebookCard
              notebook={item}
              editedAt={getEditTime(editTimes, item)}
              now={now}
              onOpen={actions.openNotebook}
              onShowMenu={actions.showNotebookMenu}
            />
          )}
        />
      )}
    </Screen>
  );
}
