import { NotePane } from './components/NotePane';
import { PdfPane } from './components/PdfPane';
import { StudyHeader } from './components/StudyHeader';
import { StudyPanes } from './components/StudyPanes';
import { useNotePages } from './hooks/useNotePages';
import { useStudy } from './hooks/useStudy';
import { Screen } from '../../components/Screen';
import { NoPagesState } from '../../editor/components/NoPagesState';
import { useEditor } from '../../editor/hooks/useEditor';
import { PAGE_TOOLS } from '../../editor/registry';

function createChipBehavior(study) {
  const revealPassage = (editor, link) => study.revealPassage(link);
  return {
    onTap: revealPassage,
    onOpen: revealPassage,
    actions: [
      {
        label: 'Show in PDF',
        color: 'capsuleLink',
        run: (editor) => study.revealPassage(editor.getSelectedItems()[0]),
      },
    ],
  };
}

/** `target` is a note, `{surfaceId, itemId?}`, or a PDF, `{pdfId, pdfPage?, query?}`. */
export function StudyNotebookScreen({ notebook, session, target }) {
  const study = useStudy(session, target);
  const notePages = useNotePages(study);
  const editor = useEditor({
    session,
    surface: notePages.page,
    tools: PAGE_TOOLS,
    itemBehaviors: { passageLink: createChipBehavior(study) },
    target: notePages.target,
  });

  return (
    <Screen background="editorBackground">
      <StudyHeader notebook={notebook} study={study} editor={editor} notePages={notePages} />
      <StudyPanes
        study={study}
        pdfPane={<PdfPane study={study} editor={editor} />}
        notePane={
          notePages.page ? (
            <NotePane editor={editor} notePages={notePages} />
          ) : (
            <NoPagesState session={session} />
          )
        }
      />
    </Screen>
  );
}
