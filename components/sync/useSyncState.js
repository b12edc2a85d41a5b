import { useStore } from 'zustand';

import { describeSyncStatus } from './describeSyncStatus';
import { useServices } from '../../context/ServicesContext';

/** Subscribes to the list of `Conflict`s. */
export function useConflicts() {
  return useStore(useServices().sync.conflicts.state).conflicts;
}

/** Subscribes to the sync settings and the sync state, and adds their `status` in the user's words. */
export function useSyncState() {
  const { sync, settings } = useServices();
  const { syncEnabled, syncLocation, isDriveDenied, lastSyncAt } = useStore(settings);
  const state = { ...useStore(sync.state), syncEnabled, syncLocation, isDriveDenied, lastSyncAt };
  const conflictCount = useConflicts().length;
  return { ...state, conflictCount, status: describeSyncStatus(state) };
}
