import { AskSheet } from './AskSheet';
import { prepareContent } from './prepareContent';

/**
 * What a conversation is about.
 *
 * @typedef {object} AskSubject
 * @property {string} icon
 * @property {string} title
 * @property {{images: object[], text: string, pages: object[]}} material Those fields of an `ask` payload.
 * @property {() => Promise<object[]>} loadUnreadImages The images whose text `material` does not hold.
 * @property {(pageNumber: number) => void} [goToPage] Shows a PDF page of `material`.
 */

async function showConversation(editor, { subject, turns }) {
  const { services, session } = editor;
  const textDraft = services.textDrafts.openDraft({ kind: 'question', notebookId: session.notebookId });
  const linkedPage = await editor.overlays.showOverlay(AskSheet, {
    subject,
    textDraft,
    initialTurns: turns,
    onChangeTurns: (nextTurns) => editor.state.setState({ lastConversation: { subject, turns: nextTurns } }),
  });
  textDraft.close();
  if (!linkedPage) return;
  subject.goToPage(linkedPage.pageNumber);
  editor.overlays.showToast(`Page ${linkedPage.label}`, {
    label: 'Back to answer',
    onPress: () => showLastConversation(editor),
  });
}

export function showLastConversation(editor) {
  return showConversation(editor, editor.state.getState().lastConversation);
}

/** Opens the Ask sheet on the `AskSubject` that `loadSubject` resolves to, after the paywall if one is needed. */
export async function startConversation(editor, loadSubject) {
  const subject = await prepareContent(editor, 'ask', loadSubject);
  if (subject) await showConversation(editor, { subject, turns: [] });
}
