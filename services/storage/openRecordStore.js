import { createStore } from 'zustand/vanilla';

import { addNotebookPlaceholders, addSurfacePlaceholders } from './addPlaceholders';
import { createPartitionPool } from './createPartitionPool';
import { createUpdateCollector } from './createUpdateCollector';
import { createWriteQueue } from './createWriteQueue';
import {
  getInkDirectory,
  getInkKey,
  getItemsKey,
  getNotebookId,
  getPartitionKey,
  LIBRARY_KEY,
  NOTEBOOKS_DIRECTORY,
} from './partitionKeys';
import { planRevisions } from './planRevisions';
import { planWrites } from './planWrites';
import { createRestoredRevisions } from '../../model/records/revisions';
import { groupBy } from '../../utils/collections';
import { createEmitter } from '../../utils/createEmitter';

/**
 * @typedef {{upserts?: object[], deletions?: object[], baseVector?: object}} Change Both lists hold whole
 *   records. With `baseVector`, the one upsert supersedes only the revisions that this vector covers.
 *
 * @typedef {object} StoreEvent
 * @property {'local' | 'remote'} origin 'local' if this device created the revisions.
 * @property {object[]} revisions The revisions that were new, tombstones included.
 * @property {{previous?: object, current?: object}[]} updates Each affected live record, before and after.
 * @property {boolean} affectsConflicts One of the records had or now has a conflict.
 */

/** Opens the store of all records. An edit applies in memory at once and is then appended to disk. */
export async function openRecordStore({ fileStore, deviceId, clock }) {
  const status = createStore(() => ({ writeError: null, damagedPaths: [] }));
  const emitter = createEmitter();
  const beforeWriteEmitter = createEmitter();
  const recoveredIds = new Set();
  const writeQueue = createWriteQueue((writeError) => status.setState({ writeError }));
  const pool = createPartitionPool({
    fileStore,
    writeQueue,
    recoveredIds,
    onDamagedPartition: handleDamagedPartition,
  });
  const libraryPartition = await pool.acquirePartition(LIBRARY_KEY);
  pool.scheduleCompaction(libraryPartition);

  async function handleDamagedPartition(partition) {
    const paths = partition.files.damagedPaths;
    status.setState(({ damagedPaths }) => ({ damagedPaths: [...new Set([...damagedPaths, ...paths])] }));
    if (partition.key === LIBRARY_KEY) await addNotebookPlaceholders(fileStore, partition);
    else if (partition.key === getItemsKey(getNotebookId(partition.key)))
      await addSurfacePlaceholders(fileStore, partition, libraryPartition);
  }

  function getPartitionOf(record) {
    return pool.getPartition(getPartitionKey(record));
  }

  function getAuthor() {
    return { deviceId, now: clock.now() };
  }

  /** Merges `candidates`, queues the new ones for writing, and returns the `StoreEvent`. */
  function storeRevisions(candidates, origin) {
    const collector = createUpdateCollector();
    const revisions = candidates.filter((revision) => {
      const partition = getPartitionOf(revision);
      if (origin === 'local') recoveredIds.delete(revision.id);
      return collector.trackRecord(partition, revision.id, () => partition.mergeRevision(revision));
    });
    const event = { origin, revisions, ...collector.getResult() };
    if (revisions.length === 0) return event;

    beforeWriteEmitter.emit(event);
    for (const [key, lineRevisions] of planWrites(revisions)) {
      const { files } = pool.getPartition(key);
      writeQueue.enqueue(() => files.appendRevisions(lineRevisions));
    }
    emitter.emit(event);
    return event;
  }

  /** Applies `change`, whose partitions must be acquired, and returns its inverse. All or nothing. */
  function applyChange(change) {
    const { updates } = storeRevisions(planRevisions(change, getPartitionOf, getAuthor()), 'local');
    return {
      upserts: updates.filter(({ previous }) => previous).map(({ previous }) => previous),
      deletions: updates.filter(({ previous }) => !previous).map(({ current }) => current),
    };
  }

  /** Acquires the partitions `keys` for the duration of `callback(partitions)` and returns its result. */
  async function withPartitions(keys, callback) {
    const partitions = [];
    try {
      for (const key of new Set(keys)) partitions.push(await pool.acquirePartition(key));
      return await callback(partitions);
    } finally {
      partitions.forEach(pool.releasePartition);
    }
  }

  return {
    deviceId,
    libraryPartition,
    /** Zustand store of `{writeError, damagedPaths}`. */
    status,
    /** Calls the listener with a `StoreEvent` after each change in memory. */
    subscribe: emitter.subscribe,
    /** Like `subscribe`, but a task that the listener passes to `enqueueWrite` runs before the event is saved. */
    subscribeBeforeWrite: beforeWriteEmitter.subscribe,
    enqueueWrite: writeQueue.enqueue,
    flush: writeQueue.flush,
    findLoadedPartition: pool.findLoadedPartition,
    acquirePartition: pool.acquirePartition,
    releasePartition: pool.releasePartition,
    withPartitions,
    applyChange,

    /** Like `applyChange`, for a change whose partitions may not be loaded. */
    loadAndApplyChange({ upserts = [], deletions = [] }) {
      return withPartitions([...upserts, ...deletions].map(getPartitionKey), () =>
        applyChange({ upserts, deletions }),
      );
    },

    /** Merges `revisions` from another device, validated by `parseRevision`. Resolves to the `StoreEvent`. */
    mergeRevisions(revisions) {
      return withPartitions(revisions.map(getPartitionKey), () => storeRevisions(revisions, 'remote'));
    },

    /**
     * Restores missing and deleted records as new edits, and leaves live ones alone. `savedRevisions` come
     * from `listLiveRevisions`, are validated by `parseRevision`, and hold all revisions of each of their
     * ids. Resolves to the revisions that it created.
     */
    restoreRecords(savedRevisions) {
      return withPartitions(savedRevisions.map(getPartitionKey), () => {
        const revisions = [...groupBy(savedRevisions, ({ id }) => id)].flatMap(([id, group]) =>
          createRestoredRevisions(group, getPartitionOf(group[0]).getSiblings(id), getAuthor()),
        );
        return storeRevisions(revisions, 'local').revisions;
      });
    },

    /** Sets whether the deleted container `id` in the partition `key` is shown, because it has live contents. */
    setIsRecovered(key, id, isRecovered) {
      if (isRecovered) recoveredIds.add(id);
      else recoveredIds.delete(id);
      const partition = pool.findLoadedPartition(key);
      if (!partition?.deletedContainers.has(id) || partition.records.has(id) === isRecovered) return;

      const collector = createUpdateCollector();
      collector.trackRecord(partition, id, () => partition.resolveRecord(id));
      const revision = partition.records.get(id) ?? partition.deletedContainers.get(id);
      emitter.emit({ origin: 'remote', revisions: [revision], ...collector.getResult() });
    },

    /** Returns the id of every notebook that has stored contents, whether it is live or deleted. */
    async listNotebookIds() {
      const loadedIds = pool.listLoadedKeys().map(getNotebookId).filter(Boolean);
      return [...new Set([...(await fileStore.list(NOTEBOOKS_DIRECTORY)), ...loadedIds])];
    },

    /** Returns the keys of the items partition and every ink partition of a notebook. */
    async listPartitionKeys(notebookId) {
      const inkDirectory = getInkDirectory(notebookId);
      const loadedKeys = pool.listLoadedKeys().filter((key) => key.startsWith(inkDirectory));
      const storedKeys = (await fileStore.list(inkDirectory)).map((surfaceId) =>
        getInkKey(notebookId, surfaceId),
      );
      return [...new Set([getItemsKey(notebookId), ...storedKeys, ...loadedKeys])];
    },
  };
}
