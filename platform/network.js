import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** An unknown state counts as online, so that a request is tried rather than refused. */
function isOnlineState({ isConnected, isInternetReachable }) {
  return isConnected !== false && isInternetReachable !== false;
}

export const network = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),
  /** Calls `listener(isOnline)` on each change of connectivity. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
