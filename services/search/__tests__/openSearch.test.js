import { buildItem, buildPdfDoc } from '../../../test/builders/itemBuilders';
import { finishIndexing, openTestSearch } from '../../../test/drivers/openTestSearch';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** Opens an app whose one notebook has an indexed sticky note with the word "entropy". */
async function openIndexedApp() {
  const app = await openTestSearch();
  const { notebook, page } = await app.createNotebook();
  const sticky = buildItem('sticky', page, { text: 'entropy' });
  await app.saveRecords(sticky);
  await finishIndexing();
  return { ...app, notebook, page, sticky };
}

function listShardPaths({ cacheStore }) {
  return [...cacheStore.files.keys()].filter((path) => path.endsWith('/shard'));
}

describe('content', () => {
  test.each([
    ['textBox', 'text'],
    ['sticky', 'text'],
    ['formulaBlock', 'latex'],
    ['codeBlock', 'source'],
    ['scan', 'recognizedText'],
    ['mentorNote', 'reply'],
  ])('a %s is found by its %s', async (type, field) => {
    const { page, saveRecords, findHits } = await openIndexedApp();
    const item = buildItem(type, page, { [field]: 'gamma' });

    await saveRecords(item);

    expect(await findHits('gamma')).toMatchObject([
      { type, target: { surfaceId: page.id, itemId: item.id } },
    ]);
  });

  test('a transcript hit opens at the start of its segment', async () => {
    const { page, saveRecords, findHits } = await openIndexedApp();
    const segments = [
      { startSec: 0, endSec: 75, text: 'Good morning' },
      { startSec: 75, endSec: 90, text: 'Now the gamma function' },
    ];

    await saveRecords(buildItem('recording', page, { title: 'Lecture', durationSec: 90, segments }));

    expect(await findHits('gamma')).toMatchObject([
      { caption: '1:15 · Lecture · Page 1', target: { timeSec: 75 } },
    ]);
  });

  test('a link whose PDF is gone is not found', async () => {
    const { notebook, page, saveRecords, findHits } = await openIndexedApp();

    await saveRecords(buildItem('passageLink', page, { pdfId: buildPdfDoc(notebook).id, text: 'gamma' }));

    expect(await findHits('gamma')).toEqual([]);
  });
});

describe('updates', () => {
  test('an edit replaces the old text in a loaded index', async () => {
    const { sticky, saveRecords, findHits } = await openIndexedApp();
    await findHits('entropy');

    await saveRecords({ ...sticky, text: 'gamma' });

    expect(await findHits('entropy')).toEqual([]);
    expect(await findHits('gamma')).toHaveLength(1);
  });

  test('deleted content leaves the results and the cache', async () => {
    const { sticky, deleteRecords, findHits, dumpCache } = await openIndexedApp();
    expect(await findHits('entropy')).toHaveLength(1);

    await deleteRecords(sticky);

    expect(await findHits('entropy')).toEqual([]);
    expect(dumpCache()).not.toMatch(/entropy/i);
  });

  test.each(['mergeRevisions', 'restoreRecords'])('content from %s is found', async (methodName) => {
    const { store, page, findHits } = await openIndexedApp();
    const item = buildItem('sticky', page, { text: 'gamma' });
    await findHits('gamma');

    await store[methodName]([{ ...item, updatedAt: 1, versionVector: { 'device-b': 1 } }]);

    expect(await findHits('gamma')).toHaveLength(1);
  });

  test('an edit that was not indexed before a kill is found after the restart', async () => {
    const { adapters, store, sticky, saveRecords } = await openIndexedApp();
    await saveRecords({ ...sticky, text: 'gamma' });
    await store.flush();

    const { findHits } = await openTestSearch(adapters);

    expect(await findHits('gamma')).toHaveLength(1);
  });

  test('a purged notebook leaves nothing in the cache', async () => {
    const { library, trash, notebook, dumpCache } = await openIndexedApp();
    expect(dumpCache()).toContain('entropy');
    library.moveToTrash(notebook.id);

    await trash.purgeNotebooks(library.getView().trashedNotebooks);
    await finishIndexing();

    expect(dumpCache()).not.toContain(notebook.id);
  });

  test('the cache of a purged notebook that could not be removed is removed at the next launch', async () => {
    const { adapters, library, trash, notebook, dumpCache } = await openIndexedApp();
    const savedFiles = new Map(adapters.cacheStore.files);
    library.moveToTrash(notebook.id);
    await trash.purgeNotebooks(library.getView().trashedNotebooks);
    await finishIndexing();
    savedFiles.forEach((bytes, path) => adapters.cacheStore.files.set(path, bytes));

    await openTestSearch(adapters);
    await finishIndexing();

    expect(dumpCache()).not.toContain(notebook.id);
  });
});

describe('cache', () => {
  test('a launch reads no index file', async () => {
    const { adapters } = await openIndexedApp();
    const readText = jest.spyOn(adapters.cacheStore, 'readText');

    await openTestSearch(adapters);
    await finishIndexing();

    expect(readText).not.toHaveBeenCalledWith(expect.stringMatching(/^search/));
  });

  test('a search with an up-to-date index reads no notebook', async () => {
    const { adapters } = await openIndexedApp();
    const { findHits } = await openTestSearch(adapters);
    await finishIndexing();
    const readText = jest.spyOn(adapters.fileStore, 'readText');

    expect(await findHits('entropy')).toHaveLength(1);
    expect(readText).not.toHaveBeenCalled();
  });

  test('a deleted index rebuilds itself in the background', async () => {
    const { adapters, dumpCache } = await openIndexedApp();
    await adapters.cacheStore.remove('search');

    await openTestSearch(adapters);
    await finishIndexing();

    expect(dumpCache()).toContain('entropy');
  });

  test('a truncated shard is rebuilt', async () => {
    const { adapters, findHits } = await openIndexedApp();

    for (const path of listShardPaths(adapters)) await adapters.cacheStore.write(path, '{"finger');

    expect(await findHits('entropy')).toHaveLength(1);
  });

  test('an edit whose shard did not fit on the disk is found after the restart', async () => {
    const { adapters, sticky, saveRecords } = await openIndexedApp();
    jest.spyOn(console, 'warn').mockImplementation();
    const { write } = adapters.cacheStore;
    jest
      .spyOn(adapters.cacheStore, 'write')
      .mockImplementation((path, content) =>
        path.endsWith('/shard') ? Promise.reject(new Error('ENOSPC')) : write(path, content),
      );
    await saveRecords({ ...sticky, text: 'gamma' });
    await finishIndexing();

    const { findHits } = await openTestSearch(adapters);

    expect(await findHits('gamma')).toHaveLength(1);
  });

  test('search works when the cache cannot be written', async () => {
    const { adapters, sticky, saveRecords, findHits } = await openIndexedApp();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(adapters.cacheStore, 'write').mockRejectedValue(new Error('ENOSPC'));

    await saveRecords({ ...sticky, text: 'gamma' });

    expect(await findHits('gamma')).toHaveLength(1);
  });
});
