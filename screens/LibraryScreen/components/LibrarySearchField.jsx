import { useStore } from 'zustand';

import { useLayout } from '../../../components/hooks/useLayout';
import { SearchField } from '../../../components/SearchField';

export function LibrarySearchField({ filter, style }) {
  const { isLandscapePhone, isLargeText } = useLayout();
  const searchText = useStore(filter.searchTextStore);
  return (
    <SearchField
      label="Search the library"
      placeholder={isLargeText || isLandscapePhone ? 'Search' : 'Search notes, PDFs and transcripts'}
      value={searchText}
      onChangeText={filter.setSearchText}
      style={style}
    />
  );
}
