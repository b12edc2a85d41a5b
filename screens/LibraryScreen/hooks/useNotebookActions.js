import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { MenuSheet } from '../../../components/MenuSheet';
import { promptNotebookTitle } from '../../../components/promptNotebookTitle';
import { useOverlays } from '../../../context/OverlaysContext';
import { useServices } from '../../../context/ServicesContext';
import { CreateSheet } from '../components/KindButtons';

function createNotebookActions({ library, overlays, navigation }) {
  function openNotebook(notebook) {
    navigation.navigate('Notebook', { notebookId: notebook.id });
  }

  async function createNotebook(kind) {
    openNotebook(await library.createNotebook({ kind }));
  }

  async function showCreateSheet() {
    const kind = await overlays.showOverlay(CreateSheet);
    if (kind) await createNotebook(kind);
  }

  function deleteNotebook(notebook) {
    library.moveToTrash(notebook.id);
    overlays.showUndoToast(`“${notebook.title}” moved to Trash`, () => library.restoreFromTrash(notebook.id));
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
        {
          label: 'Delete',
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => deleteNotebook(notebook),
        },
      ],
    });
  }

  return { openNotebook, createNotebook, showCreateSheet, showNotebookMenu };
}

export function useNotebookActions() {
  const { library } = useServices();
  const overlays = useOverlays();
  const navigation = useNavigation();
  return useMemo(
    () => createNotebookActions({ library, overlays, navigation }),
    [library, overlays, navigation],
  );
}
