import { openPartition } from './openPartition';
import { AppError } from '../../utils/AppError';

/** Keeps one in-memory copy of each partition for as long as it is acquired or has queued writes. */
export function createPartitionPool({ fileStore, writeQueue, recoveredIds, onDamagedPartition }) {
  const entries = new Map();

  async function loadPartition(key) {
    const partition = await openPartition(fileStore, key, recoveredIds);
    if (partition.isDamaged) await onDamagedPartition(partition);
    return partition;
  }

  async function compactPartition(partition) {
    if (!partition.files.needsCompaction()) return;
    try {
      await partition.files.writeSnapshot(partition.listRevisions());
    } catch (error) {
      // The journals still hold every revision, so a full disk must not block the queue here.
      console.warn(`compaction of ${partition.key} failed`, error);
    }
  }

  return {
    async acquirePartition(key) {
      if (!entries.has(key))
        entries.set(key, { referenceCount: 0, loading: loadPartition(key), partition: null });
      const entry = entries.get(key);
      entry.referenceCount += 1;
      try {
        entry.partition = await entry.loading;
      } catch (error) {
        entries.delete(key);
        throw error;
      }
      return entry.partition;
    },

    releasePartition(partition) {
      const entry = entries.get(partition.key);
      // The reference is dropped behind the queued writes, so a reload never misses one of them.
      writeQueue.enqueue(async () => {
        if (entry.referenceCount === 1) await compactPartition(partition);
        entry.referenceCount -= 1;
        if (entry.referenceCount === 0) entries.delete(partition.key);
      });
    },

    scheduleCompaction(partition) {
      writeQueue.enqueue(() => compactPartition(partition));
    },

    getPartition(key) {
      const partition = entries.get(key)?.partition;
      if (!partition) throw new AppError('partition-not-loaded', `partition "${key}" must be acquired first`);
      return partition;
    },

    findLoadedPartition: (key) => entries.get(key)?.partition,
    listLoadedKeys: () => [...entries.keys()],
  };
}
