import { Screen } from '../../components/Screen';
import { EditorHeader } from '../../editor/components/EditorHeader';
import { EditorView } from '../../editor/components/EditorView';
import { UndoButtons } from '../../editor/components/UndoButtons';
import { useActiveSurface } from '../../editor/hooks/useActiveSurface';
import { useEditor } from '../../editor/hooks/useEditor';
import { PAGE_TOOLS } from '../../editor/registry';

export function StudyNotebookScreen({ notebook, session, target }) {
  const { activeSurface: page } = useActiveSurface({ session, type: 'page', target });
  const editor = useEditor({ session, surface: page, tools: PAGE_TOOLS, target });
  return (
    <Screen background="editorBackground">
      <EditorHeader editor={editor} notebook={notebook} subtitle="Study">
        <UndoButtons session={session} />
      </EditorHeader>
      <EditorView editor={editor} />
    </Screen>
  );
}
