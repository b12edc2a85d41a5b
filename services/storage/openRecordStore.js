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
import { createRepeatedRevisions, createRestoredRevisions } from '../../model/records/revisions';
import { computeTextChecksum } from '../../utils/checksum';
import { groupBy, indexById } from '../../utils/collections';
import { createEmitter } from '../../utils/createEmitter';

/**
 * @typedef {{upserts?: object[], deletions?: object[], baseVector?: object, isPurge?: boolean}} Change Both lists
 *   hold whole records. With `baseVector`, the one upsert supersedes only the revisions that this vector covers.
 *   `isPurge` marks the deletion of a whole notebook.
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

  /** A damaged file may hold later counters of this device, which would dominate an edit that reused one. */
  function getAuthor({ isDamaged, files }) {
    const suffix = isDamaged ? `-${computeTextChecksum(files.damagedPaths.join())}` : '';
    return { deviceId: deviceId + suffix, now: clock.now() };
  }

  /**
   * Merges `candidates` and queues the new ones for writing. Returns the `StoreEvent` as `event`, and as
   * `directUpdates` its updates without the conflict copies that only moved out of the way.
   */
  function storeRevisions(candidates, origin) {
    const collector = createUpdateCollector();
    const partitions = new Set();
    const revisions = candidates.filter((revision) => {
      const partition = getPartitionOf(revision);
      partitions.add(partition);
      if (origin === 'local') recoveredIds.delete(revision.id);
      return collector.trackRecord(partition, revision.id, () => partition.mergeRevision(revision));
    });
    const directUpdates = collector.getResult().updates;
    for (const partition of partitions) {
      for (const id of partition.updateCopyOffsets())
        collector.trackRecord(partition, id, () => partition.resolveRecord(id));
    }
    const event = { origin, revisions, ...collector.getResult() };
    if (revisions.length > 0) publishEvent(event);
    return { event, directUpdates };
  }

  function publishEvent(event) {
    beforeWriteEmitter.emit(event);
    for (const [key, lineRevisions] of planWrites(event.revisions)) {
      const { files } = pool.getPartition(key);
      writeQueue.enqueue(() => files.appendRevisions(lineRevisions));
    }
    emitter.emit(event);
  }

  /** Applies `change`, whose partitions must be acquired, and returns its inverse. All or nothing. */
  function applyChange(change) {
    const updates = storeRevisions(planRevisions(change, getPartitionOf, getAuthor), 'local').directUpdates;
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

    /**
     * Frees the files of an acquired `partition` ahead of the write queue, and queues its revisions to be saved
     * again. A kill in between loses them, so this is only for a purged notebook on a full disk.
     */
    async rewritePartition(partition) {
      await partition.files.removeIntactFiles();
      writeQueue.enqueue(() => partition.files.writeSnapshot(partition.listRevisions()));
    },

    /** Like `applyChange`, for a change whose partitions may not be loaded. */
    loadAndApplyChange({ upserts = [], deletions = [] }) {
      return withPartitions([...upserts, ...deletions].map(getPartitionKey), () =>
        applyChange({ upserts, deletions }),
      );
    },

    /** Merges `revisions` from another device, validated by `parseRevision`. Resolves to the `StoreEvent`. */
    mergeRevisions(revisions) {
      return withPartitions(revisions.map(getPartitionKey), () => storeRevisions(revisions, 'remote').event);
    },

    /**
     * Restores missing and deleted records as new edits, and leaves live ones alone. `savedRevisions` come
     * from `listLiveRevisions`, are validated by `parseRevision`, and hold all revisions of each of their
     * ids. Resolves to the revisions that it created.
     */
    restoreRecords(savedRevisions) {
      return withPartitions(savedRevisions.map(getPartitionKey), () => {
        const revisions = [...groupBy(savedRevisions, ({ id }) => id)].flatMap(([id, group]) => {
          const partition = getPartitionOf(group[0]);
          return createRestoredRevisions(group, partition.getSiblings(id), getAuthor(partition));
        });
        return storeRevisions(revisions, 'local').event.revisions;
      });
    },

    /** Saves each version of `records` again, unchanged, as an edit of this device. A tombstone may name a record. */
    repeatRecords(records) {
      return withPartitions(records.map(getPartitionKey), () => {
        const revisions = [...indexById(records).values()].flatMap((record) => {
          const partition = getPartitionOf(record);
          const siblings = partition.getSiblings(record.id);
          return createRepeatedRevisions(siblings, siblings, getAuthor(partition));
        });
        storeRevisions(revisions, 'local');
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
