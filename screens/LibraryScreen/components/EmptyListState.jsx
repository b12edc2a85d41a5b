import { FirstNotebookState } from './FirstNotebookState';
import { KindButtons } from './KindButtons';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

function describeMissingResults(view, { folderId, tagId, kind, query }) {
  const phrases = [
    kind ? `There are no ${kind} notebooks` : 'There are no notebooks',
    tagId && `tagged “${view.getTag(tagId).name}”`,
    folderId && `in “${view.folderTree.getFolder(folderId).name}”`,
    query && `that match “${query}”`,
  ];
  return `${phrases.filter(Boolean).join(' ')}.`;
}

/** Says why no notebook is listed, and offers the next step. */
export function EmptyListState({ view, filter, results, actions }) {
  const createNotebook = (kind) => actions.createNotebook(kind, filter);

  if (!results.isFiltered && !filter.folderId && view.notebooks.length === 0) {
    return <FirstNotebookState onCreate={createNotebook} />;
  }
  if (results.folders.length > 0) return null;
  if (results.isFiltered) {
    return (
      <EmptyState icon="magnify" title="No results" message={describeMissingResults(view, filter)}>
        {filter.folderId && (
          <Button label="Search the whole library" onPress={() => filter.openFolder(null)} />
        )}
        <Button variant="secondary" label="Clear search and filters" onPress={filter.clearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      hasTallActions
      title="This folder is empty"
      message="Start a notebook here, or move one in from its card’s menu."
    >
      <KindButtons onChoose={createNotebook} />
    </EmptyState>
  );
}
