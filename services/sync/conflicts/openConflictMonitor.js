import { createStore } from 'zustand/vanilla';

import { groupConflicts } from './groupConflicts';
import { openRecoveredContainers } from './openRecoveredContainers';
import { getRecordType } from '../../../model/records/recordTypes';
import { createSerialQueue } from '../../../utils/createSerialQueue';
import { getItemsKey, getPartitionKey, LIBRARY_KEY } from '../../storage/partitionKeys';
import { openMarkerSet } from '../openMarkerSet';
import { getScope, LIBRARY_SCOPE } from '../scopes';

/**
 * Keeps the list of all conflicts without keeping their partitions loaded. The keys of the partitions that
 * may have a conflict are saved before the revisions that cause it, and are examined again at launch.
 */
export async function openConflictMonitor({ store, fileStore, ledger }) {
  const markedKeys = await openMarkerSet({ store, fileStore }, 'sync/conflicts');
  const containers = await openRecoveredContainers({ store, fileStore });
  const state = createStore(() => ({ conflicts: [] }));
  const resolutionsByKey = new Map();
  const staleScopes = new Set(markedKeys.list().map(getScope));
  const enqueueTask = createSerialQueue();

  function markScope(scope) {
    staleScopes.add(scope);
    if (scope !== LIBRARY_SCOPE) markedKeys.add(getItemsKey(scope));
  }

  /** Drawing and erasing must stay cheap, so a local edit is examined only if it can matter. */
  function canAffectContainers(revision) {
    if (!revision.notebookId) return true;
    if (!revision.isTombstone) return containers.isInDeletedContainer(revision);
    return getRecordType(revision.type).isContainer || containers.hasRecoveredIds(revision.notebookId);
  }

  function markRevisions(revisions) {
    for (const key of new Set(revisions.map(getPartitionKey))) {
      markScope(getScope(key));
      if (key !== LIBRARY_KEY && store.findLoadedPartition(key).conflicts.size > 0) markedKeys.add(key);
    }
    for (const { type, id, isTombstone } of revisions) {
      if (type === 'notebook' && (isTombstone || containers.hasRecoveredIds(id))) markScope(id);
    }
  }

  function refreshNotebook(notebookId) {
    const keys = [
      getItemsKey(notebookId),
      ...markedKeys.list().filter((key) => getScope(key) === notebookId),
    ];
    return store.withPartitions(keys, async (partitions) => {
      await containers.refreshNotebook(notebookId, partitions[0]);
      for (const { key, conflicts } of partitions) {
        resolutionsByKey.set(key, [...conflicts.values()]);
        if (conflicts.size === 0 && !staleScopes.has(notebookId)) markedKeys.delete(key);
      }
    });
  }

  async function refreshStaleScopes() {
    if (staleScopes.size === 0) return;
    for (const scope of [...staleScopes]) {
      staleScopes.delete(scope);
      if (scope === LIBRARY_SCOPE) continue;
      await refreshNotebook(scope).catch((error) => console.warn(`cannot examine notebook ${scope}`, error));
    }
    if (ledger.isInitialized()) containers.refreshFolders();
    resolutionsByKey.set(LIBRARY_KEY, [...store.libraryPartition.conflicts.values()]);
    state.setState({ conflicts: groupConflicts([...resolutionsByKey.values()].flat()) });
  }

  /** Resolves when the conflicts and recovered containers reflect every change so far. */
  function refreshConflicts() {
    return enqueueTask(refreshStaleScopes);
  }

  store.subscribeBeforeWrite(({ origin, revisions, affectsConflicts }) => {
    if (origin === 'remote') {
      // The sync run refreshes once it has merged the whole scope.
      markRevisions(revisions);
    } else if (affectsConflicts || (ledger.isInitialized() && revisions.some(canAffectContainers))) {
      markRevisions(revisions);
      refreshConflicts();
    }
  });

  markScope(LIBRARY_SCOPE);
  refreshConflicts();
  return { state, refreshConflicts };
}
