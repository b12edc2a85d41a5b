// Mentor notes bypass the undo history: undoing a stroke must not take a paid critique or a reply with it.
import { getPartSurfaceId } from './loadCritiqueParts';
import { createMentorNotes } from '../../model/mentor/mentorNotes';
import { listSurfaces } from '../notebook/listSurfaces';

/** Saves the validated `reply` of `critique`. Only its anchors and texts are read, and only mentor notes are created. */
export function saveCritique({ store, session, clock }, reply) {
  const questions = reply.notes.map(({ anchor: { parentId, x, y }, text }) => ({
    parentId: getPartSurfaceId(parentId),
    anchor: { x, y },
    text,
  }));
  const notes = createMentorNotes(questions, {
    surfaces: listSurfaces(session),
    existingNotes: session.getRecords('mentorNote'),
    createdAt: clock.now(),
  });
  store.applyChange({ upserts: notes });
}

/** Sets `fields` on the present revision of each of `notes` that still exists. */
export function updateNotes({ store, session }, notes, fields) {
  const presentNotes = notes.map(({ id }) => session.getRecord(id)).filter(Boolean);
  store.applyChange({ upserts: presentNotes.map((note) => ({ ...note, ...fields })) });
}
