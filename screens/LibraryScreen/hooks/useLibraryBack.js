import { useHardwareBack } from '../../../components/hooks/useHardwareBack';

/** Android's back button ends multi-select, then clears the filters, then opens the parent folder. */
export function useLibraryBack({ folder, filter, isFiltered, selection }) {
  function handleBack() {
    if (selection.isActive) selection.endSelection();
    else if (isFiltered) filter.clearFilters();
    else filter.openFolder(folder.parentId);
  }

  useHardwareBack(handleBack, selection.isActive || isFiltered || folder !== undefined);
}
