import { buildPdfDoc } from '../../../test/builders/itemBuilders';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { openServices } from '../../openServices';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

async function launchWithPdf() {
  const adapters = createTestAdapters();
  const { store, library, media } = await openServices(adapters);
  const notebook = await library.createNotebook({ kind: 'study' });
  const pdfDoc = buildPdfDoc(notebook, { fileUri: await media.saveBytes(new Uint8Array(4), 'pdf') });
  await store.loadAndApplyChange({ upserts: [pdfDoc] });

  async function relaunchAndListMedia() {
    await store.flush();
    await openServices(adapters);
    await jest.advanceTimersByTimeAsync(60_000);
    return media.listFileNames();
  }
  return { store, library, pdfDoc, relaunchAndListMedia };
}

test('the file of a removed PDF leaves the device after the next launch', async () => {
  const { store, pdfDoc, relaunchAndListMedia } = await launchWithPdf();

  await store.loadAndApplyChange({ deletions: [pdfDoc] });

  expect(await relaunchAndListMedia()).toEqual([]);
});

test('the file stays while a duplicate of the notebook uses it', async () => {
  const { store, library, pdfDoc, relaunchAndListMedia } = await launchWithPdf();
  await library.duplicateNotebook(pdfDoc.notebookId);

  await store.loadAndApplyChange({ deletions: [pdfDoc] });

  expect(await relaunchAndListMedia()).toEqual([pdfDoc.fileUri]);
});
