import { getSurfaceId } from '../../../model/records/recordTypes';
import { deriveId } from '../../../model/records/versions';
import { withNotebookSession } from '../../notebook/openNotebookSession';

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

/** The user's decisions on a `Conflict`. A version that arrived after the list was shown is left in place. */
export function createConflictResolver({ store, library }) {
  function deleteContents(records) {
    return withNotebookSession(store, records[0].notebookId, async (session) => {
      await session.loadInk(getSurfaceId(records[0]) ?? records[0].id);
      session.commitChange({ deletions: records });
    });
  }

  return {
    /** Keeps one version and deletes the others. Resolves to an async function that reverts it. */
    async keepVersion(conflict, versionIndex) {
      await store.loadAndApplyChange(createKeepChange(conflict, versionIndex));
      return () => store.loadAndApplyChange({ upserts: conflict.resolutions.flatMap(listRestoringUpserts) });
    },

    /** Turns the copies of an item into items. Two devices that both do so create the same ones. */
    keepAllVersions({ versions }) {
      const copies = versions.slice(1).flat();
      const upserts = copies.map((copy) => ({ ...copy, id: deriveId(copy.id, copy.updatedAt) }));
      return store.loadAndApplyChange({ upserts, deletions: copies });
    },

    /** Overrules another device's deletion. */
    keepRecovered: ({ resolutions }) =>
      store.loadAndApplyChange({ upserts: resolutions.map(({ revisions }) => revisions[0]) }),

    /** Confirms another device's deletion. Notebooks go to the Trash. */
    async deleteRecovered({ record, versions }) {
      if (record.notebookId) await deleteContents(versions[0]);
      else if (record.type === 'notebook') library.moveToTrash(record.id);
      else if (record.type === 'folder') library.deleteFolder(record.id);
      else store.applyChange({ deletions: [record] });
    },
  };
}
