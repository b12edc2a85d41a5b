import { useStore } from 'zustand';

import { SearchField } from '../../../components/SearchField';

export function LibrarySearchField({ filter, style }) {
  const searchText = useStore(filter.searchTextStore);
  return (
    <SearchField
      label="Search the library"
      placeholder="Search notes, PDFs and transcripts"
      value={searchText}
      onChangeText={filter.setSearchText}
      style={style}
    />
  );
}
