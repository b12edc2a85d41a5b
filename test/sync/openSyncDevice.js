import { createLibrary } from '../../services/library/createLibrary';
import { withNotebookSession } from '../../services/notebook/openNotebookSession';
import { openMediaFiles } from '../../services/storage/openMediaFiles';
import { openRecordStore } from '../../services/storage/openRecordStore';
import { LIBRARY_KEY } from '../../services/storage/partitionKeys';
import { openSyncEngine } from '../../services/sync/openSyncEngine';

/** Launches storage and the sync engine of one device, without timers or screens. */
export async function openSyncDevice(options) {
  const { fileStore, deviceId, clock, mediaStore, compaction } = options;
  const store = await openRecordStore({ fileStore, deviceId, clock });
  const media = await openMediaFiles(fileStore);
  const engine = await openSyncEngine({ store, fileStore, media, clock, compaction });

  /** Resolves to the concatenated results of `readPartition(partition)` for every partition. */
  async function readPartitions(readPartition) {
    await engine.conflictMonitor.refreshConflicts();
    const keys = await Promise.all((await store.listNotebookIds()).map(store.listPartitionKeys));
    return store.withPartitions([LIBRARY_KEY, ...keys.flat()], (partitions) =>
      partitions.flatMap(readPartition),
    );
  }

  return {
    ...options,
    store,
    media,
    engine,
    library: createLibrary({ store, clock }),
    readPartitions,
    runSync: () => engine.runSync(mediaStore),
    withSession: (notebookId, callback) => withNotebookSession(store, notebookId, callback),
    saveRecords: (...upserts) => store.loadAndApplyChange({ upserts }),

    async readRecords(type) {
      const records = await readPartitions((partition) => [...partition.records.values()]);
      return records.filter((record) => record.type === type);
    },

    async readConflicts() {
      await engine.conflictMonitor.refreshConflicts();
      return engine.conflictMonitor.state.getState().conflicts;
    },

    async restartDevice(overrides) {
      await store.flush();
      return openSyncDevice({ ...options, ...overrides });
    },
  };
}
