import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../../context/ServicesContext';
import { listScopeNotebooks } from '../../../model/library/filterLibrary';

const NO_MATCHES = { groups: [], isCorrected: false, pendingCount: 0, failures: [] };

/** Returns the `findMatches` result for the notebooks that the filter selects, and how complete it is. */
export function useContentMatches(view, { folderId, tagId, kind, query, hasSearchText }) {
  const { search } = useServices();
  const status = useStore(search.status, (state) => (query === '' ? null : state));

  useEffect(() => {
    if (hasSearchText) search.loadIndex();
  }, [search, hasSearchText]);

  return useMemo(() => {
    if (!status) return NO_MATCHES;
    const notebooks = listScopeNotebooks(view, { folderId, tagId, kind });
    const notebookIds = new Set(notebooks.map(({ id }) => id));
    const pendingCount = notebooks.filter(({ id }) => !status.isLoaded || status.pendingIds.has(id)).length;
    return {
      ...search.findMatches(query, notebooks),
      pendingCount,
      failures: status.failures.filter(({ notebookId }) => notebookIds.has(notebookId)),
    };
  }, [search, status, view, folderId, tagId, kind, query]);
}
