import { millisecondsInDay } from 'date-fns/constants';

import { getRemainingDayCount, TRASH_RETENTION_DAYS } from '../../../model/library/trashRetention';
import { addBackups } from '../../../test/backup/openBackupDevice';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { openNewDevice, openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';
import { createConflictResolver } from '../conflicts/createConflictResolver';

/** Returns devices that drew and erased a stroke, and a `newPhone` that has restored their backup and never synced. */
async function restoreOnNewPhone() {
  const devices = await openSyncedDevices();
  await devices.phone.store.loadAndApplyChange({ deletions: [devices.stroke] });
  await syncDevices(devices.phone, devices.tablet);
  const archives = await (await addBackups(devices.phone)).backUpLibrary();
  const newPhone = await addBackups(await openNewDevice('fresh', devices.files));
  newPhone.clock.advanceBy(millisecondsInDay);
  await newPhone.restoreArchives(archives);
  return { ...devices, newPhone };
}

test('keeping the trashed version of an old conflict starts a whole retention period', async () => {
  const { phone, tablet, notebook } = await openSyncedDevices();
  tablet.library.updateRecord(notebook.id, { title: 'Physics' });
  tablet.library.moveToTrash(notebook.id);
  phone.clock.advanceBy(5000);
  phone.library.updateRecord(notebook.id, { title: 'Notes 2' });
  await syncDevices(phone, tablet);
  phone.clock.advanceBy(31 * millisecondsInDay);

  await createConflictResolver(phone).keepVersion((await phone.readConflicts())[0], 1);

  const [trashedNotebook] = phone.library.getView().trashedNotebooks;
  expect(getRemainingDayCount(trashedNotebook, phone.clock.now())).toBe(TRASH_RETENTION_DAYS);
});

test('a notebook trashed before the first sync leaves the Trash if the drive has newer work in it', async () => {
  const { newPhone, tablet, notebook, surface } = await restoreOnNewPhone();
  await tablet.saveRecords(buildStroke(surface));
  await tablet.runSync();
  newPhone.library.moveToTrash(notebook.id);

  await syncDevices(newPhone, tablet);

  expect(tablet.library.getRecord(notebook.id)).toMatchObject({ title: 'Notes (conflict)', deletedAt: null });
});

test('a notebook trashed before the first sync stays in the Trash if the drive has no newer work in it', async () => {
  const { newPhone, tablet, notebook } = await restoreOnNewPhone();
  newPhone.library.moveToTrash(notebook.id);

  await syncDevices(newPhone, tablet);

  expect(tablet.library.getView().trashedNotebooks).toHaveLength(1);
});
