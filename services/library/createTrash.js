import { withNotebookContents } from './withNotebookContents';
import { getRemainingDayCount } from '../../model/library/trashRetention';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { removeUnreferencedMedia } from '../storage/removeUnreferencedMedia';

/** Deletes trashed notebooks permanently. `services` also holds what `removeUnreferencedMedia` takes. */
export function createTrash(services) {
  const { store, library, clock } = services;

  function purgeNotebook({ id, deletedAt }) {
    return withNotebookContents(store, id, (records) => {
      // The notebook may have been restored, here or by sync, while its partitions were loading.
      const notebook = library.getRecord(id);
      if (deletedAt === null || notebook?.deletedAt !== deletedAt) return;
      store.applyChange({ deletions: [notebook, ...records] });
    });
  }

  /**
   * Tombstones each of the trashed `notebooks` with all its records, then removes the media that no record
   * refers to. Resolves to `[{notebook, error}]` for those that could not be read, which stay in the trash.
   */
  async function purgeNotebooks(notebooks) {
    const yieldIfDue = createTimeSlicer();
    const failures = [];
    for (const notebook of notebooks) {
      await purgeNotebook(notebook).catch((error) => failures.push({ notebook, error }));
      await yieldIfDue();
    }
    // A file that cannot be removed now is still unreferenced at the next purge.
    await removeUnreferencedMedia(services).catch((error) => console.warn('media removal failed', error));
    return failures;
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
      const failures = await purgeNotebooks(expiredNotebooks);
      failures.forEach(({ notebook, error }) => console.warn(`cannot purge notebook ${notebook.id}`, error));
    },
  };
}
