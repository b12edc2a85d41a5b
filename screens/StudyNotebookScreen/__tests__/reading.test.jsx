import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import {
  emitViewerEvent,
  getViewerMethods,
  getWebView,
  importFile,
  renderStudy,
} from '../../../test/drivers/studyDriver';
import { buildFakePdf } from '../../../test/fakes/FakeViewerWebView';
import { createId } from '../../../utils/createId';

async function typePageNumber(text) {
  await pressButton(/^PDF position/);
  await pressButton('Go to page');
  fireEvent.changeText(screen.getByLabelText(/^Page number/), text);
}

async function goToPage(text) {
  await typePageNumber(text);
  await pressButton('Go');
}

async function searchWithoutMatch({ unrecognizedPageCount }) {
  await pressButton('Find in PDF');
  fireEvent.changeText(screen.getByLabelText('Text to find'), 'zebra ');
  const result = { query: 'zebra', matchNumber: 0, matchCount: 0, isPending: false };
  await emitViewerEvent('findChange', { ...result, unrecognizedPageCount });
}

async function terminateWebView() {
  act(() => getWebView().props.onTerminate());
  await advanceTime();
}

/** Adds a PDF record as sync would, and returns the function that delivers its file. */
async function addSyncedPdf({ session, services, adapters }) {
  const fileUri = `media/${createId()}.pdf`;
  const { notebookId } = session;
  const pdfDoc = {
    id: createId(),
    type: 'pdfDoc',
    notebookId,
    order: 0,
    name: 'Synced.pdf',
    fileUri,
    pageCount: 12,
  };
  await act(async () => services.store.applyChange({ upserts: [pdfDoc] }));
  return async function deliverFile(bytes) {
    await adapters.fileStore.write('staging/download', bytes);
    await act(() => services.media.commitFile('staging/download', fileUri));
  };
}

test('"Back to p. N" retraces the jumps in reverse order', async () => {
  await renderStudy();
  await goToPage('5');
  await goToPage('9');

  await pressButton('Back to p. 5');
  await pressButton('Back to p. 1');

  expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  expect(screen.queryByText(/^Back to/)).toBeNull();
});

test('"Go to page" refuses a page that the PDF lacks', async () => {
  await renderStudy();

  await typePageNumber('13');

  expect(screen.getByText('This PDF has no such page.')).toBeOnTheScreen();
});

test('a target opens the PDF at its page and searches for its query', async () => {
  const { editor, session } = await renderStudy();
  const target = { pdfId: session.getRecords('pdfDoc')[0].id, pdfPage: 9, query: 'carnot' };

  act(() => editor.navigation.setParams({ target }));

  expect(await screen.findByText('9 of 12')).toBeOnTheScreen();
  expect(getViewerMethods().findText).toHaveBeenCalledWith({ query: 'carnot' });
});

test('a search without a result says so', async () => {
  await renderStudy();

  await searchWithoutMatch({ unrecognizedPageCount: 0 });

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('a search does not report "No matches" while scanned pages are being recognized', async () => {
  await renderStudy();

  await searchWithoutMatch({ unrecognizedPageCount: 3 });

  expect(screen.getByText('Still searching 3 scanned pages')).toBeOnTheScreen();
  expect(screen.queryByText('No matches')).toBeNull();
});

test('a search counts the scanned pages whose recognition failed', async () => {
  await renderStudy();
  await searchWithoutMatch({ unrecognizedPageCount: 1 });

  await emitViewerEvent('recognitionChange', 'failed');

  expect(screen.getByText('Couldn’t search 1 scanned page')).toBeOnTheScreen();
});

test('the menu of the PDF pane has no entry for the hidden note page', async () => {
  await renderStudy();

  await pressButton('More');

  expect(screen.getByText('PDFs in this notebook')).toBeOnTheScreen();
  expect(screen.queryByText(/Fit to screen|Draw with finger/)).toBeNull();
});

test('a PDF without an outline says so', async () => {
  await renderStudy();

  await pressButton('Contents');

  expect(await screen.findByText(/has no table of contents/)).toBeOnTheScreen();
});

test('an external link opens only after confirmation', async () => {
  const { adapters } = await renderStudy();

  await emitViewerEvent('externalLinkTap', 'https://example.org/');
  expect(adapters.linking.openUrl).not.toHaveBeenCalled();
  await pressButton('Open');

  expect(adapters.linking.openUrl).toHaveBeenCalledWith('https://example.org/');
});

test('a failed recognition can be retried', async () => {
  await renderStudy();
  await emitViewerEvent('recognitionChange', 'failed');

  await pressButton(/Retry/);

  expect(getViewerMethods().retryRecognition).toHaveBeenCalled();
});

describe('when the system ends the WebView process', () => {
  test('the viewer returns to its page', async () => {
    await renderStudy();
    await goToPage('5');
    const firstMethods = getViewerMethods();

    await terminateWebView();

    expect(await screen.findByText('5 of 12')).toBeOnTheScreen();
    expect(getViewerMethods()).not.toBe(firstMethods);
  });

  test('a second time in a row shows an error with a retry', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderStudy();
    await terminateWebView();

    await terminateWebView();
    expect(screen.getByText('Couldn’t show this PDF')).toBeOnTheScreen();
    await pressButton('Try again');

    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
  });

  test('a second time an hour later recovers again', async () => {
    const { adapters } = await renderStudy();
    await terminateWebView();
    adapters.clock.advanceBy(3_600_000);

    await terminateWebView();

    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
  });
});

describe('a PDF from another device', () => {
  test('shows as downloading and opens when its file arrives', async () => {
    const deliverFile = await addSyncedPdf(await renderStudy({ hasPdf: false }));
    expect(screen.getByText('Downloading PDF')).toBeOnTheScreen();

    await deliverFile(buildFakePdf());

    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
  });

  test('asks for its password', async () => {
    const deliverFile = await addSyncedPdf(await renderStudy({ hasPdf: false }));
    await deliverFile(buildFakePdf({ password: 'secret' }));

    await pressButton('Enter password');
    fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
    await pressButton('Unlock');

    expect(await screen.findByText('1 of 12')).toBeOnTheScreen();
  });
});

test('the text of a page range can be read while the Library is showing', async () => {
  const { services, session } = await renderStudy();
  const [pdfDoc] = session.getRecords('pdfDoc');
  await pressButton('Back');
  let pages;

  act(() => {
    pages = services.pdf.readPageTexts(pdfDoc, { firstPage: 3, lastPage: 4 });
  });
  await advanceTime();
  await advanceTime();

  expect(await pages).toEqual([
    { pdfPage: 3, pageLabel: '3', text: 'Text of page 3', needsRecognition: false },
    { pdfPage: 4, pageLabel: '4', text: 'Text of page 4', needsRecognition: false },
  ]);
});

test('the Library finds a word on a scanned page that was never viewed', async () => {
  const { adapters } = await renderStudy({ hasPdf: false });
  await importFile(adapters, { bytes: buildFakePdf({ scannedPages: [11] }) });
  await pressButton('Back');

  fireEvent.changeText(screen.getByLabelText('Search the library'), 'photocopy');

  expect(await screen.findByText(/^p\. 11/, {}, { timeout: 10_000 })).toBeOnTheScreen();
});
