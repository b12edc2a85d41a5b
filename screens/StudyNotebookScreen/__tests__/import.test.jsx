import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../../test/drivers/renderApp';
import { createPickedPdf, importFile, renderStudy } from '../../../test/drivers/studyDriver';
import { buildFakePdf } from '../../../test/fakes/FakeViewerWebView';

function listStoredPdfs(fileStore) {
  return [...fileStore.files.keys()].filter((path) => path.endsWith('.pdf'));
}

async function submitPassword(password) {
  fireEvent.changeText(await screen.findByLabelText('Password'), password);
  await pressButton('Unlock');
}

async function receiveFile({ fileStore, incomingFiles, linking }, name) {
  const file = createPickedPdf(fileStore, { name });
  incomingFiles.findFile.mockResolvedValueOnce(file);
  await act(async () => linking.receiveUrl(file.uri));
}

test.each([
  ['an empty file', { bytes: Buffer.alloc(0) }, /The file is empty/],
  ['a web page saved as .pdf', { bytes: Buffer.from('<!doctype html>') }, /isn’t a PDF/],
  ['a truncated file', { bytes: buildFakePdf().subarray(0, 20) }, /end of the file is missing/],
  ['a damaged file', { bytes: buildFakePdf({ isDamaged: true }) }, /is damaged/],
  ['a file over the size limit', { size: 300_000_000 }, /is 300 MB, and the limit is 250 MB/],
  ['a file over the page limit', { bytes: buildFakePdf({ pageCount: 5001 }) }, /the limit is 5,000 pages/],
])('%s is refused with its cause and leaves nothing behind', async (_, fileOptions, expectedMessage) => {
  const { adapters, session } = await renderStudy({ hasPdf: false });

  const file = await importFile(adapters, fileOptions);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(session.getRecords('pdfDoc')).toEqual([]);
  expect(listStoredPdfs(adapters.fileStore)).toEqual([]);
  expect(file.release).toHaveBeenCalled();
});

test.each([
  ['zero padding', Buffer.alloc(65_536)],
  ['a web page', Buffer.from('<p>Week 2 objectives</p>'.repeat(2000))],
])('a PDF followed by %s is imported', async (_, suffix) => {
  const { adapters, session } = await renderStudy({ hasPdf: false });

  await importFile(adapters, { bytes: Buffer.concat([buildFakePdf(), suffix]) });

  expect(session.getRecords('pdfDoc')).toHaveLength(1);
});

test('an untitled notebook takes the name of its first PDF', async () => {
  const { services, session } = await renderStudy();

  expect(services.library.getRecord(session.notebookId).title).toBe('Heat');
});

test('an import keeps a title that the user chose', async () => {
  const { adapters, services, session } = await renderStudy({ hasPdf: false });
  await act(async () => services.library.updateRecord(session.notebookId, { title: 'Physics' }));

  await importFile(adapters);

  expect(services.library.getRecord(session.notebookId).title).toBe('Physics');
});

/** Starts an import whose copy stops halfway for two seconds. */
async function startSlowImport() {
  const { adapters, session } = await renderStudy({ hasPdf: false });
  const { fileStore } = adapters;
  jest.spyOn(fileStore, 'importFile').mockImplementationOnce(async (uri, path) => {
    await fileStore.write(path, new Uint8Array(50));
    await new Promise((resolve) => setTimeout(resolve, 2000));
    await fileStore.write(path, buildFakePdf());
  });
  await importFile(adapters, { size: 100 });
  return { fileStore, session };
}

test('a slow import shows progress', async () => {
  await startSlowImport();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('canceling an import leaves nothing behind', async () => {
  const { fileStore, session } = await startSlowImport();

  await pressButton('Cancel');
  await advanceTime(2000);

  expect(session.getRecords('pdfDoc')).toEqual([]);
  expect(listStoredPdfs(fileStore)).toEqual([]);
});

test('a wrong password is reported and asked for again', async () => {
  const { adapters } = await renderStudy({ hasPdf: false });
  await importFile(adapters, { bytes: buildFakePdf({ password: 'secret' }) });

  await submitPassword('guess');
  expect(await screen.findByText('That password is wrong. Try again.')).toBeOnTheScreen();
  await submitPassword('secret');

  expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
});

test('a password is kept in the secure store and in no notebook file', async () => {
  const { adapters, services, session } = await renderStudy({ hasPdf: false });
  await importFile(adapters, { bytes: buildFakePdf({ password: 'secret' }) });

  await submitPassword('secret');

  const [{ fileUri }] = session.getRecords('pdfDoc');
  const otherFiles = [...adapters.fileStore.files].filter(([path]) => path !== fileUri);
  expect(Buffer.concat(otherFiles.map(([, bytes]) => bytes)).toString()).not.toContain('secret');
  expect(await services.pdf.passwords.getPassword(fileUri)).toBe('secret');
});

describe('"Open in Nibfolio"', () => {
  test('creates a study notebook named after the file when there is none', async () => {
    const { adapters, services } = await renderApp();

    await receiveFile(adapters, 'Термодинамика.PDF');

    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
    expect(services.library.getRecords('notebook')).toMatchObject([
      { kind: 'study', title: 'Термодинамика' },
    ]);
  });

  test('adds the file to the chosen notebook', async () => {
    const { adapters, session } = await renderStudy();

    await receiveFile(adapters, 'handout');
    await pressButton('Heat');

    expect(session.getRecords('pdfDoc').map(({ name }) => name)).toEqual(['Heat.pdf', 'handout']);
  });
});
