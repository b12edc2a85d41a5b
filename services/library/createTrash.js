import { includeConflictVersions } from './includeConflictVersions';
import { processNotebooks } from './processNotebooks';
import { withNotebookPartitions } from './withNotebookPartitions';
import { getRemainingDayCount } from '../../model/library/trashRetention';
import { removeUnreferencedMedia } from '../storage/removeUnreferencedMedia';

/** Deletes trashed notebooks permanently. `services` also holds what `removeUnreferencedMedia` takes. */
export function createTrash(services) {
  const { store, library, clock } = services;

  function purgeNotebook({ id, deletedAt }) {
    return withNotebookPartitions(store, id, (partitions) => {
      // The notebook may have been restored, here or by sync, while its partitions were loading.
      const notebook = library.getRecord(id);
      if (deletedAt === null || notebook?.deletedAt !== deletedAt) return;
      const contents = partitions.flatMap((partition) =>
        includeConflictVersions(partition, [...partition.records.values()]),
      );
      store.applyChange({
        deletions: [...includeConflictVersions(store.libraryPartition, [notebook]), ...contents],
      });
      // Until compaction, the deleted contents remain in the older files.
      partitions.forEach((partition) => partition.files.requestCompaction());
    });
  }

  /**
   * Tombstones each of the trashed `notebooks` with all its records, then removes the media that no record
   * refers to. `options` and the result are those of `processNotebooks`; a failure stays in the trash.
   */
  async function purgeNotebooks(notebooks, options) {
    const result = await library.throttleNotifications(() =>
      processNotebooks(notebooks, purgeNotebook, options),
    );
    // A file that cannot be removed now is still unreferenced at the next purge.
    await removeUnreferencedMedia(services).catch((error) => console.warn('media removal failed', error));
    return result;
  }

  return {
    purgeNotebooks,

    /** Purges the notebooks that have been in the trash for `TRASH_RETENTION_DAYS`. */
    async purgeExpiredNotebooks(canExpire = () => true) {
      const expiredNotebooks = library
        .getView()
        .trashedNotebooks.filter(
          (notebook) => getRemainingDayCount(notebook, clock.now()) === 0 && canExpire(notebook),
        );
      if (expiredNotebooks.length === 0) return;
      const { failures } = await purgeNotebooks(expiredNotebooks);
      failures.forEach(({ notebook, error }) => console.warn(`cannot purge notebook ${notebook.id}`, error));
    },
  };
}
