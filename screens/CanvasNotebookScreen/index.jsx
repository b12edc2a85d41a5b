import { Screen } from '../../components/Screen';
import { EditorHeader } from '../../editor/components/EditorHeader';
import { EditorView } from '../../editor/components/EditorView';
import { UndoButtons } from '../../editor/components/UndoButtons';
import { useActiveSurface } from '../../editor/hooks/useActiveSurface';
import { useEditor } from '../../editor/hooks/useEditor';
import { PAGE_TOOLS } from '../../editor/registry';

export function CanvasNotebookScreen({ notebook, session, target }) {
  const { activeSurface: page } = useActiveSurface({ session, type: 'page', target });
  const editor = useEditor({ session, surface: page, tools: PAGE_TOOLS, target });
  return (
    <Screen background="pageBackground">
      <EditorHeader editor={editor} notebook={notebook} subtitle="Canvas">
        <UndoButtons session={session} />
      </EditorHeader>
      <EditorView editor={editor} />
    </Screen>
  );
}
