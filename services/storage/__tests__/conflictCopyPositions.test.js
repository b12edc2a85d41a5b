import { intersectsBounds } from '../../../model/geometry/bounds';
import { constrainToSurface } from '../../../model/records/surfaceTypes';
import { buildItem } from '../../../test/builders/itemBuilders';
import { openTestStore } from '../../../test/drivers/openTestNotebook';
import { openTestReplicas, readRevisions } from '../../../test/drivers/openTestReplicas';
import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { openNotebookSession } from '../../notebook/openNotebookSession';

const getCellBounds = (column, row) => ({ x: 20 + 120 * column, y: 20 + 60 * row, w: 100, h: 40 });
const listCopies = (session) => session.getRecords('textBox').filter(({ conflict }) => conflict);

function countOverlaps(items) {
  return items.filter((item) =>
    items.some((other) => other !== item && intersectsBounds(item.bounds, other.bounds)),
  ).length;
}

/** Fills the top row of a frame with three text boxes, and edits the first `conflictCount` on both devices. */
async function openConflictingRow(conflictCount = 1) {
  const replicas = await openTestReplicas();
  const { session, otherSession, surface, exchangeRevisions } = replicas;
  const items = [0, 1, 2].map((column) =>
    buildItem('textBox', surface, { bounds: getCellBounds(column, 0) }),
  );
  session.commitChange({ upserts: items });
  await exchangeRevisions();
  for (const { id } of items.slice(0, conflictCount)) {
    session.updateRecord(id, { text: 'Here' });
    otherSession.updateRecord(id, { text: 'There' });
  }
  await exchangeRevisions();
  return { ...replicas, items };
}

test.each([1, 3])('%i copies overlap neither their neighbors nor each other', async (conflictCount) => {
  const { session } = await openConflictingRow(conflictCount);

  expect(listCopies(session)).toHaveLength(conflictCount);
  expect(countOverlaps(session.getRecords('textBox'))).toBe(0);
});

test('copies stay inside their frame', async () => {
  const { session, surface } = await openConflictingRow(3);

  const boundsList = listCopies(session).map(({ bounds }) => bounds);

  expect(boundsList).toEqual(boundsList.map((bounds) => constrainToSurface(bounds, surface)));
});

test('both devices derive the same positions', async () => {
  const { session, otherSession } = await openConflictingRow(3);

  expect(listCopies(otherSession)).toEqual(listCopies(session));
});

test('loading the notebook from disk derives the same positions', async () => {
  const { store, session, notebook } = await openConflictingRow(3);
  const fileStore = createMemoryFileStore();
  const newStore = await openTestStore({ fileStore });
  await newStore.mergeRevisions(await readRevisions(store, notebook.id));
  await newStore.flush();

  const loadedSession = await openNotebookSession(await openTestStore({ fileStore }), notebook.id);

  expect(listCopies(loadedSession)).toEqual(listCopies(session));
});

test('a copy avoids an item that is moved onto it', async () => {
  const { session, items } = await openConflictingRow();

  session.updateRecord(items[2].id, { bounds: listCopies(session)[0].bounds });

  expect(countOverlaps(session.getRecords('textBox'))).toBe(0);
});

test('undoing that move does not edit the copy', async () => {
  const { session, items } = await openConflictingRow();
  const expectedCopies = listCopies(session);
  session.updateRecord(items[2].id, { bounds: expectedCopies[0].bounds });

  session.undo();

  expect(listCopies(session)).toEqual(expectedCopies);
});
