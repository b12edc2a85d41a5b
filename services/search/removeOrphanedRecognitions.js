import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { withNotebookSession } from '../notebook/openNotebookSession';

/**
 * Removes the recognized text of the scanned PDFs that no notebook has. Their files may outlive a purge
 * while sync is on, and may be shared with a duplicate. It stops once `signal` is aborted.
 */
export async function removeOrphanedRecognitions({ store, library, pdf }, signal) {
  const orphanedNames = new Set(await pdf.recognitions.listFileNames());
  const yieldIfDue = createTimeSlicer();
  for (const { id } of library.getRecords('notebook').filter(({ kind }) => kind === 'study')) {
    if (orphanedNames.size === 0 || signal.aborted) return;
    const pdfDocs = await withNotebookSession(store, id, (session) => session.getRecords('pdfDoc'));
    pdfDocs.forEach(({ fileUri }) => orphanedNames.delete(fileUri));
    await yieldIfDue();
  }
  for (const fileName of orphanedNames) await pdf.recognitions.removeRecognitions(fileName);
}
