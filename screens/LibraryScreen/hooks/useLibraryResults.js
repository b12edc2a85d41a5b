import { useMemo } from 'react';

import { useContentMatches } from './useContentMatches';
import { useEditTimes } from './useEditTimes';
import { useSetting } from '../../../context/ServicesContext';
import { filterLibrary } from '../../../model/library/filterLibrary';
import { sortNotebooks } from '../../../model/library/sortNotebooks';
import { getEditTime } from '../../../services/library/openEditTimes';

/** Returns the result of `filterLibrary`, with its notebooks in the user's sort order, and `contentMatches`. */
export function useLibraryResults(view, filter) {
  const { folderId, tagId, kind, query } = filter;
  const contentMatches = useContentMatches(view, filter);
  // A query that occurs inside a notebook as typed is not a typo.
  const allowsTypos = contentMatches.isCorrected;
  const [sortOrder] = useSetting('librarySortOrder');
  const editTimes = useEditTimes();
  const nameMatches = useMemo(() => {
    const results = filterLibrary(view, { folderId, tagId, kind, query, allowsTypos });
    const notebooks = sortNotebooks(results.notebooks, sortOrder, (notebook) =>
      getEditTime(editTimes, notebook),
    );
    return { ...results, notebooks };
  }, [view, folderId, tagId, kind, query, allowsTypos, sortOrder, editTimes]);
  return { ...nameMatches, contentMatches };
}
