import isEqual from 'fast-deep-equal';

import { groupConflicts } from './groupConflicts';
import { remapIds } from '../../../model/library/copyRecords';
import { getReferenceIds, getSurfaceId } from '../../../model/records/recordTypes';
import { getSourceId } from '../../../model/records/resolveSiblings';
import { deriveId } from '../../../model/records/versions';
import { AppError } from '../../../utils/AppError';
import { withNotebookSession } from '../../notebook/openNotebookSession';
import { getItemsKey, getPartitionKey } from '../../storage/partitionKeys';

/** Returns the upserts that bring back every version of `resolution`. */
function listRestoringUpserts({ records, revisions }) {
  // An item returns at the position where it was shown. Any other record returns without the label in its name.
  return records.map((record, index) =>
    getSurfaceId(record) ? record : { ...revisions[index], id: record.id, conflict: record.conflict },
  );
}

function createKeepChange({ record, versions, resolutions }, versionIndex, now) {
  if (versionIndex === 0 || getSurfaceId(record)) {
    return { deletions: versions.filter((_, index) => index !== versionIndex).flat() };
  }
  const revision = resolutions[0].revisions[versionIndex];
  // A notebook that this moves to the Trash gets the whole retention period, however old the conflict is.
  const keptRecord = revision.deletedAt ? { ...revision, deletedAt: now } : revision;
  return { upserts: [keptRecord], deletions: versions.slice(1).flat() };
}

/** The user's decisions on a `Conflict`. A record that changed after the list was shown is left as it is. */
export function createConflictResolver({ store, library, clock }) {
  function deleteContents(records) {
    return withNotebookSession(store, records[0].notebookId, async (session) => {
      await session.loadInk(getSurfaceId(records[0]) ?? records[0].id);
      session.commitChange({ deletions: records });
    });
  }

  /** A kept copy of an item gets the id `getNewId(copy)`. Returns the upserts that let its connectors follow. */
  function redirectReferences(copies, getNewId) {
    if (!getSurfaceId(copies[0])) return [];
    const newIds = new Map(copies.map((copy) => [copy.id, getNewId(copy)]));
    const { records } = store.findLoadedPartition(getItemsKey(copies[0].notebookId));
    return [...records.values()]
      .filter((record) => getReferenceIds(record).some((id) => newIds.has(id)))
      .map((record) => remapIds(record, newIds));
  }

  function isUnchanged(resolution) {
    const [winner] = resolution.records;
    return isEqual(store.findLoadedPartition(getPartitionKey(winner)).conflicts.get(winner.id), resolution);
  }

  /** Calls `decide` with the unchanged part of `conflict`. Rejects with `conflict-changed` if there is none. */
  function withUnchangedPart({ id, record, resolutions }, decide) {
    const keys = [getPartitionKey(record), ...(record.notebookId ? [getItemsKey(record.notebookId)] : [])];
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
        store.applyChange(createKeepChange(part, versionIndex, clock.now()));
        if (versionIndex > 0)
          store.applyChange({ upserts: redirectReferences(part.versions[versionIndex], getSourceId) });
        return () => store.loadAndApplyChange({ upserts: part.resolutions.flatMap(listRestoringUpserts) });
      }),

    /** Turns the copies of an item into items. Two devices that both do so create the same ones. */
    keepAllVersions: (conflict) =>
      withUnchangedPart(conflict, ({ versions }) => {
        const copies = versions.slice(1).flat();
        const getNewId = (copy) => deriveId(copy.id, copy.updatedAt);
        const items = copies.map((copy) => ({ ...copy, id: getNewId(copy) }));
        store.applyChange({
          upserts: [...items, ...redirectReferences(copies, getNewId)],
          deletions: copies,
        });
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
