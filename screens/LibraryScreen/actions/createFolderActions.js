import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { MenuSheet } from '../../../components/MenuSheet';
import { PromptDialog } from '../../../components/PromptDialog';
import { TRASH_RETENTION_DAYS } from '../../../model/library/trashRetention';
import { MAX_FOLDER_NAME_LENGTH } from '../../../model/records/libraryTypes';
import { formatCount } from '../../../utils/formatting';
import { MoveSheet } from '../components/MoveSheet';

const NAME_FIELD = { label: 'Folder name', lengthLimit: MAX_FOLDER_NAME_LENGTH };

export function createFolderActions({ services: { library }, overlays }) {
  /** Resolves to the new folder, or to undefined if the user cancels. */
  async function createFolder(parentId) {
    const name = await overlays.showOverlay(PromptDialog, {
      ...NAME_FIELD,
      title: 'New folder',
      confirmLabel: 'Create',
    });
    return name && library.createFolder({ name, parentId });
  }

  async function renameFolder(folder) {
    const name = await overlays.showOverlay(PromptDialog, {
      ...NAME_FIELD,
      title: 'Rename folder',
      initialValue: folder.name,
    });
    if (name && name !== folder.name) library.saveDraft(folder, { name });
  }

  function chooseDestination(sheetProps) {
    return overlays.showOverlay(MoveSheet, { ...sheetProps, onCreateFolder: () => createFolder(null) });
  }

  async function moveFolder(folder) {
    const subject = `“${folder.name}”`;
    const destination = await chooseDestination({
      subject,
      sourceFolderIds: [folder.parentId],
      movedFolderId: folder.id,
    });
    if (!destination) return;
    library.moveFolder(folder.id, destination.id);
    overlays.showToast(`${subject} moved to ${destination.name}`);
  }

  function confirmDeletion(folder, notebookCount) {
    return overlays.showOverlay(ConfirmDialog, {
      title: `Delete “${folder.name}”?`,
      message: `${formatCount(notebookCount, 'notebook')} inside it will move to Trash for ${TRASH_RETENTION_DAYS} days.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  }

  async function deleteFolder(folder) {
    const notebookCount = library.getView().getSubtreeNotebooks(folder.id).length;
    if (notebookCount > 0 && !(await confirmDeletion(folder, notebookCount))) return;
    const revertDeletion = library.deleteFolder(folder.id);
    overlays.showUndoToast(`Folder “${folder.name}” deleted`, revertDeletion);
  }

  function showFolderMenu(folder) {
    overlays.showOverlay(MenuSheet, {
      title: folder.name,
      actions: [
        { label: 'Rename', icon: 'pencil-outline', onPress: () => renameFolder(folder) },
        { label: 'Move', icon: 'folder-move-outline', onPress: () => moveFolder(folder) },
        {
          label: 'Delete folder',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteFolder(folder),
        },
      ],
    });
  }

  return { createFolder, chooseDestination, showFolderMenu };
}
