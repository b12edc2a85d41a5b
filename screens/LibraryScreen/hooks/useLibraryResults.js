import { useMemo } from 'react';

import { useEditTimes } from './useEditTimes';
import { useSetting } from '../../../context/ServicesContext';
import { filterLibrary } from '../../../model/library/filterLibrary';
import { sortNotebooks } from '../../../model/library/sortNotebooks';
import { getEditTime } from '../../../services/library/openEditTimes';

/** Returns the result of `filterLibrary`, with its notebooks in the user's sort order. */
export function useLibraryResults(view, { folderId, tagId, kind, query }) {
  const [sortOrder] = useSetting('librarySortOrder');
  const editTimes = useEditTimes();
  return useMemo(() => {
    const results = filterLibrary(view, { folderId, tagId, kind, query });
    const notebooks = sortNotebooks(results.notebooks, sortOrder, (notebook) =>
      getEditTime(editTimes, notebook),
    );
    return { ...results, notebooks };
  }, [view, folderId, tagId, kind, query, sortOrder, editTimes]);
}
