import { getRemainingDayCount } from '../../../model/library/trashRetention';
import { appendConflictLabel } from '../../../model/records/conflictLabel';
import { openMarkerSet } from '../openMarkerSet';

function isMoveToTrash({ previous, current }) {
  return previous?.type === 'notebook' && !previous.deletedAt && Boolean(current?.deletedAt);
}

function listEditedNotebookIds(revisions) {
  return revisions
    .filter((revision) => !revision.isTombstone && !revision.restoredFrom)
    .map((revision) => revision.notebookId);
}

/**
 * Takes a notebook out of the Trash, as "(conflict)", if it was edited on one device and trashed on another.
 * Otherwise the Trash would expire work that its user never saw. Trashing leaves the contents' version
 * vectors alone, so only those two devices can tell, and this conflict is written rather than derived.
 */
export async function openTrashGuard({ store, fileStore, ledger, outbox, clock }) {
  const locallyTrashedIds = await openMarkerSet({ store, fileStore }, 'sync/trashed');
  const remotelyEditedIds = await openMarkerSet({ store, fileStore }, 'sync/edited-in-trash');

  function restoreNotebooks(ids) {
    const notebooks = [...new Set(ids)]
      .map((id) => store.libraryPartition.records.get(id))
      .filter((notebook) => notebook?.deletedAt);
    store.applyChange({
      upserts: notebooks.map((notebook) => appendConflictLabel({ ...notebook, deletedAt: null })),
    });
  }

  /** Returns whether a restore, from a backup or from the Trash, is concurrent with the notebook's move there. */
  function hasConcurrentRestore({ id }) {
    return store.libraryPartition
      .getSiblings(id)
      .some(({ restoredFrom, deletedAt }) => restoredFrom && deletedAt === null);
  }

  // A notebook stays open, and editable, when another device's move to the Trash arrives.
  store.subscribe(({ origin, revisions }) => {
    if (origin !== 'local' || !ledger.isInitialized()) return;
    restoreNotebooks(listEditedNotebookIds(revisions).filter((id) => id in ledger.getTrashArrivalTimes()));
  });

  store.subscribeBeforeWrite(({ origin, updates }) => {
    for (const { previous, current } of updates) {
      const { id, type } = current ?? previous;
      if (type !== 'notebook' || previous?.deletedAt === current?.deletedAt) continue;
      // Before the first sync, a notebook from a backup may already have newer work on the drive.
      if (!ledger.isInitialized()) {
        locallyTrashedIds.setIsPresent(id, isMoveToTrash({ previous, current }));
        continue;
      }
      locallyTrashedIds.setIsPresent(id, origin === 'local' && Boolean(current?.deletedAt));
      if (origin === 'remote' && current?.deletedAt) ledger.getTrashArrivalTimes()[id] = clock.now();
      else delete ledger.getTrashArrivalTimes()[id];
    }
  });

  return {
    /** Another device's clock set `deletedAt`, so the retention period must also pass on this one's. */
    canExpire({ id }) {
      const deletedAt = ledger.getTrashArrivalTimes()[id] ?? 0;
      return getRemainingDayCount({ deletedAt }, clock.now()) === 0;
    },

    /** Call with the `StoreEvent` of each merge. */
    handleMerge({ revisions, updates }) {
      const trashedNotebooks = updates.filter(isMoveToTrash).map(({ current }) => current);
      store.applyChange({
        upserts: trashedNotebooks
          .filter(hasConcurrentRestore)
          .map((notebook) => ({ ...notebook, deletedAt: null })),
      });
      restoreNotebooks(trashedNotebooks.map(({ id }) => id).filter((id) => outbox.listScopes().includes(id)));
      listEditedNotebookIds(revisions).filter(locallyTrashedIds.has).forEach(remotelyEditedIds.add);
    },

    /** Call after a pull. The library is merged last, and shows whether an edit followed a restore. */
    restoreEditedNotebooks() {
      restoreNotebooks(remotelyEditedIds.list().filter(locallyTrashedIds.has));
      remotelyEditedIds.list().forEach(remotelyEditedIds.delete);
    },
  };
}
