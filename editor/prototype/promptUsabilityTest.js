import { TestSetupSheet } from './TestSetupSheet';

/** Asks for a task and, unless the user cancels, opens its test. */
export async function promptUsabilityTest({ session, services, overlays, navigation }) {
  const { notebookId } = session;
  const draft = services.textDrafts.openDraft({ kind: 'testTask', notebookId });
  const task = await overlays.showOverlay(TestSetupSheet, { session, draft });
  draft.close();
  if (task) navigation.navigate('Play', { notebookId, task });
}
