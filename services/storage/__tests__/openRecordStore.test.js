import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook, openTestStore } from '../../../test/drivers/openTestNotebook';
import { withNotebookSession } from '../../notebook/openNotebookSession';
import { getInkKey } from '../partitionKeys';

async function reopenStrokes(fileStore, surface) {
  const store = await openTestStore({ fileStore });
  return {
    store,
    strokes: await withNotebookSession(store, surface.notebookId, (session) => session.loadItems(surface.id)),
  };
}

function buildStrokes(surface, strokeCount) {
  return Array.from({ length: strokeCount }, () => buildStroke(surface));
}

afterEach(() => jest.useRealTimers());

test('a committed stroke is there after reopening', async () => {
  const { fileStore, store, session, surface } = await openTestNotebook();
  const stroke = buildStroke(surface);

  session.commitChange({ upserts: [stroke] });
  await store.flush();

  expect((await reopenStrokes(fileStore, surface)).strokes).toMatchObject([stroke]);
});

test('text in any script survives reopening', async () => {
  const { fileStore, store, library, notebook } = await openTestNotebook();
  const title = '熱力学 "مرحبا"\u2028🌱\\n';

  library.updateRecord(notebook.id, { title });
  await store.flush();

  expect((await openTestStore({ fileStore })).libraryPartition.records.get(notebook.id).title).toBe(title);
});

test('saving a stroke is one append to its own ink journal, and touches no other file', async () => {
  const { fileStore, store, session, surface } = await openTestNotebook({ kind: 'study' });
  const methodNames = Object.keys(fileStore).filter((name) => typeof fileStore[name] === 'function');
  methodNames.forEach((name) => jest.spyOn(fileStore, name));

  session.commitChange({ upserts: [buildStroke(surface)] });
  await store.flush();

  const calls = methodNames.flatMap((name) => fileStore[name].mock.calls.map(([path]) => [name, path]));
  expect(calls).toEqual([['append', `${getInkKey(surface.notebookId, surface.id)}/1.journal`]]);
});

test('closing a notebook compacts a long journal into one snapshot', async () => {
  const { fileStore, store, session, surface } = await openTestNotebook();
  session.commitChange({ upserts: buildStrokes(surface, 300) });

  session.close();
  await store.flush();

  expect(await fileStore.list(getInkKey(surface.notebookId, surface.id))).toEqual(['2.snapshot']);
});

test('a change with one invalid record changes nothing', async () => {
  const { session, surface } = await openTestNotebook();
  const upserts = [buildStroke(surface), buildStroke(surface, { color: 'purple' })];

  expect(() => session.commitChange({ upserts })).toThrow(/color/);
  expect(session.getItems(surface.id)).toEqual([]);
});

test('merging revisions that are already stored writes nothing', async () => {
  const { fileStore, store } = await openTestNotebook();
  jest.spyOn(fileStore, 'append');

  await store.mergeRevisions(store.libraryPartition.listRevisions());
  await store.flush();

  expect(fileStore.append).not.toHaveBeenCalled();
});

describe('when an append fails halfway', () => {
  async function failOneAppend() {
    const notebook = await openTestNotebook();
    const { fileStore, store, session, surface } = notebook;
    const { append } = fileStore;
    jest.useFakeTimers();
    jest.spyOn(fileStore, 'append').mockImplementationOnce(async (path, line) => {
      await append(path, line.slice(0, 40));
      throw new Error('ENOSPC');
    });
    session.commitChange({ upserts: [buildStroke(surface)] });
    await expect(store.flush()).rejects.toMatchObject({ code: 'write-failed' });
    return notebook;
  }

  test('the edit stays in memory', async () => {
    const { session, surface } = await failOneAppend();

    expect(session.getItems(surface.id)).toHaveLength(1);
  });

  test('the edit survives closing and reopening the notebook', async () => {
    const { store, session, surface } = await failOneAppend();

    session.close();

    expect(
      await withNotebookSession(store, session.notebookId, (reopened) => reopened.loadItems(surface.id)),
    ).toHaveLength(1);
  });

  test('a later automatic retry saves the edit', async () => {
    const { fileStore, surface } = await failOneAppend();

    await jest.runOnlyPendingTimersAsync();

    expect((await reopenStrokes(fileStore, surface)).strokes).toHaveLength(1);
  });
});

describe('with an unreadable snapshot', () => {
  async function damageInk() {
    const { fileStore, store, session, surface } = await openTestNotebook();
    session.commitChange({ upserts: buildStrokes(surface, 300) });
    await store.flush();
    const damagedPath = `${getInkKey(surface.notebookId, surface.id)}/7.snapshot`;
    await fileStore.write(damagedPath, 'garbage');
    const reopened = await reopenStrokes(fileStore, surface);
    await reopened.store.flush();
    return { ...reopened, fileStore, damagedPath };
  }

  test('the other files still open', async () => {
    expect((await damageInk()).strokes).toHaveLength(300);
  });

  test('the file is reported', async () => {
    const { store, damagedPath } = await damageInk();

    expect(store.status.getState().damagedPaths).toEqual([damagedPath]);
  });

  test('compaction keeps the file', async () => {
    const { fileStore, damagedPath } = await damageInk();

    expect(await fileStore.readText(damagedPath)).toBe('garbage');
  });
});

test('data in a newer format is refused and left untouched', async () => {
  const { fileStore } = await openTestNotebook();
  await fileStore.write('library/9.journal', '{"formatVersion":2}\n');
  const filesBefore = new Map(fileStore.files);

  await expect(openTestStore({ fileStore })).rejects.toMatchObject({ code: 'format-too-new' });
  expect(fileStore.files).toEqual(filesBefore);
});
