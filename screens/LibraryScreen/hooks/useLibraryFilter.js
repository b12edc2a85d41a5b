import { useCallback, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { createStore, useStore } from 'zustand';

export const SEARCH_DELAY_MS = 150;

/**
 * Returns the screen's `LibraryFilter` with its setters. The typed text is in `searchTextStore`, so that a key
 * renders only the search field. `query` is that text, debounced.
 */
export function useLibraryFilter(view) {
  // The whole path is kept, so that deleting the open folder opens its nearest remaining ancestor.
  const [folderPath, setFolderPath] = useState([]);
  const [tagId, setTagId] = useState(null);
  const [kind, setKind] = useState(null);
  const [searchTextStore] = useState(() => createStore(() => ''));
  const hasSearchText = useStore(searchTextStore, (text) => text !== '');
  const [query, setQuery] = useState('');
  const scheduleQuery = useDebouncedCallback(setQuery, SEARCH_DELAY_MS);

  function setSearchText(text) {
    searchTextStore.setState(text);
    scheduleQuery(text.trim());
    if (text === '') scheduleQuery.flush();
  }

  return {
    folderId: folderPath.findLast(({ id }) => view.folderTree.getFolder(id))?.id ?? null,
    tagId: view.getTag(tagId)?.id ?? null,
    kind,
    searchTextStore,
    hasSearchText,
    query,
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
