import { addBackups, addNotebook, openBackupDevice } from '../../../test/backup/openBackupDevice';
import { createConditionalSignal } from '../../../test/fakes/createConditionalSignal';
import { openNewDevice, openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';

async function openSplitLibrary() {
  const device = await openBackupDevice({ volumeByteCount: 10_000 });
  await addNotebook(device, { pdfByteCount: 25_000 });
  return device;
}

test('lists each set of volumes as one backup, newest first', async () => {
  const device = await openSplitLibrary();
  await device.backUpLibrary();
  device.clock.advanceBy(60_000);
  const archives = await device.backUpLibrary();

  expect(await device.backups.listDriveBackups()).toMatchObject([
    { createdAt: device.clock.now(), size: Buffer.concat(archives).length, volumeCount: 4, isComplete: true },
    { createdAt: device.clock.now() - 60_000 },
  ]);
});

test('restores a listed backup on another device', async () => {
  const device = await openSplitLibrary();
  await device.backUpLibrary();
  const { backups, readSnapshot } = await addBackups(await openNewDevice('other', device.drive.files));

  const [backup] = await backups.listDriveBackups();
  await backups.applyPlan(await backups.planFromDrive(backup));

  expect(await readSnapshot()).toEqual(await device.readSnapshot());
});

test('deletes every volume of one backup and no other file', async () => {
  const device = await openSplitLibrary();
  await device.backUpLibrary();
  await device.runSync();
  const expectedNames = [...device.drive.files.keys()];
  device.clock.advanceBy(60_000);
  await device.backUpLibrary();

  await device.backups.deleteDriveBackup((await device.backups.listDriveBackups())[0]);

  expect([...device.drive.files.keys()]).toEqual(expectedNames);
});

test('lists a backup that lacks a volume as incomplete', async () => {
  const { backUpLibrary, backups, drive } = await openSplitLibrary();
  await backUpLibrary();

  drive.files.delete([...drive.files.keys()][1]);

  expect(await backups.listDriveBackups()).toMatchObject([{ isComplete: false }]);
});

test('rejects a backup that lacks a volume without downloading the others', async () => {
  const { backUpLibrary, backups, drive, mediaStore } = await openSplitLibrary();
  await backUpLibrary();
  drive.files.delete([...drive.files.keys()][1]);
  const [backup] = await backups.listDriveBackups();
  const getFile = jest.spyOn(mediaStore, 'get');

  await expect(backups.planFromDrive(backup)).rejects.toMatchObject({ code: 'backup-incomplete' });

  expect(getFile).not.toHaveBeenCalled();
});

test('lists a backup as incomplete after a kill during its last upload', async () => {
  const device = await openBackupDevice();
  await addNotebook(device);
  await new Promise((reportKill) => {
    jest.spyOn(device.mediaStore, 'put').mockImplementation((name, bytes) => {
      device.drive.files.set(name, bytes.slice(0, 100));
      reportKill();
      return new Promise(() => {});
    });
    // The timeout of the upload that never returns would keep the process alive.
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['setImmediate'] });
    device.backUpLibrary();
  });
  jest.useRealTimers();

  const { backups } = await addBackups(await device.restartDevice(), device);

  expect(await backups.listDriveBackups()).toMatchObject([{ isComplete: false }]);
});

test('leaves nothing on the drive when canceled', async () => {
  const { backUpLibrary, backups, drive } = await openSplitLibrary();

  await expect(
    backUpLibrary({ signal: createConditionalSignal(() => drive.files.size === 2) }),
  ).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(drive.files.size).toBe(0);
  expect(backups.state.getState().lastBackup).toBeNull();
});

test('leaves nothing on the drive when that fills up', async () => {
  const { backUpLibrary, drive } = await openSplitLibrary();
  function onProgress(fraction) {
    drive.fault = fraction > 0.5 ? 'full' : null;
  }

  await expect(backUpLibrary({ onProgress })).rejects.toMatchObject({ code: 'drive-full' });

  expect(drive.files.size).toBe(0);
});

test('causes no sync traffic in the sync directory', async () => {
  const { phone, tablet, files } = await openSyncedDevices();
  await (await addBackups(phone)).backUpLibrary();
  const expectedNames = [...files.keys()];
  const getFile = jest.spyOn(tablet.mediaStore, 'get');

  await syncDevices(phone, tablet);

  expect([...files.keys()]).toEqual(expectedNames);
  expect(getFile).not.toHaveBeenCalled();
});

test('a backup fails if the drive stores only part of a volume', async () => {
  const device = await openSplitLibrary();
  const { drive } = device;
  jest
    .spyOn(drive.openMediaStore(), 'put')
    .mockImplementationOnce(async (name, bytes) => drive.files.set(name, bytes.slice(0, 100)));

  await expect(device.backUpLibrary()).rejects.toMatchObject({ code: 'drive-unreachable' });
});
