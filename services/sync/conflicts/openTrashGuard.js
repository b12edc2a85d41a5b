import { getRemainingDayCount } from '../../../model/library/trashRetention';
import { appendConflictLabel } from '../../../model/records/conflictLabel';
import { openMarkerSet } from '../openMarkerSet';

function isMoveToTrash({ previous, current }) {
  return previous?.type === 'notebook' && !previous.deletedAt && Boolean(current?.deletedAt);
}

function isEdit(revision) {
  return !revision.isTombstone && !revision.restoredFrom;
}

/**
 * Takes a notebook out of the Trash, as "(conflict)", if it was edited on one device and trashed on another.
 * Otherwise the Trash would expire work that its user never saw. Trashing leaves the contents' version
 * vectors alone, so only those two devices can tell, and this conflict is written rather than derived.
 */
export async function openTrashGuard({ store, fileStore, ledger, outbox, clock }) {
  const locallyTrashedIds = await openMarkerSet({ store, fileStore }, 'sync/trashed');
  const remotelyEditedIds = await openMarkerSet({ store, fileStore }, 'sync/edited-in-trash');
  /** The ids of the live edited records, by notebook. They are unknown after a restart, so the notebook's id stands in. */
  const editedRecordIds = new Map(remotelyEditedIds.list().map((id) => [id, new Set([id])]));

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

  /** A record that a later batch deletes is no work to keep. The first sync replays every such record. */
  function trackRemoteEdits({ revisions, updates }) {
    for (const { id, notebookId } of revisions.filter(isEdit)) {
      if (!locallyTrashedIds.has(notebookId)) continue;
      remotelyEditedIds.add(notebookId);
      editedRecordIds.set(notebookId, (editedRecordIds.get(notebookId) ?? new Set()).add(id));
    }
    for (const { previous, current } of updates) {
      if (!current) editedRecordIds.get(previous.notebookId)?.delete(previous.id);
    }
  }

  // A notebook stays open, and editable, when another device's move to the Trash arrives.
  store.subscribe(({ origin, revisions }) => {
    if (origin !== 'local' || !ledger.isInitialized()) return;
    const editedIds = revisions.filter(isEdit).map(({ notebookId }) => notebookId);
    restoreNotebooks(editedIds.filter((id) => id in ledger.getTrashArrivalTimes()));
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
      trackRemoteEdits({ revisions, updates });
    },

    /** Call after a pull. The library is merged last, and shows whether an edit followed a restore. */
    restoreEditedNotebooks() {
      restoreNotebooks(
        remotelyEditedIds
          .list()
          .filter((id) => locallyTrashedIds.has(id) && editedRecordIds.get(id).size > 0),
      );
      editedRecordIds.clear();
      remotelyEditedIds.list().forEach(remotelyEditedIds.delete);
    },
  };
}
