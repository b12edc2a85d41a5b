import { useIsFocused } from '@react-navigation/native';

import { useHardwareBack } from '../../../components/hooks/useHardwareBack';

/** Android's back button ends multi-select, then clears the filters, then opens the parent folder. */
export function useLibraryBack({ folder, filter, isFiltered, selection }) {
  const isFocused = useIsFocused();

  function handleBack() {
    if (selection.isActive) selection.endSelection();
    else if (isFiltered) filter.clearFilters();
    else filter.openFolder(folder.parentId);
  }

  useHardwareBack(handleBack, isFocused && (selection.isActive || isFiltered || folder !== undefined));
}
