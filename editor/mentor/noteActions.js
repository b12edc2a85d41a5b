import { ReplySheet } from './ReplySheet';
import { isOpenNote } from '../../model/mentor/mentorNotes';
import { createDraftChange } from '../../model/records/createDraftChange';
import { updateNotes } from '../../services/mentor/saveNotes';

function saveFields({ services: { store }, session }, notes, fields) {
  updateNotes({ store, session }, notes, fields);
}

/** Opens the surface of `note`, scrolls to its pin and shows its callout. */
export function revealNote(editor, note) {
  editor.navigation.setParams({ target: { surfaceId: note.parentId, itemId: note.id } });
}

export function toggleChecked(editor, note) {
  editor.adapters.haptics.playSelection();
  saveFields(editor, [note], { status: isOpenNote(note) ? 'checked' : 'open' });
}

export function dismissNote(editor, note) {
  editor.hideCallout();
  saveFields(editor, [note], { status: 'dismissed' });
  editor.overlays.showUndoToast('Question dismissed', () =>
    saveFields(editor, [note], { status: note.status }),
  );
}

export function reopenNotes(editor, notes) {
  saveFields(editor, notes, { status: 'open' });
}

export async function editReply({ session, services, overlays }, note) {
  const { notebookId, reply: savedText } = note;
  const draft = services.textDrafts.openDraft({ kind: 'reply', notebookId, baseRecord: note, savedText });
  const reply = await overlays.showOverlay(ReplySheet, { draft });
  if (reply !== undefined) {
    const presentRecord = session.getRecord(note.id);
    services.store.applyChange(
      createDraftChange({ baseRecord: draft.baseRecord, presentRecord, fields: { reply } }),
    );
  }
  draft.close();
}

export const mentorNoteBehavior = { onReveal: (editor, note) => editor.showCallout(note.id) };
