import { CritiqueSheet } from './CritiqueSheet';
import { MentorIntro } from './MentorIntro';
import { revealNote } from './noteActions';
import { describeOpenCount } from './OpenCountBadge';
import { QuestionList } from './QuestionList';
import { useMentorNotes } from './useMentorNotes';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useSetting } from '../../context/ServicesContext';
import { isOpenNote } from '../../model/mentor/mentorNotes';

function getTitle(notes) {
  if (notes.length === 0) return 'Mentor';
  return describeOpenCount(notes.filter(isOpenNote).length) ?? 'Nothing left to check';
}

/** The questions of the whole notebook, above the form for a new critique. */
export function MentorSheet({ editor, onClose }) {
  const { surfaces, notes } = useMentorNotes(editor.session);
  const [hideMentorNotes, setHideMentorNotes] = useSetting('hideMentorNotes');

  function jumpToNote(note) {
    onClose();
    revealNote(editor, note);
  }

  if (surfaces.length === 0) {
    return (
      <Sheet title="Mentor">
        <MentorIntro />
      </Sheet>
    );
  }

  return (
    <CritiqueSheet title={getTitle(notes)} editor={editor} surfaces={surfaces} hasNotes={notes.length > 0}>
      {notes.length === 0 ? (
        <MentorIntro />
      ) : (
        <>
          <QuestionList editor={editor} surfaces={surfaces} notes={notes} onOpen={jumpToNote} />
          <ListGroup>
            <SwitchRow title="Hide mentor notes" value={hideMentorNotes} onChange={setHideMentorNotes} />
          </ListGroup>
        </>
      )}
    </CritiqueSheet>
  );
}
