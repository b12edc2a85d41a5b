import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyListState } from './EmptyListState';
import { FolderTiles } from './FolderTiles';
import { ListControls } from './ListControls';
import { NotebookCard } from './NotebookCard';
import { SearchResults } from './SearchResults';
import { TagChips } from './TagChips';
import { useLayout } from '../../../components/hooks/useLayout';
import { useNow } from '../../../components/hooks/useNow';
import { getEditTime } from '../../../services/library/openEditTimes';
import { GRID_PADDING } from '../../../theme/grid';
import { CAPSULE_CLEARANCE, SPACING } from '../../../theme/metrics';
import { getColumnCount, SIDEBAR_WIDTH } from '../gridMetrics';
import { useEditTimes } from '../hooks/useEditTimes';

/** Everything that scrolls under the search field: tag chips, folders and the grid of notebooks. */
export function LibraryList({ view, filter, results, selection, actions }) {
  const { width, isTablet, isLandscapePhone, isLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const editTimes = useEditTimes();
  const now = useNow();
  const listRef = useRef(null);
  const listWidth = width - insets.left - insets.right - (isTablet ? SIDEBAR_WIDTH : 0);
  const columnCount = getColumnCount(listWidth, isLargeText);
  const { contentMatches } = results;
  const mayHaveContentMatches = contentMatches.groups.length > 0 || contentMatches.pendingCount > 0;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter.folderId, filter.tagId, filter.kind, filter.query]);

  function openFolder(folder) {
    filter.setSearchText('');
    filter.openFolder(folder.id);
  }

  function renderNotebook({ item: notebook }) {
    const isInSubfolder = notebook.folderId !== filter.folderId;
    return (
      <NotebookCard
        notebook={notebook}
        folderName={isInSubfolder ? view.folderTree.getFolder(notebook.folderId).name : null}
        editedAt={getEditTime(editTimes, notebook)}
        now={now}
        isSelectable={selection.isActive}
        isSelected={selection.isSelected(notebook)}
        onPress={selection.isActive ? selection.toggleNotebook : actions.openNotebook}
        onShowMenu={actions.showNotebookMenu}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={results.notebooks}
      numColumns={columnCount}
      keyExtractor={(notebook) => notebook.id}
      renderItem={renderNotebook}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GRID_PADDING,
        paddingBottom: insets.bottom + CAPSULE_CLEARANCE,
      }}
      ListHeaderComponent={
        <>
          {!isTablet && view.tags.length > 0 && (
            <TagChips
              tags={view.tags}
              selectedId={filter.tagId}
              onSelect={filter.setTagId}
              onEdit={actions.editTags}
            />
          )}
          <FolderTiles
            view={view}
            folders={results.folders}
            columnCount={isLandscapePhone ? Math.max(1, columnCount - 1) : columnCount}
            onOpen={openFolder}
            onShowMenu={actions.showFolderMenu}
          />
          {(results.notebooks.length > 0 || filter.kind) && (
            <ListControls filter={filter} results={results} />
          )}
        </>
      }
      ListEmptyComponent={
        mayHaveContentMatches ? null : (
          <View style={[styles.emptyState, !isLandscapePhone && styles.aboveTabBar]}>
            <EmptyListState view={view} filter={filter} results={results} actions={actions} />
          </View>
        )
      }
      ListFooterComponent={
        filter.query === '' ? null : <SearchResults matches={contentMatches} actions={actions} />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The empty state has its own padding, so the list's is canceled.
  emptyState: { marginTop: SPACING.lg, marginHorizontal: -GRID_PADDING },
  aboveTabBar: { marginBottom: -CAPSULE_CLEARANCE },
});
