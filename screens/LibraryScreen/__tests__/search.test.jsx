import { act, fireEvent, screen } from '@testing-library/react-native';

import { createNotebookUrl } from '../../../model/search/notebookUrls';
import { withNotebookSession } from '../../../services/notebook/openNotebookSession';
import { buildItem, buildPdfDoc } from '../../../test/builders/itemBuilders';
import { getCardTitles, renderSeededLibrary } from '../../../test/drivers/libraryDriver';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { advanceTime, pressButton, renderApp } from '../../../test/drivers/renderApp';
import { getViewerMethods } from '../../../test/drivers/studyDriver';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { buildFakePdf } from '../../../test/fakes/FakeViewerWebView';

afterEach(() => jest.restoreAllMocks());

async function searchFor(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(1000);
}

async function saveRecords({ store }, upserts) {
  await act(() => store.loadAndApplyChange({ upserts }));
}

async function addItems(services, notebook, type, fieldsList) {
  const [page] = await withNotebookSession(services.store, notebook.id, (session) =>
    session.getRecords('page'),
  );
  await saveRecords(
    services,
    fieldsList.map((fields) => buildItem(type, page, fields)),
  );
}

function getHitLabels() {
  return screen.queryAllByTestId('search-hit').map((hit) => hit.props.accessibilityLabel);
}

describe('results', () => {
  async function renderLibraryWithNotes() {
    const app = await renderSeededLibrary();
    await addItems(app.services, app.notebooks.algebra, 'sticky', [{ text: 'Proof by induction' }]);
    await addItems(app.services, app.notebooks.essayPlan, 'textBox', [{ text: 'Proofread it' }]);
    return app;
  }

  test('list matches from every folder in place of "No results"', async () => {
    await renderLibraryWithNotes();

    await searchFor('proof');

    expect(getHitLabels()).toEqual(['Proof by induction, Sticky note', 'Proofread it, Text']);
    expect(screen.queryByText('No results')).toBeNull();
  });

  test('combine with the tag filter', async () => {
    await renderLibraryWithNotes();
    await searchFor('proof');

    await pressButton('Filter by tag exam');

    expect(getHitLabels()).toEqual(['Proof by induction, Sticky note']);
  });

  test('leave out a notebook in the Trash', async () => {
    const { library, notebooks } = await renderLibraryWithNotes();
    await searchFor('proof');

    act(() => library.moveToTrash(notebooks.algebra.id));

    expect(getHitLabels()).toEqual(['Proofread it, Text']);
  });

  test('say when they correct a typo', async () => {
    await renderLibraryWithNotes();

    await searchFor('indcution');

    expect(screen.getByText('1 close match')).toBeOnTheScreen();
  });

  test('include a title with a typo', async () => {
    await renderLibraryWithNotes();

    await searchFor('algerba');

    expect(getCardTitles()).toEqual(['Algebra']);
  });

  test('show three matches of a notebook until more are asked for', async () => {
    const { services, notebooks } = await renderSeededLibrary();
    await addItems(services, notebooks.algebra, 'sticky', Array(5).fill({ text: 'Lemma' }));
    await searchFor('lemma');
    expect(getHitLabels()).toHaveLength(3);

    await pressButton('Show 2 more in Algebra');

    expect(getHitLabels()).toHaveLength(5);
  });

  test('are not called empty while notebooks are queued for indexing', async () => {
    const { adapters, services, notebooks } = await renderSeededLibrary();
    adapters.textRecognizer.recognizeText.mockReturnValue(new Promise(jest.fn()));
    await addItems(services, notebooks.algebra, 'stroke', [{}]);

    await searchFor('lemma');

    expect(screen.getByText('Still looking through 4 notebooks…')).toBeOnTheScreen();
    expect(screen.queryByText('No results')).toBeNull();
  });

  test('open a PDF at the matching page', async () => {
    const { services, notebooks } = await renderSeededLibrary();
    const fileUri = await services.media.saveBytes(buildFakePdf(), 'pdf');
    await saveRecords(services, [buildPdfDoc(notebooks.thermodynamics, { fileUri, pageCount: 12 })]);
    await searchFor('page 7');

    await pressButton('Text of page 7, p. 7 · Calculus');

    expect(await screen.findByDisplayValue('page 7')).toBeOnTheScreen();
    expect(getViewerMethods().findText).toHaveBeenCalledWith({ query: 'page 7' });
    expect(Object.values(services.pdf.positions.getState())).toMatchObject([{ pdfPage: 7 }]);
  });

  test('warn of a PDF that is not downloaded, and include it after "Try again"', async () => {
    const { adapters, services, notebooks } = await renderSeededLibrary();
    jest.spyOn(console, 'warn').mockImplementation();
    const pdfDoc = buildPdfDoc(notebooks.thermodynamics);
    await saveRecords(services, [pdfDoc]);
    await searchFor('page 2');
    expect(screen.getByText(/^A PDF in “Thermodynamics” is .* still downloading/)).toBeOnTheScreen();

    await adapters.fileStore.write(pdfDoc.fileUri, buildFakePdf());
    await pressButton('Try again');

    expect(await screen.findByTestId('search-hit')).toBeOnTheScreen();
  });
});

describe('system search', () => {
  async function toggleSystemSearch() {
    await pressButton('Settings', 'tab');
    await pressButton(/^Show in system search/, 'switch');
    await pressButton('Library', 'tab');
  }

  async function renderWithSystemSearch() {
    const app = await renderSeededLibrary();
    await toggleSystemSearch();
    const { systemSearch } = app.adapters;
    return { ...app, systemSearch, getTitles: () => systemSearch.getEntries().map(({ title }) => title) };
  }

  test('is empty by default', async () => {
    const { adapters } = await renderSeededLibrary();

    expect(adapters.systemSearch.getEntries()).toEqual([]);
  });

  test('gets titles and tags, the last edited first', async () => {
    const { systemSearch, notebooks } = await renderWithSystemSearch();

    expect(systemSearch.getEntries()[0]).toEqual({
      url: `nibfolio://notebook/${notebooks.thermodynamics.id}`,
      title: 'Thermodynamics',
      description: 'Study notebook · #exam',
      keywords: ['exam'],
    });
  });

  test('follows a rename', async () => {
    const { library, notebooks, getTitles } = await renderWithSystemSearch();

    await act(async () => library.updateRecord(notebooks.algebra.id, { title: 'Groups' }));

    expect(getTitles()).toEqual(['Thermodynamics', 'Essay plan', 'Groups', 'Plant care']);
  });

  test.each(['Delete', 'Leave out of system search'])('loses a notebook after "%s"', async (label) => {
    const { getTitles } = await renderWithSystemSearch();

    await pressButton('Options for Algebra');
    await pressButton(label);

    expect(getTitles()).toEqual(['Thermodynamics', 'Essay plan', 'Plant care']);
  });

  test('is cleared when the setting is turned off', async () => {
    const { getTitles } = await renderWithSystemSearch();

    await toggleSystemSearch();

    expect(getTitles()).toEqual([]);
  });

  test('reports a failed update in Settings', async () => {
    const { systemSearch } = await renderWithSystemSearch();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(systemSearch, 'replaceEntries').mockRejectedValue(new Error('index unavailable'));

    await toggleSystemSearch();
    await pressButton('Settings', 'tab');

    expect(screen.getByText(/^Couldn’t update it/)).toBeOnTheScreen();
  });

  test('opens the notebook of a result', async () => {
    const { systemSearch } = await renderWithSystemSearch();

    act(() => systemSearch.openEntry(systemSearch.getEntries()[0]));

    expect(await screen.findByRole('button', { name: 'Import PDF' })).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  async function receiveUrl({ linking }, url) {
    act(() => linking.receiveUrl(url));
    await advanceTime();
  }

  test.each(['linking', 'systemSearch'])('a cold start from %s opens the notebook', async (adapterName) => {
    const adapters = createTestAdapters();
    const { notebook } = await openTestNotebook({ kind: 'study', fileStore: adapters.fileStore });
    adapters[adapterName].getInitialUrl = async () => createNotebookUrl(notebook.id);

    await renderApp({ adapters });

    expect(await screen.findByRole('button', { name: 'Import PDF' })).toBeOnTheScreen();
  });

  test('a link to the open notebook adds no second screen', async () => {
    const { adapters, notebooks } = await renderSeededLibrary();
    await receiveUrl(adapters, createNotebookUrl(notebooks.algebra.id));
    await receiveUrl(adapters, createNotebookUrl(notebooks.algebra.id));

    await pressButton('Back');

    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  test('a link to a missing notebook lands in the Library with a message', async () => {
    const { adapters } = await renderSeededLibrary();
    await pressButton('Settings', 'tab');

    await receiveUrl(adapters, createNotebookUrl('../missing'));

    expect(screen.getByText('That notebook was deleted, or isn’t on this device')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toBeOnTheScreen();
  });

  test('a link to a trashed notebook offers to restore it', async () => {
    const { adapters, library, notebooks } = await renderSeededLibrary();
    act(() => library.moveToTrash(notebooks.algebra.id));
    await receiveUrl(adapters, createNotebookUrl(notebooks.algebra.id));

    await pressButton('Restore');

    expect(library.getView().trashedNotebooks).toEqual([]);
  });

  test.each(['nibfolio://apple-sign-in?state=1', 'file:///Inbox/notebook/a.pdf'])(
    '%s is ignored',
    async (url) => {
      const { adapters } = await renderSeededLibrary();
      await pressButton('Settings', 'tab');

      await receiveUrl(adapters, url);

      expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
    },
  );
});
