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
 * `isEditorHidden` leaves out the entries for the drawing surface.
 */
export function EditorHeader({
  editor,
  notebook,
  subtitle,
  center,
  menuActions = [],
  isEditorHidden,
  children,
}) {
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
        !isEditorHidden && {
          label: notebook.kind === 'canvas' ? 'Fit to content' : 'Fit to screen',
          icon: 'fit-to-screen-outline',
          onPress: editor.view.fitToScreen,
        },
        !isEditorHidden && {
          label: 'Draw with finger',
          detail: drawWithFinger ? 'On: two fingers move the page' : 'Off: one finger moves the page',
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
