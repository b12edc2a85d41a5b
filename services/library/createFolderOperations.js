import { includeConflictVersions } from './includeConflictVersions';
import { AppError } from '../../utils/AppError';
import { createId } from '../../utils/createId';

export function createFolderOperations({ store, clock, getRecord, getView, updateRecords }) {
  return {
    createFolder({ name, parentId = null }) {
      const id = createId();
      store.applyChange({ upserts: [{ id, type: 'folder', name, parentId }] });
      return getRecord(id);
    },

    /** Throws `folder-cycle` if `parentId` is `folderId` or one of its descendants. */
    moveFolder(folderId, parentId) {
      if (getView().folderTree.getSubtreeIds(folderId).has(parentId)) {
        throw new AppError('folder-cycle', `parentId ${parentId} is in the subtree of folderId ${folderId}`);
      }
      updateRecords([folderId], { parentId });
    },

    /**
     * Deletes a folder and its descendants and moves their notebooks to the trash, as one change.
     * Returns a function that reverts it.
     */
    deleteFolder(folderId) {
      const view = getView();
      const folders = [...view.folderTree.getSubtreeIds(folderId)].map(getRecord).filter(Boolean);
      const notebookIds = view.getSubtreeNotebooks(folderId).map(({ id }) => id);
      store.applyChange({
        upserts: notebookIds.map((id) => ({ ...getRecord(id), deletedAt: clock.now() })),
        deletions: includeConflictVersions(store.libraryPartition, folders),
      });
      return function revertDeletion() {
        store.applyChange({ upserts: folders });
        updateRecords(notebookIds, { deletedAt: null });
      };
    },
  };
}
