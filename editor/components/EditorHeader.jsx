import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { promptNotebookTitle } from '../../components/promptNotebookTitle';
import { StackHeader } from '../../components/StackHeader';
import { useSetting } from '../../context/ServicesContext';
import { bindActions } from '../bindActions';
import { NOTEBOOK_ACTIONS } from '../registry';

/**
 * The header of a notebook. `children` are the kind's own buttons, and `menuActions` (see `MenuSheet`)
 * its own menu entries, which come before those of every kind. `center` replaces the titles.
 */
export function EditorHeader({ editor, notebook, subtitle, center, menuActions = [], children }) {
  const { overlays, services } = editor;
  const [drawWithFinger, setDrawWithFinger] = useSetting('drawWithFinger');

  function renameNotebook() {
    promptNotebookTitle({ overlays, library: services.library, notebook });
  }

  function showMenu() {
    overlays.showOverlay(MenuSheet, {
      title: notebook.title,
      actions: [
        ...menuActions,
        ...bindActions(NOTEBOOK_ACTIONS, editor),
        {
          label: notebook.kind === 'canvas' ? 'Fit to content' : 'Fit to screen',
          icon: 'fit-to-screen-outline',
          onPress: editor.view.fitToScreen,
        },
        {
          label: 'Draw with finger',
          icon: 'gesture-tap',
          isSelected: drawWithFinger,
          onPress: () => setDrawWithFinger(!drawWithFinger),
        },
        { label: 'Rename notebook', icon: 'pencil-outline', onPress: renameNotebook },
      ],
    });
  }

  return (
    <StackHeader title={notebook.title} subtitle={subtitle} center={center} onTitlePress={renameNotebook}>
      {children}
      <IconButton icon="dots-horizontal" label="More" onPress={showMenu} />
    </StackHeader>
  );
}
