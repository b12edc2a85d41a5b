import { useStore } from 'zustand';

import { useServices } from '../../../context/ServicesContext';
import { resolveEntitlement } from '../../../services/cloud/resolveEntitlement';
import { useNow } from '../../hooks/useNow';

/** Subscribes to the account. `entitlement` is the result of `resolveEntitlement`. */
export function useAccount() {
  const { account } = useServices();
  const { userId, isExpired } = useStore(account.session);
  const entitlement = resolveEntitlement(useStore(account.cachedEntitlement), useNow());
  return { isAvailable: account.isAvailable, isSignedIn: userId !== null, isExpired, entitlement };
}
