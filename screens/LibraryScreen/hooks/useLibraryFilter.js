import { useCallback, useState } from 'react';
import { useDebounce } from 'use-debounce';

export const SEARCH_DELAY_MS = 150;

/** Returns the screen's `LibraryFilter` with its setters. `query` is `searchText`, debounced. */
export function useLibraryFilter(view) {
  // The whole path is kept, so that deleting the open folder opens its nearest remaining ancestor.
  const [folderPath, setFolderPath] = useState([]);
  const [tagId, setTagId] = useState(null);
  const [kind, setKind] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText, SEARCH_DELAY_MS);

  return {
    folderId: folderPath.findLast(({ id }) => view.folderTree.getFolder(id))?.id ?? null,
    tagId: view.getTag(tagId)?.id ?? null,
    kind,
    searchText,
    query: searchText === '' ? '' : debouncedText.trim(),
    openFolder: useCallback((folderId) => setFolderPath(view.folderTree.getPath(folderId)), [view]),
    setTagId,
    setKind,
    setSearchText,
    clearFilters() {
      setTagId(null);
      setKind(null);
      setSearchText('');
    },
  };
}
