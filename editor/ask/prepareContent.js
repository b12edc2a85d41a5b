import { ensurePlan } from '../../components/cloud/ensurePlan';
import { runWithProgress } from '../../components/runWithProgress';

/** A second tap during preparation must not open a second sheet. */
const busyEditors = new WeakSet();

/**
 * Checks the plan for `feature`, then resolves to the result of `loadContent`, a task for `runWithProgress`.
 * Resolves to null if the user lacks the plan or stops the task, or if it fails.
 */
export async function prepareContent(editor, feature, loadContent) {
  const { overlays, services } = editor;
  if (busyEditors.has(editor)) return null;
  busyEditors.add(editor);
  try {
    if (!(await ensurePlan({ account: services.account, overlays }, feature))) return null;
    return await runWithProgress(overlays, 'Getting it ready…', async (progress) => {
      const content = await loadContent(progress);
      return progress.signal.aborted ? null : content;
    });
  } catch (error) {
    console.warn(`cannot prepare the content for ${feature}`, error);
    overlays.showToast('Couldn’t read that. Nothing was sent. Try again.');
    return null;
  } finally {
    busyEditors.delete(editor);
  }
}
