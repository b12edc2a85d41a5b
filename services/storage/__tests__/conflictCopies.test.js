import { createItem, getItemCommands } from '../../../model/items/items';
import {
  describeStrokes,
  openConflictingReplicas,
  openTestReplicas,
} from '../../../test/drivers/openTestReplicas';
import { COLORS_BY_SCHEME } from '../../../theme/colors';

test('the latest edit wins and the other is a copy', async () => {
  const { session, surface } = await openConflictingReplicas();

  expect(describeStrokes(session.getItems(surface.id))).toEqual(['blue', 'red (conflict)']);
});

test('both devices derive the same copy', async () => {
  const { otherSession, copy } = await openConflictingReplicas();

  expect(otherSession.getRecord(copy.id)).toEqual(copy);
});

test('the copy is beside the winner', async () => {
  const { stroke, copy } = await openConflictingReplicas();

  expect(copy.bounds.y).toBeGreaterThan(stroke.bounds.y + stroke.bounds.h);
});

test('the copy is drawn with its label', async () => {
  const { copy } = await openConflictingReplicas();

  expect(getItemCommands(copy, { colors: COLORS_BY_SCHEME.light }).at(-1).text).toBe('(conflict)');
});

test.each([
  ['identical edits', { color: 'red' }, { color: 'red' }],
  ['differences in order', { order: 4 }, { order: 9 }],
])('%s make no copy', async (_, fields, otherFields) => {
  const { session, otherSession, surface, stroke, exchangeRevisions } = await openTestReplicas();
  session.updateRecord(stroke.id, fields);
  otherSession.updateRecord(stroke.id, otherFields);

  await exchangeRevisions();

  expect(session.getItems(surface.id)).toHaveLength(1);
});

test('an edited copy stays the copy, with the same id and position', async () => {
  const { session, copy } = await openConflictingReplicas();

  session.updateRecord(copy.id, { color: 'green' });

  expect(session.getRecord(copy.id)).toMatchObject({ color: 'green', bounds: copy.bounds, conflict: {} });
});

test('editing the winner keeps the copy', async () => {
  const { session, surface, stroke } = await openConflictingReplicas();

  session.updateRecord(stroke.id, { color: 'green' });

  expect(describeStrokes(session.getItems(surface.id))).toEqual(['green', 'red (conflict)']);
});

test('a pasted copy of a conflict copy is an ordinary item', async () => {
  const { session, surface, copy } = await openConflictingReplicas();

  session.commitChange({ upserts: [createItem(copy, surface, 1)] });

  expect(describeStrokes(session.getItems(surface.id))).toEqual(['blue', 'red', 'red (conflict)']);
});

describe.each([
  ['the copy', ({ copy }) => [copy], ['blue']],
  ['the winner', ({ stroke }) => [stroke], ['red']],
  ['both', ({ stroke, copy }) => [stroke, copy], []],
])('deleting %s', (_, getDeletions, expectedColors) => {
  test('ends the conflict on the other device', async () => {
    const replicas = await openConflictingReplicas();

    replicas.session.commitChange({ deletions: getDeletions(replicas) });
    await replicas.exchangeRevisions();

    expect(describeStrokes(replicas.otherSession.getItems(replicas.surface.id))).toEqual(expectedColors);
  });

  test('can be undone', async () => {
    const replicas = await openConflictingReplicas();
    replicas.session.commitChange({ deletions: getDeletions(replicas) });

    replicas.session.undo();

    expect(describeStrokes(replicas.session.getItems(replicas.surface.id))).toEqual([
      'blue',
      'red (conflict)',
    ]);
  });
});

test('two devices that keep different versions lose neither', async () => {
  const { session, otherSession, surface, stroke, copy, exchangeRevisions } = await openConflictingReplicas();
  session.commitChange({ deletions: [copy] });
  otherSession.commitChange({ deletions: [stroke] });

  await exchangeRevisions();

  expect(describeStrokes(session.getItems(surface.id))).toEqual(['blue', 'red (conflict)']);
});

test('deleting the copy does not conflict with an edit of the winner', async () => {
  const { session, otherSession, surface, stroke, copy, exchangeRevisions } = await openConflictingReplicas();
  session.commitChange({ deletions: [copy] });
  otherSession.updateRecord(stroke.id, { color: 'green' });

  await exchangeRevisions();

  expect(describeStrokes(session.getItems(surface.id))).toEqual(['green']);
});

test('an edit that a later deletion had not seen survives as a conflict', async () => {
  const { session, otherSession, clock, surface, stroke, exchangeRevisions } = await openTestReplicas();
  session.updateRecord(stroke.id, { color: 'red' });
  clock.advanceBy(1000);
  otherSession.commitChange({ deletions: [stroke] });

  await exchangeRevisions();

  expect(describeStrokes(otherSession.getItems(surface.id))).toEqual(['red (conflict)']);
});

test('a frame renamed on two devices stays one frame', async () => {
  const { session, otherSession, clock, surface, exchangeRevisions } = await openTestReplicas();
  session.updateRecord(surface.id, { name: 'Home' });
  clock.advanceBy(1000);
  otherSession.updateRecord(surface.id, { name: 'Start' });

  await exchangeRevisions();

  expect(session.getRecords('frame')).toMatchObject([{ name: 'Start' }]);
});

test('deleting a frame that has two names deletes both versions', async () => {
  const { session, otherSession, surface, exchangeRevisions } = await openTestReplicas();
  session.updateRecord(surface.id, { name: 'Home' });
  otherSession.updateRecord(surface.id, { name: 'Start' });
  await exchangeRevisions();

  await session.deleteSurface(surface);

  expect(session.getRecords('frame')).toEqual([]);
});

test('a later reorder does not compete with an edit of the same item', async () => {
  const { session, otherSession, clock, surface, stroke, exchangeRevisions } = await openTestReplicas();
  session.updateRecord(stroke.id, { color: 'red' });
  clock.advanceBy(1000);
  otherSession.updateRecord(stroke.id, { order: 9 });

  await exchangeRevisions();

  expect(describeStrokes(session.getItems(surface.id))).toEqual(['red']);
});

describe('undo after a remote change', () => {
  async function recolorStroke() {
    const replicas = await openTestReplicas();
    replicas.session.updateRecord(replicas.stroke.id, { color: 'red' });
    await replicas.exchangeRevisions();
    return replicas;
  }

  test('keeps the remote value of another field', async () => {
    const { session, otherSession, stroke, exchangeRevisions } = await recolorStroke();
    otherSession.updateRecord(stroke.id, { width: 9 });
    await exchangeRevisions();

    session.undo();

    expect(session.getRecord(stroke.id)).toMatchObject({ color: 'black', width: 9 });
  });

  test('does not bring back a remotely deleted item', async () => {
    const { session, otherSession, stroke, exchangeRevisions } = await recolorStroke();
    otherSession.commitChange({ deletions: [stroke] });
    await exchangeRevisions();

    session.undo();

    expect(session.getRecord(stroke.id)).toBeUndefined();
  });
});
