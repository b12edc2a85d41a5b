import { ZoomLabel } from './components/ZoomLabel';
import { useLayout } from '../../components/hooks/useLayout';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { EditorHeader } from '../../editor/components/EditorHeader';
import { EditorView } from '../../editor/components/EditorView';
import { EmptySurfaceHint } from '../../editor/components/EmptySurfaceHint';
import { UndoButtons } from '../../editor/components/UndoButtons';
import { useActiveSurface } from '../../editor/hooks/useActiveSurface';
import { useEditor } from '../../editor/hooks/useEditor';
import { MentorButton } from '../../editor/mentor/MentorButton';
import { PAGE_TOOLS } from '../../editor/registry';

const EMPTY_HINT = {
  icon: 'draw',
  title: 'Write anywhere',
  message: 'Tap + for sticky notes and more.\nUse two fingers to move and zoom.',
};

export function CanvasNotebookScreen({ notebook, session, target }) {
  const { activeSurface: page, openSurface } = useActiveSurface({ session, type: 'page', target });
  const editor = useEditor({ session, surface: page, tools: PAGE_TOOLS, target });
  const { isTablet } = useLayout();
  const { viewport, changeZoom, fitToScreen } = editor.view;
  const menuActions = [
    { label: 'Zoom in', icon: 'magnify-plus-outline', onPress: () => changeZoom((scale) => scale * 2) },
    { label: 'Zoom out', icon: 'magnify-minus-outline', onPress: () => changeZoom((scale) => scale / 2) },
    { label: 'Zoom to 100%', icon: 'magnify-scan', onPress: () => changeZoom(() => 1) },
  ];

  return (
    <Screen background="pageBackground">
      <EditorHeader
        editor={editor}
        notebook={notebook}
        subtitle={<ZoomLabel viewport={viewport} />}
        menuActions={menuActions}
      >
        {isTablet && <IconButton icon="fit-to-screen-outline" label="Fit to content" onPress={fitToScreen} />}
        <UndoButtons session={session} editor={editor} onOpenSurface={openSurface} />
        <MentorButton editor={editor} />
      </EditorHeader>
      <EditorView editor={editor} />
      <EmptySurfaceHint editor={editor} {...EMPTY_HINT} />
    </Screen>
  );
}
