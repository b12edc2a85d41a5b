import { buildItem, buildPdfDoc } from '../../../test/builders/itemBuilders';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { buildRecognizedText, finishIndexing, openTestSearch } from '../../../test/drivers/openTestSearch';
import { AppError } from '../../../utils/AppError';
import { PAGES_PER_SHARD } from '../createPdfSource';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('handwriting', () => {
  async function openAppWithInk() {
    const app = await openTestSearch();
    const { notebook, page } = await app.createNotebook();
    const { recognizeText } = app.adapters.textRecognizer;
    recognizeText.mockResolvedValue(buildRecognizedText('second law'));
    const stroke = buildStroke(page);
    await app.saveRecords(stroke);
    return { ...app, notebook, page, stroke, recognizeText };
  }

  test('a hit opens at the bounds of its word on the page', async () => {
    const { page, stroke, findHits } = await openAppWithInk();
    const inkBounds = { x: stroke.bounds.x + 26, y: stroke.bounds.y - 4, w: 45, h: 15 };

    expect(await findHits('law')).toMatchObject([{ target: { surfaceId: page.id, inkBounds } }]);
  });

  test('the recognized text of a surface is withheld once its ink has changed', async () => {
    const { search, notebook, page, saveRecords } = await openAppWithInk();
    const target = { notebookId: notebook.id, surfaceId: page.id };
    await finishIndexing();
    expect(await search.readHandwriting(target)).toMatchObject([{ text: 'second law' }]);

    await saveRecords(buildStroke(page));

    expect(await search.readHandwriting(target)).toEqual([]);
  });

  test('recognition changes no record', async () => {
    const { store, recognizeText } = await openAppWithInk();
    const onStoreEvent = jest.fn();
    store.subscribe(onStoreEvent);

    await finishIndexing();

    expect(recognizeText).toHaveBeenCalledTimes(1);
    expect(onStoreEvent).not.toHaveBeenCalled();
  });

  test('recognition waits until the notebook is closed', async () => {
    const { sessions, notebook, recognizeText } = await openAppWithInk();
    const { release } = sessions.acquireSession(notebook.id);
    await finishIndexing();
    expect(recognizeText).not.toHaveBeenCalled();

    await release();
    await finishIndexing();

    expect(recognizeText).toHaveBeenCalledTimes(1);
  });

  test('a stroke in an open notebook touches no index file', async () => {
    const { adapters, sessions, notebook, page, saveRecords } = await openAppWithInk();
    sessions.acquireSession(notebook.id);
    await finishIndexing();
    const spies = ['write', 'remove', 'readText'].map((name) => jest.spyOn(adapters.cacheStore, name));

    await saveRecords(buildStroke(page));
    await finishIndexing();

    const paths = spies.flatMap((spy) => spy.mock.calls.map(([path]) => path));
    expect(paths.filter((path) => path.startsWith('search'))).toEqual([]);
  });

  test('ink far from an edit is not recognized again', async () => {
    const { page, saveRecords, recognizeText } = await openAppWithInk();
    await finishIndexing();
    recognizeText.mockClear();

    await saveRecords(
      buildStroke(page, {
        positions: [
          [20, 5000],
          [90, 5000],
        ],
      }),
    );
    await finishIndexing();

    expect(recognizeText).toHaveBeenCalledTimes(1);
  });

  test('erased ink leaves the results and the cache', async () => {
    const { stroke, deleteRecords, findHits, dumpCache } = await openAppWithInk();
    await findHits('second');

    await deleteRecords(stroke);

    expect(await findHits('second')).toEqual([]);
    expect(dumpCache()).not.toMatch(/second/i);
  });

  test('a purge during recognition leaves nothing in the cache', async () => {
    const { library, trash, notebook, recognizeText, dumpCache } = await openAppWithInk();
    let finishRecognition;
    recognizeText.mockImplementation(() => new Promise((resolve) => (finishRecognition = resolve)));
    await finishIndexing();
    library.moveToTrash(notebook.id);
    await trash.purgeNotebooks(library.getView().trashedNotebooks);

    finishRecognition(buildRecognizedText('second law'));
    await finishIndexing();

    expect(dumpCache()).not.toContain('search');
  });

  test('a stalled recognizer does not delay typed text', async () => {
    const { page, saveRecords, recognizeText, findCaptions } = await openAppWithInk();
    recognizeText.mockReturnValue(new Promise(jest.fn()));
    await finishIndexing();

    await saveRecords(buildItem('sticky', page, { text: 'second' }));

    expect(await findCaptions('second')).toEqual(['Sticky note · Page 1']);
  });

  test('the first search has the last edited notebook recognized first', async () => {
    const { search, library, createNotebook, saveRecords, recognizeText, findHits } = await openAppWithInk();
    const { notebook, page } = await createNotebook();
    await saveRecords(buildStroke(page));
    recognizeText.mockResolvedValueOnce(buildRecognizedText('first'));

    await findHits('first');

    const { groups } = search.findMatches('first', library.getView().notebooks);
    expect(groups).toMatchObject([{ notebook: { id: notebook.id } }]);
  });

  test('a failed recognition is repeated by the next search', async () => {
    const { recognizeText, findCaptions } = await openAppWithInk();
    jest.spyOn(console, 'warn').mockImplementation();
    recognizeText.mockRejectedValueOnce(new Error('RECOGNITION_FAILED'));
    expect(await findCaptions('second')).toEqual([]);

    expect(await findCaptions('second')).toEqual(['Handwriting · Page 1']);
  });
});

describe('PDF', () => {
  async function readNumberedPages(_, { firstPage, lastPage }) {
    const pdfPages = Array.from({ length: lastPage - firstPage + 1 }, (__, index) => firstPage + index);
    return pdfPages.map((pdfPage) => ({ pdfPage, pageLabel: `A${pdfPage}`, text: `Théorème ${pdfPage}.` }));
  }

  async function openAppWithPdf() {
    const app = await openTestSearch();
    const { notebook } = await app.createNotebook();
    const readPageTexts = jest.spyOn(app.pdf, 'readPageTexts').mockImplementation(readNumberedPages);
    const pdfDoc = buildPdfDoc(notebook, { pageCount: PAGES_PER_SHARD + 20 });
    await app.saveRecords(pdfDoc);
    const listReadFirstPages = () => readPageTexts.mock.calls.map(([, { firstPage }]) => firstPage);
    return { ...app, notebook, pdfDoc, readPageTexts, listReadFirstPages };
  }

  test('a hit opens its page and looks for the spelling on that page', async () => {
    const { pdfDoc, findHits } = await openAppWithPdf();

    expect(await findHits('theorme 117')).toMatchObject([
      { caption: 'p. A117 · Calculus', target: { pdfId: pdfDoc.id, pdfPage: 117, query: 'Théorème 117' } },
    ]);
  });

  test('a newly recognized scan has only its own page range read again', async () => {
    const { pdf, sessions, notebook, pdfDoc, listReadFirstPages } = await openAppWithPdf();
    await finishIndexing();
    const { release } = sessions.acquireSession(notebook.id);

    await pdf.recognitions.recognizePage(pdfDoc.fileUri, { pdfPage: 110, base64: '', scale: 1 });
    await release();
    await finishIndexing();

    expect(listReadFirstPages()).toEqual([1, 101, 101]);
  });

  test('a removed PDF leaves the results and the cache', async () => {
    const { pdfDoc, deleteRecords, findHits, dumpCache } = await openAppWithPdf();
    await findHits('theoreme');

    await deleteRecords(pdfDoc);

    expect(await findHits('theoreme')).toEqual([]);
    expect(dumpCache()).not.toContain('Théorème');
  });

  test.each([
    ['removes the recognized text of its scans', false, []],
    ['keeps the recognized text that a duplicate shares', true, [1]],
  ])('purging a notebook %s', async (_, hasDuplicate, expectedPages) => {
    const { pdf, library, trash, notebook, pdfDoc } = await openAppWithPdf();
    await pdf.recognitions.recognizePage(pdfDoc.fileUri, { pdfPage: 1, base64: '', scale: 1 });
    if (hasDuplicate) await library.duplicateNotebook(notebook.id);
    library.moveToTrash(notebook.id);

    await trash.purgeNotebooks(library.getView().trashedNotebooks);
    await finishIndexing();

    expect(await pdf.recognitions.listRecognizedPages(pdfDoc.fileUri)).toEqual(expectedPages);
  });

  test('a failed recognition is reported, and the pages with text are found', async () => {
    const { pdf, search, notebook, readPageTexts, findHits } = await openAppWithPdf();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(pdf, 'recognizePages').mockRejectedValue(new Error('recognizeText failed'));
    readPageTexts.mockResolvedValueOnce([
      { pdfPage: 1, pageLabel: '1', text: '', needsRecognition: true },
      { pdfPage: 2, pageLabel: '2', text: 'Preface', needsRecognition: false },
    ]);

    expect(await findHits('preface')).toHaveLength(1);
    expect(search.status.getState().failures).toEqual([{ notebookId: notebook.id, sourceName: 'pdf' }]);
  });

  test('pages that cannot be read are reported, and the others are found', async () => {
    const { search, notebook, readPageTexts, findHits } = await openAppWithPdf();
    jest.spyOn(console, 'warn').mockImplementation();
    readPageTexts.mockRejectedValueOnce(new AppError('pdf-viewer-terminated', 'the WebView process ended'));

    expect(await findHits('theoreme')).toHaveLength(20);
    expect(search.status.getState().failures).toEqual([{ notebookId: notebook.id, sourceName: 'pdf' }]);
  });
});
