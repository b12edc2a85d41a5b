import { useEffect, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';

/** Returns `{offers, reloadOffers}`. `offers` is null while loading, and empty if the store gave no prices. */
export function useOffers() {
  const { billing } = useAdapters();
  const [offers, setOffers] = useState(null);
  useEffect(() => {
    if (offers === null) billing.getOffers().then(setOffers, () => setOffers([]));
  }, [billing, offers]);
  return { offers, reloadOffers: () => setOffers(null) };
}
