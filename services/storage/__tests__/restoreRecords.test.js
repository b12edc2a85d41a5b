import { parseRevision } from '../../../model/records/parseRevision';
import { openTestStore } from '../../../test/drivers/openTestNotebook';
import {
  describeStrokes,
  openConflictingReplicas,
  openTestReplicas,
  readRevisions,
} from '../../../test/drivers/openTestReplicas';
import { withNotebookSession } from '../../notebook/openNotebookSession';

async function createBackup({ store, notebook }) {
  const revisions = await readRevisions(store, notebook.id, 'listLiveRevisions');
  return JSON.parse(JSON.stringify(revisions)).map(parseRevision);
}

function readColors(store, surface) {
  return withNotebookSession(store, surface.notebookId, async (session) =>
    describeStrokes(await session.loadItems(surface.id)),
  );
}

test('a live record is left alone', async () => {
  const replicas = await openTestReplicas();
  const backup = await createBackup(replicas);
  replicas.session.updateRecord(replicas.stroke.id, { color: 'red' });

  expect(await replicas.store.restoreRecords(backup)).toEqual([]);
});

test('a deleted record returns on every device with its original updatedAt', async () => {
  const replicas = await openTestReplicas();
  const { store, session, otherSession, stroke, exchangeRevisions } = replicas;
  const { updatedAt } = session.getRecord(stroke.id);
  const backup = await createBackup(replicas);
  session.commitChange({ deletions: [stroke] });
  await exchangeRevisions();

  await store.restoreRecords(backup);
  await exchangeRevisions();

  expect(otherSession.getRecord(stroke.id)).toMatchObject({ ...stroke, updatedAt });
});

test('a conflict copy is restored as a conflict copy', async () => {
  const replicas = await openConflictingReplicas();
  const newStore = await openTestStore({ deviceId: 'device-c' });

  await newStore.restoreRecords(await createBackup(replicas));

  expect(await readColors(newStore, replicas.surface)).toEqual(['blue', 'red (conflict)']);
});

test('an old backup restored on a new device does not conflict with later edits', async () => {
  const replicas = await openTestReplicas();
  const newStore = await openTestStore({ deviceId: 'device-c' });
  await newStore.restoreRecords(await createBackup(replicas));
  replicas.session.updateRecord(replicas.stroke.id, { color: 'red' });

  await newStore.mergeRevisions(await readRevisions(replicas.store, replicas.notebook.id));

  expect(await readColors(newStore, replicas.surface)).toEqual(['red']);
});

describe('parseRevision', () => {
  test('accepts what the store writes, tombstones included', async () => {
    const { store, session, notebook, surface } = await openTestReplicas();
    await session.deleteSurface(surface);

    const revisions = await readRevisions(store, notebook.id);

    expect(revisions.map(parseRevision)).toEqual(revisions);
  });

  test.each([
    ['parentId', { parentId: 'not-an-id', isTombstone: true }],
    ['versionVector', { versionVector: {} }],
    ['versionVector', { versionVector: { a: 'one' } }],
    ['updatedAt', { updatedAt: 1e20 }],
    ['type', { type: 'hologram' }],
  ])('rejects an invalid %s', async (fieldName, fields) => {
    const { session, stroke } = await openTestReplicas();

    expect(() => parseRevision({ ...session.getRecord(stroke.id), ...fields })).toThrow(fieldName);
  });
});
