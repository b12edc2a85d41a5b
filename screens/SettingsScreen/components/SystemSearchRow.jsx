import { useStore } from 'zustand';

import { SwitchRow } from '../../../components/SwitchRow';
import { useAdapters } from '../../../context/AdaptersContext';
import { useServices, useSetting } from '../../../context/ServicesContext';

const DETAILS_BY_KIND = {
  spotlight: 'Titles and tags only',
  shortcuts: 'Recent notebooks, as app shortcuts',
};

export function SystemSearchRow() {
  const { systemSearch } = useAdapters();
  const [isEnabled, setIsEnabled] = useSetting('spotlight');
  const { hasFailed } = useStore(useServices().systemSearchStatus);
  return (
    <SwitchRow
      icon="magnify"
      title="Show in system search"
      detail={hasFailed ? 'Couldn’t update it. Reopen the app to retry.' : DETAILS_BY_KIND[systemSearch.kind]}
      value={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
