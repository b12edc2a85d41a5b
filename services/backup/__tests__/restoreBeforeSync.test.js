import { addBackups } from '../../../test/backup/openBackupDevice';
import {
  openNewDevice,
  openSyncedDevices,
  readColors,
  syncDevices,
} from '../../../test/sync/openSyncedDevices';

/** Backs up on a phone, runs `deleteNotebook` there, and restores on a new device before its first sync. */
async function restoreAndSync(deleteNotebook) {
  const { files, notebook, ...devices } = await openSyncedDevices();
  const phone = await addBackups(devices.phone);
  const archives = await phone.backUpLibrary();
  await deleteNotebook(phone, notebook);
  await phone.runSync();
  const newDevice = await addBackups(await openNewDevice('new-device', files));
  await newDevice.restoreArchives(archives);
  await syncDevices(newDevice, phone);
  return { phone, newDevice, notebook };
}

const trashNotebook = ({ library }, { id }) => library.moveToTrash(id);

test('a restored notebook stays out of the Trash when an earlier move there arrives', async () => {
  const { phone, newDevice } = await restoreAndSync(trashNotebook);

  expect([phone.listTitles(), newDevice.listTitles()]).toEqual([['Notes'], ['Notes']]);
});

test('a restored notebook keeps its ink when an earlier purge arrives', async () => {
  const { phone } = await restoreAndSync((device, notebook) => device.purgeNotebook(notebook));

  expect(phone.listTitles()).toHaveLength(1);
  expect(await phone.readRecords('stroke')).toHaveLength(1);
});

test('a restored notebook is no conflict when an earlier purge arrives', async () => {
  const { phone, newDevice } = await restoreAndSync((device, notebook) => device.purgeNotebook(notebook));

  expect([phone.listTitles(), newDevice.listTitles()]).toEqual([['Notes'], ['Notes']]);
  expect([await phone.readConflicts(), await newDevice.readConflicts()]).toEqual([[], []]);
});

test('ink that was erased after the backup returns labelled', async () => {
  const { phone } = await restoreAndSync(async ({ store, readRecords }) =>
    store.loadAndApplyChange({ deletions: await readRecords('stroke') }),
  );

  expect(await readColors(phone)).toEqual(['black (conflict)']);
});

test('a restored notebook can be moved to the Trash once the restore has synced', async () => {
  const { phone, newDevice, notebook } = await restoreAndSync(trashNotebook);

  trashNotebook(phone, notebook);
  await syncDevices(phone, newDevice);

  expect(newDevice.listTitles()).toEqual([]);
});
