import isEqual from 'fast-deep-equal';

import { groupConflicts } from './groupConflicts';
import { getSurfaceId } from '../../../model/records/recordTypes';
import { deriveId } from '../../../model/records/versions';
import { AppError } from '../../../utils/AppError';
import { withNotebookSession } from '../../notebook/openNotebookSession';
import { getPartitionKey } from '../../storage/partitionKeys';

/** Returns the upserts that bring back every version of `resolution`. */
function listRestoringUpserts({ records, revisions }) {
  // An item returns at the position where it was shown. Any other record returns without the label in its name.
  return records.map((record, index) =>
    getSurfaceId(record) ? record : { ...revisions[index], id: record.id, conflict: record.conflict },
  );
}

function createKeepChange({ record, versions, resolutions }, versionIndex) {
  if (versionIndex === 0 || getSurfaceId(record)) {
    return { deletions: versions.filter((_, index) => index !== versionIndex).flat() };
  }
  return { upserts: [resolutions[0].revisions[versionIndex]], deletions: versions.slice(1).flat() };
}

/** The user's decisions on a `Conflict`. A record that changed after the list was shown is left as it is. */
export function createConflictResolver({ store, library }) {
  function deleteContents(records) {
    return withNotebookSession(store, records[0].notebookId, async (session) => {
      await session.loadInk(getSurfaceId(records[0]) ?? records[0].id);
      session.commitChange({ deletions: records });
    });
  }

  function isUnchanged(resolution) {
    const [winner] = resolution.records;
    return isEqual(store.findLoadedPartition(getPartitionKey(winner)).conflicts.get(winner.id), resolution);
  }

  /** Calls `decide` with the unchanged part of `conflict`. Rejects with `conflict-changed` if there is none. */
  function withUnchangedPart({ id, resolutions }, decide) {
    const keys = resolutions.map(({ records }) => getPartitionKey(records[0]));
    return store.withPartitions(keys, () => {
      const [unchangedPart] = groupConflicts(resolutions.filter(isUnchanged));
      if (!unchangedPart) throw new AppError('conflict-changed', `conflict ${id} was resolved or edited`);
      return decide(unchangedPart);
    });
  }

  return {
    /** Keeps one version and deletes the others. Resolves to an async function that reverts it. */
    keepVersion: (conflict, versionIndex) =>
      withUnchangedPart(conflict, (part) => {
        store.applyChange(createKeepChange(part, versionIndex));
        return () => store.loadAndApplyChange({ upserts: part.resolutions.flatMap(listRestoringUpserts) });
      }),

    /** Turns the copies of an item into items. Two devices that both do so create the same ones. */
    keepAllVersions: (conflict) =>
      withUnchangedPart(conflict, ({ versions }) => {
        const copies = versions.slice(1).flat();
        const upserts = copies.map((copy) => ({ ...copy, id: deriveId(copy.id, copy.updatedAt) }));
        store.applyChange({ upserts, deletions: copies });
      }),

    /** Overrules another device's deletion. */
    keepRecovered: (conflict) =>
      withUnchangedPart(conflict, ({ resolutions }) =>
        store.applyChange({ upserts: resolutions.map(({ revisions }) => revisions[0]) }),
      ),

    /** Confirms another device's deletion. Notebooks go to the Trash. */
    deleteRecovered: (conflict) =>
      withUnchangedPart(conflict, async ({ record, versions }) => {
        if (record.notebookId) await deleteContents(versions[0]);
        else if (record.type === 'notebook') library.moveToTrash(record.id);
        else if (record.type === 'folder') library.deleteFolder(record.id);
        else store.applyChange({ deletions: [record] });
      }),
  };
}
