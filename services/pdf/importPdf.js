import { assertByteCount, assertCompletePdf, assertPageCount } from './validatePdfFile';
import { getNextOrder } from '../../model/records/ordering';
import { AppError } from '../../utils/AppError';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { createId } from '../../utils/createId';
import { withNotebookSession } from '../notebook/openNotebookSession';

const PROGRESS_INTERVAL_MS = 200;
/** The fraction of the progress that copying takes; the rest is opening the document. */
const COPY_FRACTION = 0.8;

function createCancellation() {
  return new AppError('cancelled', 'the PDF import was cancelled');
}

async function copyFile({ fileStore, file, onProgress }, stagingPath) {
  const timer = setInterval(async () => {
    if (file.size) onProgress((COPY_FRACTION * (await fileStore.getSize(stagingPath))) / file.size);
  }, PROGRESS_INTERVAL_MS);
  try {
    await fileStore.importFile(file.uri, stagingPath);
  } catch (error) {
    throw new AppError('pdf-copy-failed', `cannot copy to ${stagingPath}: ${error.message}`);
  } finally {
    clearInterval(timer);
  }
  onProgress(COPY_FRACTION);
}

async function openWithPassword(connection, requestPassword, password) {
  try {
    const { pageLabels } = await connection.openDocument(password);
    return { pageCount: pageLabels.length, password };
  } catch (error) {
    if (error.code !== 'pdf-password-required') throw error;
    const nextPassword = await requestPassword({ isRetry: password !== undefined });
    if (!nextPassword) throw createCancellation();
    return openWithPassword(connection, requestPassword, nextPassword);
  }
}

function inspectPdf({ services, signal, requestPassword }, stagingPath) {
  assertNotAborted(signal);
  return services.pdf.withBackgroundViewer(stagingPath, (connection) => {
    signal.addEventListener('abort', () => connection.close(createCancellation()));
    return openWithPassword(connection, requestPassword);
  });
}

/** The import is not an undo step: undoing a run of strokes must not remove the PDF. */
function addPdfDoc(store, fields) {
  return withNotebookSession(store, fields.notebookId, (session) => {
    const pdfDoc = {
      ...fields,
      id: createId(),
      type: 'pdfDoc',
      order: getNextOrder(session.getRecords('pdfDoc')),
    };
    store.applyChange({ upserts: [pdfDoc] });
    return pdfDoc;
  });
}

/**
 * Copies and validates a `PickedFile`, adds it to a notebook and resolves to its record. On an error or
 * a cancellation (code `cancelled`), nothing is left behind.
 *
 * @param {object} options Also `services`, `fileStore`, `file`, `signal` and `onProgress(fraction)`.
 * @param {(state: {isRetry: boolean}) => Promise<string | undefined>} options.requestPassword
 * @param {() => Promise<string | undefined>} options.requestNotebookId Called once the file is known to be valid.
 */
export async function importPdf(options) {
  const { services, fileStore, file, requestNotebookId } = options;
  const stagingPath = services.media.createStagingPath('pdf');
  try {
    assertByteCount(file.size);
    await copyFile(options, stagingPath);
    await assertCompletePdf(fileStore, stagingPath);
    const { pageCount, password } = await inspectPdf(options, stagingPath);
    assertPageCount(pageCount);

    const notebookId = await requestNotebookId();
    if (!notebookId) throw createCancellation();
    const fileUri = await services.media.commitFile(stagingPath);
    if (password) await services.pdf.passwords.setPassword(fileUri, password);
    const name = file.name.normalize('NFC').trim() || 'Untitled.pdf';
    const pdfDoc = await addPdfDoc(services.store, { notebookId, name, fileUri, pageCount });
    services.library.replaceDefaultTitle(notebookId, name.replace(/\.pdf$/i, ''));
    return pdfDoc;
  } finally {
    await fileStore.remove(stagingPath);
    file.release();
  }
}
