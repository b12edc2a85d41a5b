import { StyleSheet, View } from 'react-native';

import { Breadcrumbs } from './components/Breadcrumbs';
import { FirstNotebookState } from './components/FirstNotebookState';
import { LibraryHeader } from './components/LibraryHeader';
import { LibraryList } from './components/LibraryList';
import { LibrarySearchField } from './components/LibrarySearchField';
import { SelectionBar } from './components/SelectionBar';
import { SelectionHeader } from './components/SelectionHeader';
import { Sidebar } from './components/Sidebar';
import { useLibraryActions } from './hooks/useLibraryActions';
import { useLibraryBack } from './hooks/useLibraryBack';
import { useLibraryFilter } from './hooks/useLibraryFilter';
import { useLibraryResults } from './hooks/useLibraryResults';
import { useSelection } from './hooks/useSelection';
import { useLayout } from '../../components/hooks/useLayout';
import { useLibraryView } from '../../components/hooks/useLibraryView';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme/metrics';

export function LibraryScreen() {
  const { isTablet, isLandscapePhone } = useLayout();
  const view = useLibraryView();
  const filter = useLibraryFilter(view);
  const results = useLibraryResults(view, filter);
  const selection = useSelection(results.notebooks);
  const actions = useLibraryActions(selection);
  const folder = view.folderTree.getFolder(filter.folderId);
  useLibraryBack({ folder, filter, isFiltered: results.isFiltered, selection });

  const isLibraryEmpty =
    view.notebooks.length === 0 && view.tags.length === 0 && view.folderTree.getChildren(null).length === 0;
  const searchField = <LibrarySearchField filter={filter} style={!isLandscapePhone && styles.searchField} />;
  const header = selection.isActive ? (
    <SelectionHeader selection={selection} listedNotebooks={results.notebooks} />
  ) : (
    <LibraryHeader
      title={folder?.name ?? 'Library'}
      center={isLandscapePhone && !isLibraryEmpty && searchField}
      filter={filter}
      actions={actions}
      canSelect={results.notebooks.length > 0}
      onSelect={() => selection.startSelection([])}
    />
  );

  if (isLibraryEmpty) {
    return (
      <Screen>
        {header}
        <FirstNotebookState onCreate={(kind) => actions.createNotebook(kind, filter)} />
      </Screen>
    );
  }

  return (
    <Screen>
      <View style={styles.columns}>
        {isTablet && (
          <Sidebar
            view={view}
            folderId={filter.folderId}
            tagId={filter.tagId}
            onOpenFolder={filter.openFolder}
            onSelectTag={filter.setTagId}
            actions={actions}
          />
        )}
        <View style={styles.main}>
          {header}
          {!isLandscapePhone && searchField}
          {folder && (
            <Breadcrumbs
              path={view.folderTree.getPath(folder.id)}
              onOpenFolder={filter.openFolder}
              onShowMenu={actions.showFolderMenu}
            />
          )}
          <LibraryList
            view={view}
            filter={filter}
            results={results}
            selection={selection}
            actions={actions}
          />
          {selection.isActive && <SelectionBar notebooks={selection.notebooks} actions={actions} />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  searchField: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
