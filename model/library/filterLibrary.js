import { parseTagName } from './tags';
import { createVocabulary } from '../search/createVocabulary';
import { getSearchKey } from '../search/getSearchKey';

/**
 * @typedef {object} LibraryFilter
 * @property {string | null} folderId The open folder; null is the top level.
 * @property {string | null} tagId
 * @property {string | null} kind
 * @property {string} query
 * @property {boolean} [allowsTypos] If no notebook matches `query` as typed, each word may have one typo.
 */

const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;

function parseSearchTerms(query) {
  return getSearchKey(query).split(' ').map(parseTagName).filter(Boolean);
}

function containsEveryTerm(searchKey, terms) {
  return terms.every((term) => searchKey.includes(term));
}

function containsAnyTerm(searchKey, terms) {
  return terms.some((term) => searchKey.includes(term));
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

function findNotebooks(notebooks, { folderTree, terms, allowsTypos }) {
  const getKey = (notebook) => getNotebookSearchKey(notebook, folderTree);
  const exactMatches = notebooks.filter((notebook) => containsEveryTerm(getKey(notebook), terms));
  if (exactMatches.length > 0 || !allowsTypos) return exactMatches;

  const vocabulary = createVocabulary();
  notebooks.flatMap((notebook) => getKey(notebook).split(WORD_SEPARATOR_PATTERN)).forEach(vocabulary.addTerm);
  const spellingLists = terms.map((term) => [term, ...vocabulary.findCorrections(term)]);
  return notebooks.filter((notebook) =>
    spellingLists.every((spellings) => containsAnyTerm(getKey(notebook), spellings)),
  );
}

/** Returns the notebooks at any depth below `folderId` that have the tag and kind: those a query searches. */
export function listScopeNotebooks(view, { folderId, tagId, kind }) {
  return view
    .getSubtreeNotebooks(folderId)
    .filter((notebook) => !kind || notebook.kind === kind)
    .filter((notebook) => !tagId || notebook.tags.some((tag) => tag.id === tagId));
}

/**
 * Returns the `{folders, notebooks, isFiltered}` of `view` that a `LibraryFilter` selects. Without a tag,
 * kind or query, these are the direct contents of the folder; otherwise, the matches at any depth below it.
 */
export function filterLibrary(
  view,
  { folderId = null, tagId = null, kind = null, query = '', allowsTypos = false },
) {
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
  const notebooks = listScopeNotebooks(view, { folderId, tagId, kind });
  return {
    isFiltered: true,
    folders: folderTree
      .getDescendants(folderId)
      .filter((folder) => hasTerms && containsEveryTerm(getSearchKey(folder.name), terms)),
    notebooks: hasTerms ? findNotebooks(notebooks, { folderTree, terms, allowsTypos }) : notebooks,
  };
}
