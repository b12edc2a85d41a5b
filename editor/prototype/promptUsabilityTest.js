import { TestSetupSheet } from './TestSetupSheet';

/** Asks for a task and, unless the user cancels, opens its test. */
export async function promptUsabilityTest({ session, overlays, navigation }) {
  const task = await overlays.showOverlay(TestSetupSheet, { session });
  if (task) navigation.navigate('Play', { notebookId: session.notebookId, task });
}
