import { showNotebookExportSheet } from '../../../components/export/NotebookExportSheet';
import { MenuSheet } from '../../../components/MenuSheet';
import { promptNotebookTitle } from '../../../components/promptNotebookTitle';
import { runWithProgress } from '../../../components/runWithProgress';
import { showNotebookFailures } from '../../../components/showNotebookFailures';
import { quoteTitle } from '../../../model/library/quoteTitle';
import { processNotebooks } from '../../../services/library/processNotebooks';
import { formatCount } from '../../../utils/formatting';
import { AssignTagsSheet } from '../components/AssignTagsSheet';

function listIds(notebooks) {
  return notebooks.map((notebook) => notebook.id);
}

export function describeNotebooks(notebooks) {
  return notebooks.length === 1 ? quoteTitle(notebooks[0].title) : formatCount(notebooks.length, 'notebook');
}

/** An action that takes a list of notebooks serves both a card's menu and the selection bar. */
export function createNotebookActions(context) {
  const { services, overlays, navigation, folderActions, tagActions, startSelection, endSelection } = context;
  const { library } = services;

  function openNotebook(notebook, target) {
    navigation.navigate('Notebook', { notebookId: notebook.id, target });
  }

  /** The notebook takes the folder and tag of `filter`, whose other parts are cleared so that it is listed. */
  async function createNotebook(kind, filter) {
    const tagIds = filter.tagId ? [filter.tagId] : [];
    openNotebook(await library.createNotebook({ kind, folderId: filter.folderId, tagIds }));
    filter.setKind(null);
    filter.setSearchText('');
  }

  async function moveNotebooks(notebooks) {
    const subject = describeNotebooks(notebooks);
    const destination = await folderActions.chooseDestination({
      subject,
      sourceFolderIds: notebooks.map((notebook) => notebook.folderId),
    });
    if (!destination) return;
    endSelection();
    library.moveNotebooks(listIds(notebooks), destination.id);
    overlays.showToast(`${subject} moved to ${destination.name}`);
  }

  function assignTags(notebooks) {
    overlays.showOverlay(AssignTagsSheet, {
      subject: describeNotebooks(notebooks),
      notebookIds: listIds(notebooks),
      onCreateTag: tagActions.createTag,
    });
  }

  async function duplicateNotebooks(notebooks) {
    endSelection();
    const { completed, failures } = await runWithProgress(overlays, 'Duplicating…', (options) =>
      processNotebooks(notebooks, ({ id }) => library.duplicateNotebook(id), options),
    );
    if (completed.length > 0) overlays.showToast(`${describeNotebooks(completed)} duplicated`);
    if (failures.length > 0) showNotebookFailures(overlays, 'duplicate', failures);
  }

  function deleteNotebooks(notebooks) {
    endSelection();
    library.moveToTrash(...listIds(notebooks));
    overlays.showUndoToast(`${describeNotebooks(notebooks)} moved to Trash`, () =>
      library.restoreFromTrash(...listIds(notebooks)),
    );
  }

  function toggleIndexed({ id, title, indexed }) {
    library.updateRecord(id, { indexed: !indexed });
    overlays.showToast(`${quoteTitle(title)} ${indexed ? 'left out of' : 'allowed in'} system search`);
  }

  function showNotebookMenu(notebook) {
    overlays.showOverlay(MenuSheet, {
      title: notebook.title,
      actions: [
        {
          label: 'Rename',
          icon: 'pencil-outline',
          onPress: () => promptNotebookTitle({ overlays, library, notebook }),
        },
        { label: 'Move', icon: 'folder-move-outline', onPress: () => moveNotebooks([notebook]) },
        { label: 'Tags', icon: 'pound', onPress: () => assignTags([notebook]) },
        { label: 'Duplicate', icon: 'content-copy', onPress: () => duplicateNotebooks([notebook]) },
        {
          label: 'Export',
          icon: 'export-variant',
          onPress: () => showNotebookExportSheet({ overlays, store: services.store, notebook }),
        },
        {
          label: notebook.indexed ? 'Leave out of system search' : 'Allow in system search',
          icon: notebook.indexed ? 'magnify-minus-outline' : 'magnify-plus-outline',
          onPress: () => toggleIndexed(notebook),
        },
        { label: 'Select', icon: 'check-circle-outline', onPress: () => startSelection([notebook]) },
        {
          label: 'Delete',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteNotebooks([notebook]),
        },
      ],
    });
  }

  return {
    openNotebook,
    createNotebook,
    moveNotebooks,
    assignTags,
    duplicateNotebooks,
    deleteNotebooks,
    showNotebookMenu,
  };
}
