import { createStore } from 'zustand/vanilla';

import { createPartitionPool } from './createPartitionPool';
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
import { planWrites } from './planWrites';
import { parseRecord } from '../../model/records/recordTypes';
import { createRevision, createTombstone } from '../../model/records/revisions';
import { createEmitter } from '../../utils/createEmitter';

/**
 * @typedef {{upserts?: object[], deletions?: object[]}} Change Both lists hold whole records.
 *
 * @typedef {object} StoreEvent
 * @property {'local' | 'remote'} origin 'local' for `applyChange`, 'remote' for `mergeRevisions`.
 * @property {object[]} revisions The revisions that were new, tombstones included.
 * @property {{previous?: object, current?: object}[]} updates Each affected live record, before and after.
 */

/** Opens the store of all records. An edit applies in memory at once and is then appended to disk. */
export async function openRecordStore({ fileStore, deviceId, clock }) {
  const status = createStore(() => ({ writeError: null, damagedPaths: [] }));
  const emitter = createEmitter();
  const writeQueue = createWriteQueue((writeError) => status.setState({ writeError }));
  const pool = createPartitionPool({ fileStore, writeQueue, onDamagedFiles: reportDamagedFiles });
  const libraryPartition = await pool.acquirePartition(LIBRARY_KEY);
  pool.scheduleCompaction(libraryPartition);

  function reportDamagedFiles(paths) {
    status.setState(({ damagedPaths }) => ({ damagedPaths: [...new Set([...damagedPaths, ...paths])] }));
  }

  function getPartitionOf(record) {
    return pool.getPartition(getPartitionKey(record));
  }

  function storeRevisions(candidates, origin) {
    const updatesById = new Map();
    const revisions = candidates.filter((revision) => {
      const partition = getPartitionOf(revision);
      const { previous } = updatesById.get(revision.id) ?? { previous: partition.records.get(revision.id) };
      const isNew = partition.mergeRevision(revision);
      updatesById.set(revision.id, { previous, current: partition.records.get(revision.id) });
      return isNew;
    });
    if (revisions.length === 0) return [];

    for (const [key, lineRevisions] of planWrites(revisions)) {
      const { files } = pool.getPartition(key);
      writeQueue.enqueue(() => files.appendRevisions(lineRevisions));
    }
    const updates = [...updatesById.values()].filter(({ previous, current }) => previous !== current);
    emitter.emit({ origin, revisions, updates });
    return updates;
  }

  /** Applies `change`, whose partitions must be acquired, and returns its inverse. All or nothing. */
  function applyChange({ upserts = [], deletions = [] }) {
    const author = { deviceId, now: clock.now() };
    const liveDeletions = deletions
      .map((record) => getPartitionOf(record).records.get(record.id))
      .filter(Boolean);
    const contents = [...upserts.map(parseRecord), ...liveDeletions.map(createTombstone)];
    const lastContents = new Map(contents.map((content) => [content.id, content])).values();
    const revisions = [...lastContents].map((content) =>
      createRevision(content, getPartitionOf(content).getSiblings(content.id), author),
    );
    const updates = storeRevisions(revisions, 'local');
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
    flush: writeQueue.flush,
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

    /** Merges validated `revisions` that were created elsewhere. Creates no revision. */
    async mergeRevisions(revisions) {
      await withPartitions(revisions.map(getPartitionKey), () => storeRevisions(revisions, 'remote'));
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
