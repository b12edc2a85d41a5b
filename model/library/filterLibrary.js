import { getSearchKey } from './names';
import { parseTagName } from './tags';

/**
 * @typedef {object} LibraryFilter
 * @property {string | null} folderId The open folder; null is the top level.
 * @property {string | null} tagId
 * @property {string | null} kind
 * @property {string} query
 */

function parseSearchTerms(query) {
  return getSearchKey(query).split(' ').map(parseTagName).filter(Boolean);
}

function containsEveryTerm(searchKey, terms) {
  return terms.every((term) => searchKey.includes(term));
}

/** Each view has its own notebook objects, so a change to the library never meets a stale key. */
const searchKeysByNotebook = new WeakMap();

function getNotebookSearchKey(notebook, folderTree) {
  if (!searchKeysByNotebook.has(notebook)) {
    const names = [...notebook.tags, ...folderTree.getPath(notebook.folderId)].map(({ name }) => name);
    searchKeysByNotebook.set(notebook, getSearchKey([notebook.title, ...names].join(' ')));
  }
  return searchKeysByNotebook.get(notebook);
}

/**
 * Returns the `{folders, notebooks, isFiltered}` of `view` that a `LibraryFilter` selects. Without a tag,
 * kind or query, these are the direct contents of the folder; otherwise, the matches at any depth below it.
 */
export function filterLibrary(view, { folderId = null, tagId = null, kind = null, query = '' }) {
  const { folderTree } = view;
  const terms = parseSearchTerms(query);
  const hasTerms = terms.length > 0;
  if (!tagId && !kind && !hasTerms) {
    return {
      isFiltered: false,
      folders: folderTree.getChildren(folderId),
      notebooks: view.notebooks.filter((notebook) => notebook.folderId === folderId),
    };
  }
  return {
    isFiltered: true,
    folders: folderTree
      .getDescendants(folderId)
      .filter((folder) => hasTerms && containsEveryTerm(getSearchKey(folder.name), terms)),
    notebooks: view
      .getSubtreeNotebooks(folderId)
      .filter((notebook) => !kind || notebook.kind === kind)
      .filter((notebook) => !tagId || notebook.tags.some((tag) => tag.id === tagId))
      .filter(
        (notebook) => !hasTerms || containsEveryTerm(getNotebookSearchKey(notebook, folderTree), terms),
      ),
  };
}
