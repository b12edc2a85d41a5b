import { addBackups } from '../../../test/backup/openBackupDevice';
import { buildPdfDoc } from '../../../test/builders/itemBuilders';
import { buildStroke } from '../../../test/builders/recordBuilders';
import {
  openNewDevice,
  openSyncedDevices,
  readColors,
  syncDevices,
} from '../../../test/sync/openSyncedDevices';

/** Purges, on the phone, a notebook in which both devices have drawn. */
async function purgeSharedNotebook() {
  const devices = await openSyncedDevices();
  const { phone, tablet, notebook, surface } = devices;
  await tablet.saveRecords(buildStroke(surface));
  await syncDevices(tablet, phone);
  await (await addBackups(phone)).purgeNotebook(notebook);
  return devices;
}

test('a purged notebook leaves no ink on the drive', async () => {
  const { files, phone, tablet } = await purgeSharedNotebook();

  await syncDevices(phone, tablet);

  expect(Buffer.concat([...files.values()]).toString()).not.toContain('"points"');
});

test('a purged notebook is compacted only once', async () => {
  const { files, phone, tablet } = await purgeSharedNotebook();
  await syncDevices(phone, tablet);
  const expectedNames = [...files.keys()];

  await syncDevices(await phone.restartDevice(), await tablet.restartDevice());

  expect([...files.keys()]).toEqual(expectedNames);
});

test('work that the purge had not seen survives the compaction', async () => {
  const { phone, tablet, surface } = await purgeSharedNotebook();
  await tablet.saveRecords(buildStroke(surface, { color: 'red' }));

  await syncDevices(phone, tablet);

  expect(await readColors(phone)).toEqual(['red']);
});

function removeFiles(files, namePart) {
  [...files.keys()].filter((name) => name.includes(namePart)).forEach((name) => files.delete(name));
}

test('a notebook leaves the Trash as soon as its purged contents arrive', async () => {
  const { files, phone, tablet, notebook } = await openSyncedDevices();
  phone.library.moveToTrash(notebook.id);
  await syncDevices(phone, tablet);
  await (await addBackups(phone)).purgeNotebook(notebook);
  await phone.runSync();
  removeFiles(files, '_library_phone_');

  await tablet.runSync();

  expect(tablet.library.getRecord(notebook.id)).toBeUndefined();
});

test('a notebook that stays in the Trash through a move that the purge had not seen keeps its ink', async () => {
  const { phone, tablet, notebook } = await openSyncedDevices();
  tablet.library.moveToTrash(notebook.id);
  await (await addBackups(phone)).purgeNotebook(notebook);

  await syncDevices(phone, tablet);

  expect(await readColors(phone)).toEqual(['black']);
});

describe('a notebook that the tablet restores while the phone empties the Trash', () => {
  async function restoreAndPurge(devices) {
    const { phone, tablet, notebook } = devices;
    phone.library.moveToTrash(notebook.id);
    await syncDevices(phone, tablet);
    tablet.library.restoreFromTrash(notebook.id);
    await (await addBackups(phone)).purgeNotebook(notebook);
    return devices;
  }

  test.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])('keeps its ink on both when the %s syncs before the %s', async (firstName, secondName) => {
    const devices = await restoreAndPurge(await openSyncedDevices());

    await syncDevices(devices[firstName], devices[secondName]);

    expect([await readColors(devices.phone), await readColors(devices.tablet)]).toEqual([
      ['black'],
      ['black'],
    ]);
  });

  test('keeps its ink when the purged contents arrive before the purged notebook', async () => {
    const { files, phone, tablet } = await restoreAndPurge(await openSyncedDevices());
    await phone.runSync();
    removeFiles(files, '_library_phone_');

    await tablet.runSync();

    expect(await readColors(tablet)).toEqual(['black']);
  });

  test('does not regain a stroke that a third device erased', async () => {
    const devices = await openSyncedDevices();
    const { files, phone, tablet, stroke } = devices;
    const thirdDevice = await openNewDevice('third', files);
    await thirdDevice.runSync();
    await restoreAndPurge(devices);
    await thirdDevice.store.loadAndApplyChange({ deletions: [stroke] });

    await syncDevices(thirdDevice, phone, tablet);

    expect(await readColors(tablet)).toEqual([]);
  });

  test('stays deleted on a device that receives both that purge and a later one', async () => {
    const { files, phone, tablet, notebook } = await restoreAndPurge(await openSyncedDevices());
    const thirdDevice = await openNewDevice('third', files);
    await syncDevices(tablet, thirdDevice);
    await syncDevices(phone, tablet);
    await (await addBackups(tablet)).purgeNotebook(notebook);

    await syncDevices(tablet, thirdDevice);

    expect(await readColors(thirdDevice)).toEqual([]);
  });

  test('keeps both versions of a conflict', async () => {
    const devices = await openSyncedDevices();
    const { phone, tablet, stroke } = devices;
    await phone.saveRecords({ ...stroke, color: 'red' });
    await tablet.saveRecords({ ...stroke, color: 'blue' });
    await syncDevices(phone, tablet);
    const expectedColors = await readColors(phone);
    await restoreAndPurge(devices);

    await syncDevices(phone, tablet);

    expect(await readColors(phone)).toEqual(expectedColors);
  });

  test('reaches a new device with its PDF', async () => {
    const devices = await openSyncedDevices({ kind: 'study' });
    const { files, phone, tablet, notebook } = devices;
    const fileUri = await phone.media.saveBytes(Uint8Array.of(1, 2, 3), 'pdf');
    await phone.saveRecords(buildPdfDoc(notebook, { fileUri }));
    await restoreAndPurge(devices);
    await syncDevices(phone, tablet);
    const newDevice = await openNewDevice('third', files);

    await newDevice.runSync();

    expect([...(await newDevice.fileStore.readBytes(fileUri))]).toEqual([1, 2, 3]);
  });

  test('leaves no ink once it is purged again', async () => {
    const { phone, tablet, notebook } = await restoreAndPurge(await openSyncedDevices());
    await syncDevices(phone, tablet);

    await (await addBackups(phone)).purgeNotebook(notebook);
    await syncDevices(phone, tablet);

    expect(await readColors(tablet)).toEqual([]);
  });
});
