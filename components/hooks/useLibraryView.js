import { useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Subscribes to the library as the user sees it. See `createLibraryView`. */
export function useLibraryView() {
  const { library } = useServices();
  return useSyncExternalStore(library.subscribe, library.getView);
}
