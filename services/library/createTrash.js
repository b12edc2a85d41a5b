import { includeConflictVersions } from './includeConflictVersions';
import { processNotebooks } from './processNotebooks';
import { withNotebookPartitions } from './withNotebookPartitions';
import { getRemainingDayCount } from '../../model/library/trashRetention';
import { getMediaFileNames } from '../../model/records/recordTypes';
import { removePurgedMedia, removeUnreferencedMedia } from '../storage/removeUnreferencedMedia';

/** Deletes trashed notebooks permanently. `services` also holds what `removeUnreferencedMedia` takes. */
export function createTrash(services) {
  const { store, library, clock } = services;

  /** Resolves to whether every queued write has succeeded. */
  const tryFlush = () =>
    store.flush().then(
      () => true,
      () => false,
    );

  /** Adds the notebook's media to `purge.fileNames`, and sets `purge.isDiskFull` if its tombstones did not fit. */
  function purgeNotebook({ id, deletedAt }, purge) {
    return withNotebookPartitions(store, id, async (partitions) => {
      // The notebook may have been restored, here or by sync, while its partitions were loading.
      const notebook = library.getRecord(id);
      if (deletedAt === null || notebook?.deletedAt !== deletedAt) return;
      const contents = partitions.flatMap((partition) =>
        includeConflictVersions(partition, [...partition.records.values()]),
      );
      store.applyChange({
        deletions: [...includeConflictVersions(store.libraryPartition, [notebook]), ...contents],
        isPurge: true,
      });
      contents.flatMap(getMediaFileNames).forEach((fileName) => purge.fileNames.add(fileName));
      // Until compaction, the deleted contents remain in the older files.
      partitions.forEach((partition) => partition.files.requestCompaction());
      if (await tryFlush()) return;

      purge.isDiskFull = true;
      for (const partition of partitions) await store.rewritePartition(partition);
    });
  }

  async function removeMedia({ fileNames, isDiskFull }) {
    if (isDiskFull) await removePurgedMedia(services, [...fileNames]);
    await store.flush();
    await removeUnreferencedMedia(services);
  }

  /**
   * Tombstones each of the trashed `notebooks` with all its records, then removes the media that no record
   * refers to. While writes fail, their files are removed first, to make room for the tombstones. `options`
   * and the result are those of `processNotebooks`; a failure stays in the trash.
   */
  async function purgeNotebooks(notebooks, options) {
    const purge = { fileNames: new Set(), isDiskFull: false };
    const result = await library.throttleNotifications(() =>
      processNotebooks(notebooks, (notebook) => purgeNotebook(notebook, purge), options),
    );
    // A file that cannot be removed now is still unreferenced at the next purge.
    await removeMedia(purge).catch((error) => console.warn('media removal failed', error));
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
