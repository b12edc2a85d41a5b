import { parseRevision } from '../../../model/records/parseRevision';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook, openTestStore } from '../../../test/drivers/openTestNotebook';
import { readRevisions } from '../../../test/drivers/openTestReplicas';
import { openNotebookSession } from '../../notebook/openNotebookSession';
import { getItemsKey, LIBRARY_KEY } from '../partitionKeys';

/** Saves a notebook with one stroke, damages the partition `getKey(notebookId)` and opens the store again. */
async function reopenDamaged(getKey, kind = 'design') {
  const { fileStore, store, session, notebook, surface } = await openTestNotebook({ kind });
  session.commitChange({ upserts: [buildStroke(surface)] });
  await store.flush();
  await fileStore.write(`${getKey(notebook.id)}/1.journal`, 'damaged\n');
  const reopenedStore = await openTestStore({ fileStore });
  return {
    store: reopenedStore,
    session: await openNotebookSession(reopenedStore, notebook.id),
    notebook,
    surface,
  };
}

describe.each(['design', 'study', 'canvas'])('a %s notebook', (kind) => {
  test('is listed although its record was in a damaged file', async () => {
    const { store, notebook } = await reopenDamaged(() => LIBRARY_KEY, kind);

    expect(store.libraryPartition.records.get(notebook.id)).toMatchObject({
      kind,
      title: 'Recovered notebook',
    });
  });

  test('shows the ink of a surface whose record was in a damaged file', async () => {
    const { session, surface } = await reopenDamaged(getItemsKey, kind);

    expect(session.getRecords(surface.type)).toMatchObject([{ id: surface.id, width: surface.width }]);
  });
});

test('the real record replaces a placeholder without a conflict', async () => {
  const { store, notebook } = await reopenDamaged(() => LIBRARY_KEY);

  await store.mergeRevisions([notebook]);

  expect(store.libraryPartition.listLiveRevisions()).toEqual([notebook]);
});

test('a placeholder is not sent to other devices', async () => {
  const { store } = await reopenDamaged(() => LIBRARY_KEY);

  expect(store.libraryPartition.listRevisions()).toEqual([]);
});

test('a backup holds a valid revision of a placeholder', async () => {
  const { store, notebook } = await reopenDamaged(getItemsKey);

  const revisions = await readRevisions(store, notebook.id, 'listLiveRevisions');

  expect(revisions.map(parseRevision).map(({ type }) => type)).toEqual(['notebook', 'frame', 'stroke']);
});

test('a placeholder can be deleted', async () => {
  const { session, surface } = await reopenDamaged(getItemsKey);

  await session.deleteSurface(session.getRecord(surface.id));

  expect(session.getRecords('frame')).toEqual([]);
});

test('an edit survives the return of later revisions that were in a damaged file', async () => {
  const { fileStore, notebook } = await openTestNotebook();
  const earlierStore = await openTestStore({ fileStore });
  ['Second', 'Third'].forEach((title) => earlierStore.applyChange({ upserts: [{ ...notebook, title }] }));
  await earlierStore.flush();
  await fileStore.write(`${LIBRARY_KEY}/2.journal`, 'damaged\n');
  const store = await openTestStore({ fileStore });
  store.applyChange({ upserts: [{ ...notebook, title: 'Fourth' }] });

  await store.mergeRevisions(earlierStore.libraryPartition.listRevisions());

  const titles = store.libraryPartition.listLiveRevisions().map(({ title }) => title);
  expect(titles.sort()).toEqual(['Fourth', 'Third']);
});
