import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { createItem } from '../../../model/items/items';
import { findStartFrame } from '../../../model/prototype/frames';
import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { openSyncedDevices, readColors, syncDevices } from '../../../test/sync/openSyncedDevices';
import { withNotebookPartitions } from '../../library/withNotebookPartitions';
import { createConflictResolver } from '../conflicts/createConflictResolver';

function purgeNotebook({ store }, notebook) {
  return withNotebookPartitions(store, notebook.id, (partitions) =>
    store.applyChange({
      deletions: [notebook, ...partitions.flatMap(({ records }) => [...records.values()])],
    }),
  );
}

async function createStrokeConflict(tabletClockOffset = 1000) {
  const devices = await openSyncedDevices();
  const { phone, tablet, stroke } = devices;
  tablet.clock.advanceBy(tabletClockOffset);
  await phone.saveRecords({ ...stroke, color: 'red' });
  await tablet.saveRecords({ ...stroke, color: 'blue' });
  await syncDevices(phone, tablet);
  return devices;
}

test('edits to different items merge without a conflict', async () => {
  const { phone, tablet, surface, stroke } = await openSyncedDevices();
  await phone.saveRecords({ ...stroke, color: 'red' }, { ...surface, name: 'Home' });
  await tablet.saveRecords(buildStroke(surface, { color: 'blue' }));

  await syncDevices(phone, tablet);

  expect(await readColors(phone)).toEqual(['blue', 'red']);
  expect(await phone.readConflicts()).toEqual([]);
});

test('a conflict is still listed after a restart', async () => {
  const { phone } = await createStrokeConflict();

  expect(await (await phone.restartDevice()).readConflicts()).toHaveLength(1);
});

test('keeping both versions on two devices makes one extra item', async () => {
  const { phone, tablet } = await createStrokeConflict();
  for (const device of [phone, tablet]) {
    await createConflictResolver(device).keepAllVersions((await device.readConflicts())[0]);
  }

  await syncDevices(phone, tablet);

  expect(await readColors(phone)).toEqual(['blue', 'red']);
});

describe.each([
  ['an hour', millisecondsInHour],
  ['a year', 365 * millisecondsInDay],
])('clocks %s apart', (_, clockOffset) => {
  test('give one copy for one real conflict', async () => {
    const { phone } = await createStrokeConflict(clockOffset);

    expect(await readColors(phone)).toEqual(['blue', 'red (conflict)']);
  });

  test('never block a later edit on the slow device', async () => {
    const { phone, tablet, stroke } = await openSyncedDevices();
    tablet.clock.advanceBy(clockOffset);
    await tablet.saveRecords({ ...stroke, color: 'blue' });
    await syncDevices(tablet, phone);

    await phone.saveRecords({ ...stroke, color: 'red' });
    await syncDevices(phone, tablet);

    expect(await readColors(tablet)).toEqual(['red']);
  });

  test('do not let the fast device expire the Trash early', async () => {
    const { phone, tablet, notebook } = await openSyncedDevices();
    tablet.clock.advanceBy(clockOffset);
    phone.library.moveToTrash(notebook.id);
    await syncDevices(phone, tablet);

    tablet.clock.advanceBy(30 * millisecondsInDay - 1);

    expect(tablet.engine.canExpire(notebook)).toBe(false);
  });
});

describe('a device offline for 60 days', () => {
  async function reconnectAfterPurge({ phone, tablet, notebook }) {
    await purgeNotebook(phone, notebook);
    [phone, tablet].forEach((device) => device.clock.advanceBy(60 * millisecondsInDay));
    await phone.runSync();
    // This makes the tablet upload everything that it has.
    phone.drive.files.clear();
    await syncDevices(tablet, phone);
  }

  test('resurrects nothing that it did not edit', async () => {
    const devices = await openSyncedDevices();

    await reconnectAfterPurge(devices);

    expect(await devices.tablet.readPartitions(({ records }) => [...records.values()])).toEqual([]);
  });

  test('brings back only its own work, in a "(conflict)" notebook', async () => {
    const devices = await openSyncedDevices();
    await devices.tablet.saveRecords(buildStroke(devices.surface, { color: 'blue' }));

    await reconnectAfterPurge(devices);

    const phone = await devices.phone.restartDevice();
    expect(phone.library.getRecords('notebook')).toMatchObject([
      { title: 'Notes (conflict)', deletedAt: null },
    ]);
    expect(await readColors(phone)).toEqual(['blue']);
  });
});

describe('a frame deleted while another device drew on it', () => {
  async function recoverFrame() {
    const devices = await openSyncedDevices();
    const { phone, tablet, notebook, surface } = devices;
    await phone.withSession(notebook.id, (session) => session.deleteSurface(surface));
    await tablet.saveRecords(buildStroke(surface, { color: 'blue' }));
    await syncDevices(phone, tablet);
    return { ...devices, conflict: (await phone.readConflicts())[0] };
  }

  test('survives as "(conflict)"', async () => {
    const { phone } = await recoverFrame();

    expect(await phone.readRecords('frame')).toMatchObject([{ name: 'Frame 1 (conflict)' }]);
  });

  test.each([
    ['keepRecovered', [{ name: 'Frame 1' }]],
    ['deleteRecovered', []],
  ])('is settled on every device by %s', async (methodName, expectedFrames) => {
    const { phone, tablet, conflict } = await recoverFrame();

    await createConflictResolver(phone)[methodName](conflict);
    await syncDevices(phone, tablet);

    expect(await tablet.readRecords('frame')).toMatchObject(expectedFrames);
  });
});

test('a folder deleted while another device filed a notebook in it survives as "(conflict)"', async () => {
  const { phone, tablet, notebook } = await openSyncedDevices();
  const folder = phone.library.createFolder({ name: 'x'.repeat(60) });
  await syncDevices(phone, tablet);
  phone.library.deleteFolder(folder.id);
  tablet.library.moveNotebooks([notebook.id], folder.id);

  await syncDevices(phone, tablet);

  expect(await phone.readRecords('folder')).toMatchObject([{ name: `${'x'.repeat(49)} (conflict)` }]);
});

test('restoring a notebook of a deleted folder is not a conflict', async () => {
  const { phone, notebook } = await openSyncedDevices();
  const folder = phone.library.createFolder({ name: 'Term 1' });
  phone.library.moveNotebooks([notebook.id], folder.id);
  phone.library.deleteFolder(folder.id);

  phone.library.restoreFromTrash(notebook.id);

  expect(await phone.readConflicts()).toEqual([]);
});

test.each(['phone', 'tablet'])(
  'a notebook trashed while another device drew in it leaves the Trash (%s syncs first)',
  async (name) => {
    const devices = await openSyncedDevices();
    const { phone, tablet, notebook, surface } = devices;
    phone.library.moveToTrash(notebook.id);
    await tablet.saveRecords(buildStroke(surface));

    await syncDevices(devices[name], phone, tablet);

    expect(await phone.readRecords('notebook')).toMatchObject([
      { title: 'Notes (conflict)', deletedAt: null },
    ]);
  },
);

describe('a notebook that the phone trashed, and the tablet then restored and drew in,', () => {
  async function restoreAndDraw() {
    const devices = await openSyncedDevices();
    const { phone, tablet, notebook, surface } = devices;
    phone.library.moveToTrash(notebook.id);
    await syncDevices(phone, tablet);
    tablet.library.restoreFromTrash(notebook.id);
    await tablet.saveRecords(buildStroke(surface));
    return devices;
  }

  test('is not labeled as a conflict', async () => {
    const { phone, tablet, notebook } = await restoreAndDraw();

    await syncDevices(tablet, phone);

    expect(phone.library.getRecord(notebook.id).title).toBe('Notes');
  });

  test('stays in the Trash if the tablet moved it back', async () => {
    const { phone, tablet, notebook } = await restoreAndDraw();
    tablet.clock.advanceBy(1000);
    tablet.library.moveToTrash(notebook.id);

    await syncDevices(tablet, phone);

    expect(phone.library.getRecord(notebook.id).deletedAt).toBe(tablet.clock.now());
  });
});

test('a notebook trashed on both devices is not a conflict', async () => {
  const { phone, tablet, notebook } = await openSyncedDevices();
  tablet.clock.advanceBy(1000);
  [phone, tablet].forEach(({ library }) => library.moveToTrash(notebook.id));

  await syncDevices(phone, tablet);

  expect(await phone.readConflicts()).toEqual([]);
});

test('two start frames resolve to the same one on both devices', async () => {
  const { phone, tablet, notebook } = await openSyncedDevices();
  for (const device of [phone, tablet])
    await device.saveRecords(buildFrame({ notebookId: notebook.id, isStart: true }));

  await syncDevices(phone, tablet);

  expect(findStartFrame(await phone.readRecords('frame'))).toEqual(
    findStartFrame(await tablet.readRecords('frame')),
  );
});

test('a link to a frame that was deleted elsewhere is hidden', async () => {
  const { phone, tablet, notebook, surface } = await openSyncedDevices();
  const target = buildFrame({ notebookId: notebook.id });
  await phone.saveRecords(target);
  await syncDevices(phone, tablet);
  await phone.withSession(notebook.id, (session) => session.deleteSurface(target));
  const bounds = { x: 0, y: 0, w: 40, h: 40 };
  await tablet.saveRecords(createItem({ type: 'hotspot', bounds, targetFrameId: target.id }, surface, 1));

  await syncDevices(phone, tablet);

  expect(await phone.withSession(notebook.id, (session) => session.getRecords('hotspot'))).toEqual([]);
});

test('keeping the same version twice leaves that version', async () => {
  const { phone } = await createStrokeConflict();
  const [conflict] = await phone.readConflicts();
  const { keepVersion } = createConflictResolver(phone);

  await Promise.allSettled([keepVersion(conflict, 1), keepVersion(conflict, 1)]);

  expect(await readColors(phone)).toEqual(['red']);
});

test('keeping a version leaves an edit that arrived after the list was shown', async () => {
  const { phone, tablet, stroke } = await createStrokeConflict();
  const [conflict] = await phone.readConflicts();
  await tablet.saveRecords({ ...stroke, color: 'green' });
  await syncDevices(tablet, phone);

  const decision = createConflictResolver(phone).keepVersion(conflict, 1);

  await expect(decision).rejects.toMatchObject({ code: 'conflict-changed' });
  expect(await readColors(phone)).toEqual(['green', 'red (conflict)']);
});

test('drawing in an open notebook after its move to the Trash arrived takes it out again', async () => {
  const { phone, tablet, notebook, surface } = await openSyncedDevices();
  phone.library.moveToTrash(notebook.id);
  await syncDevices(phone, tablet);

  await tablet.saveRecords(buildStroke(surface));

  expect(tablet.library.getRecord(notebook.id)).toMatchObject({ title: 'Notes (conflict)', deletedAt: null });
});
