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

/** A tombstone from after `retentionStart` still needs its file. `beforeRemoval` is awaited after the scan. */
async function removeUnneededFiles(
  { store, media, sessions, itemClipboard },
  { fileNames, retentionStart, beforeRemoval },
) {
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
    if (fileNames.length === 0 || !(await scanItemRevisions(store, addReferences))) return [];
    await beforeRemoval?.();
    addReferences([...(await sessions.listHistoryRecords()), ...itemClipboard.getState().items]);

    const removedNames = [];
    for (const fileName of fileNames) {
      // An import stores its files before their records.
      const isImporting = media.isNewFile(fileName) && !deletedNames.has(fileName);
      if (neededNames.has(fileName) || isImporting || media.isRetained(fileName)) continue;
      await media.removeFile(fileName);
      removedNames.push(fileName);
    }
    return removedNames;
  } finally {
    unsubscribe();
  }
}

/**
 * Removes the local media files that nothing needs, and returns their names. A file is needed by a live,
 * trashed or conflict record, an undo history, the item clipboard, or an import or restore in progress. Removes
 * nothing if a partition is damaged. Rejects with `write-failed` while deletions are not yet on disk.
 */
export async function removeUnreferencedMedia(services) {
  const { store, media, settings, clock } = services;
  return removeUnneededFiles(services, {
    fileNames: await media.listFileNames(),
    retentionStart: settings.getState().syncEnabled ? clock.now() - SYNC_MEDIA_RETENTION_MS : Infinity,
    beforeRemoval: store.flush,
  });
}

/** Like `removeUnreferencedMedia` for `fileNames` alone, without waiting for the disk or for sync's retention. */
export function removePurgedMedia(services, fileNames) {
  return removeUnneededFiles(services, { fileNames, retentionStart: Infinity });
}
