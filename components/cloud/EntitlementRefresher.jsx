import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { useServices } from '../../context/ServicesContext';

/** Refreshes a signed-in user's plan and credits at launch, on return to the app and on reconnection. */
export function EntitlementRefresher() {
  const { account } = useServices();
  const { network } = useAdapters();

  useEffect(() => {
    account.refreshEntitlement();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') account.refreshEntitlement();
    });
    return () => subscription.remove();
  }, [account]);

  useEffect(() => network.subscribe(account.refreshEntitlement), [account, network]);

  return null;
}
