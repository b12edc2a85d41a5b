import { millisecondsInDay } from 'date-fns/constants';

import { getItemsKey } from './partitionKeys';
import { getMediaFileNames } from '../../model/records/recordTypes';
import { createTimeSlicer } from '../../utils/createTimeSlicer';

/** While sync is on, an edit from an offline device can make a deleted record live again. */
export const SYNC_MEDIA_RETENTION_MS = 90 * millisecondsInDay;

/** Passes the revisions of each items partition to `onRevisions`. Returns false if an existing notebook's is damaged. */
async function scanItemRevisions(store, onRevisions) {
  const yieldIfDue = createTimeSlicer();
  for (const notebookId of await store.listNotebookIds()) {
    const isDamaged = await store.withPartitions([getItemsKey(notebookId)], ([partition]) => {
      onRevisions(partition.listRevisions());
      return partition.isDamaged;
    });
    if (isDamaged && store.libraryPartition.records.has(notebookId)) return false;
    await yieldIfDue();
  }
  return !store.libraryPartition.isDamaged;
}

/**
 * Removes the local media files that nothing needs, and returns their names. A file is needed by a live,
 * trashed or conflict record, an undo history, the item clipboard or an import in progress. Removes
 * nothing if a partition is damaged. Rejects with `write-failed` while deletions are not yet on disk.
 */
export async function removeUnreferencedMedia({ store, media, sessions, itemClipboard, settings, clock }) {
  const retentionStart = settings.getState().syncEnabled ? clock.now() - SYNC_MEDIA_RETENTION_MS : Infinity;
  const neededNames = new Set();
  const deletedNames = new Set();

  function addReferences(revisions) {
    for (const revision of revisions) {
      const isNeeded = !revision.isTombstone || revision.updatedAt > retentionStart;
      getMediaFileNames(revision).forEach((name) => (isNeeded ? neededNames : deletedNames).add(name));
    }
  }

  // An edit during the scan may add a reference to a partition that was already read.
  const unsubscribe = store.subscribe(({ revisions }) => addReferences(revisions));
  try {
    const fileNames = await media.listFileNames();
    if (fileNames.length === 0 || !(await scanItemRevisions(store, addReferences))) return [];
    await store.flush();
    addReferences([...(await sessions.listHistoryRecords()), ...itemClipboard.getState().items]);

    const removedNames = [];
    for (const fileName of fileNames) {
      // An import stores its files before their records.
      const isImporting = media.isNewFile(fileName) && !deletedNames.has(fileName);
      if (neededNames.has(fileName) || isImporting) continue;
      await media.removeFile(fileName);
      removedNames.push(fileName);
    }
    return removedNames;
  } finally {
    unsubscribe();
  }
}
