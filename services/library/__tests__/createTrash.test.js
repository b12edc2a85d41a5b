import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook, openTestStore } from '../../../test/drivers/openTestNotebook';
import { readRevisions } from '../../../test/drivers/openTestReplicas';
import { fillDisk } from '../../../test/fakes/fillDisk';
import { createId } from '../../../utils/createId';
import { createSessionPool } from '../../notebook/createSessionPool';
import { withNotebookSession } from '../../notebook/openNotebookSession';
import { openMediaFiles } from '../../storage/openMediaFiles';
import { LIBRARY_KEY } from '../../storage/partitionKeys';
import { createTrash } from '../createTrash';
import { startTrashExpiry } from '../startTrashExpiry';

const PDF_BYTES = new Uint8Array(10_000).fill(37);

/** Returns a trash service and a study notebook with one stroke and one PDF. */
async function openStudyNotebook() {
  const context = await openTestNotebook({ kind: 'study' });
  const { store, fileStore, library, notebook, session, surface } = context;
  const media = await openMediaFiles(fileStore);
  const fileUri = await media.saveBytes(PDF_BYTES, 'pdf');
  const pdf = {
    id: createId(),
    type: 'pdfDoc',
    notebookId: notebook.id,
    order: 0,
    name: 'Book',
    fileUri,
    pageCount: 1,
  };
  session.commitChange({ upserts: [pdf, buildStroke(surface)] });
  session.close();

  const settings = createStore(() => ({ syncEnabled: false }));
  const itemClipboard = createStore(() => ({ items: [] }));
  const trash = createTrash({
    ...context,
    media,
    settings,
    itemClipboard,
    sessions: createSessionPool(store),
  });

  function trashAndPurge() {
    library.moveToTrash(notebook.id);
    return trash.purgeNotebooks(library.getView().trashedNotebooks);
  }
  return { ...context, trash, settings, fileUri, trashAndPurge };
}

test('a purge tombstones the notebook and all its records', async () => {
  const { store, notebook, trashAndPurge } = await openStudyNotebook();

  await trashAndPurge();

  const keys = [LIBRARY_KEY, ...(await store.listPartitionKeys(notebook.id))];
  const revisions = await store.withPartitions(keys, (partitions) =>
    partitions.flatMap((partition) => partition.listRevisions()),
  );
  expect(revisions).toMatchObject(
    ['notebook', 'page', 'pdfDoc', 'stroke'].map((type) => ({ type, isTombstone: true })),
  );
});

test('a purge also deletes the losing versions of conflicts', async () => {
  const { store, library, notebook, surface, trashAndPurge } = await openStudyNotebook();
  const remoteEdit = { updatedAt: 1, versionVector: { 'device-b': 1 } };
  await store.mergeRevisions([
    { ...notebook, title: 'Renamed', ...remoteEdit },
    { ...surface, paper: 'grid', ...remoteEdit },
  ]);

  await trashAndPurge();

  expect(library.getRecords('notebook')).toEqual([]);
  expect(await withNotebookSession(store, notebook.id, (session) => session.getRecords('page'))).toEqual([]);
});

test('a purge leaves no ink in the stored files', async () => {
  const { store, fileStore, trashAndPurge } = await openStudyNotebook();

  await trashAndPurge();

  await store.flush();
  expect(Buffer.concat([...fileStore.files.values()]).toString()).not.toContain('"points"');
});

test('a purge removes a PDF that nothing else refers to', async () => {
  const { fileStore, fileUri, trashAndPurge } = await openStudyNotebook();

  await trashAndPurge();

  expect(await fileStore.getSize(fileUri)).toBeNull();
});

test('purging a notebook leaves its duplicate’s PDF readable', async () => {
  const { store, fileStore, library, notebook, trashAndPurge } = await openStudyNotebook();
  const duplicate = await library.duplicateNotebook(notebook.id);

  await trashAndPurge();

  const [pdf] = await withNotebookSession(store, duplicate.id, (session) => session.getRecords('pdfDoc'));
  expect(await fileStore.readBytes(pdf.fileUri)).toEqual(PDF_BYTES);
});

test('a notebook that is restored while its purge is loading is kept', async () => {
  const { library, notebook, trashAndPurge } = await openStudyNotebook();
  const purge = trashAndPurge();

  library.restoreFromTrash(notebook.id);
  await purge;

  expect(library.getView().notebooks).toHaveLength(1);
});

describe('expiry in a running app', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function trashForDays(dayCount, syncSettings = {}) {
    const context = await openStudyNotebook();
    context.settings.setState(syncSettings);
    context.library.moveToTrash(context.notebook.id);
    startTrashExpiry(context);
    context.clock.advanceBy(dayCount * millisecondsInDay);
    await jest.advanceTimersByTimeAsync(millisecondsInHour);
    return context;
  }

  test('day 29 keeps a trashed notebook', async () => {
    const { library } = await trashForDays(29);

    expect(library.getRecords('notebook')).toHaveLength(1);
  });

  test('day 31 purges a trashed notebook', async () => {
    const { library } = await trashForDays(31);

    expect(library.getRecords('notebook')).toEqual([]);
  });

  test('day 31 keeps it while sync is on but has not run, since another device may have restored it', async () => {
    const { library } = await trashForDays(31, { syncEnabled: true });

    expect(library.getRecords('notebook')).toHaveLength(1);
  });

  test('day 31 keeps it while sync is turned off, since turning it on would empty it on that device', async () => {
    const { library } = await trashForDays(31, { syncLocation: { id: 'drive', name: 'Nibfolio' } });

    expect(library.getRecords('notebook')).toHaveLength(1);
  });
});

test('a damaged file of a purged notebook does not keep media on the device', async () => {
  const { store, fileStore, notebook, fileUri, trashAndPurge } = await openStudyNotebook();
  await store.flush();
  await fileStore.write(`notebooks/${notebook.id}/items/99.journal`, 'damaged\n');

  await trashAndPurge();

  expect(await fileStore.getSize(fileUri)).toBeNull();
});

describe('a purge on a full disk', () => {
  afterEach(() => jest.restoreAllMocks());

  /** Fills the disk of `context`, and then creates a notebook that cannot be saved. */
  async function blockWrites({ store, fileStore, library }) {
    await store.flush();
    await fillDisk(fileStore);
    return library.createNotebook({ kind: 'canvas' });
  }

  test.each([false, true])('frees its media when syncEnabled is %s', async (syncEnabled) => {
    const context = await openStudyNotebook();
    context.settings.setState({ syncEnabled });
    await blockWrites(context);

    await context.trashAndPurge();

    expect(await context.fileStore.getSize(context.fileUri)).toBeNull();
  });

  test('saves the waiting edits in the space that its ink took', async () => {
    const context = await openStudyNotebook();
    const { store, fileStore, surface } = context;
    await fileStore.remove(context.fileUri);
    const positions = Array.from({ length: 2000 }, (_, index) => [index % 300, index % 7]);
    await store.loadAndApplyChange({ upserts: [buildStroke(surface, { positions })] });
    const unsavedNotebook = await blockWrites(context);

    await context.trashAndPurge();

    const { libraryPartition } = await openTestStore({ fileStore });
    expect([...libraryPartition.records.keys()]).toEqual([unsavedNotebook.id]);
  });

  test('keeps the tombstones of earlier deletions, which sync may still need', async () => {
    const context = await openStudyNotebook();
    const { store, fileStore, notebook, surface } = context;
    const stroke = buildStroke(surface);
    await store.loadAndApplyChange({ upserts: [stroke] });
    await store.loadAndApplyChange({ deletions: [stroke] });
    await blockWrites(context);

    await context.trashAndPurge();

    expect(await readRevisions(await openTestStore({ fileStore }), notebook.id)).toContainEqual(
      expect.objectContaining({ id: stroke.id, isTombstone: true }),
    );
  });

  test('leaves a duplicate’s PDF readable', async () => {
    const context = await openStudyNotebook();
    await context.library.duplicateNotebook(context.notebook.id);
    await context.store.flush();
    jest.spyOn(context.fileStore, 'append').mockRejectedValue(new Error('ENOSPC'));
    jest.spyOn(console, 'warn').mockImplementation();

    await context.trashAndPurge();

    jest.restoreAllMocks();
    await context.store.flush();
    expect(await context.fileStore.readBytes(context.fileUri)).toEqual(PDF_BYTES);
  });
});
