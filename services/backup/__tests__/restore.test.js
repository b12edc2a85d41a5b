import { millisecondsInDay } from 'date-fns/constants';

import { MAX_TITLE_LENGTH } from '../../../model/records/libraryTypes';
import { addBackups, addNotebook, openBackupDevice } from '../../../test/backup/openBackupDevice';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { createConditionalSignal } from '../../../test/fakes/createConditionalSignal';
import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { withInterruption } from '../../../test/fakes/withInterruption';
import { openSyncDevice } from '../../../test/sync/openSyncDevice';
import {
  openNewDevice,
  openSyncedDevices,
  readColors,
  syncDevices,
} from '../../../test/sync/openSyncedDevices';
import { createId } from '../../../utils/createId';

const COPY_TITLE = 'Notes (backup 15 Jan 2027)';

async function openBackedUpDevice(notebookFields) {
  const device = await openBackupDevice();
  const records = await addNotebook(device, notebookFields);
  const archives = await device.backUpLibrary();
  device.clock.advanceBy(millisecondsInDay);
  return { device, archives, snapshot: await device.readSnapshot(), ...records };
}

/** Like `openBackedUpDevice`, after the stroke was made red. */
async function openEditedDevice(notebookFields) {
  const opened = await openBackedUpDevice(notebookFields);
  await opened.device.saveRecords({ ...opened.stroke, color: 'red' });
  const restoreCopy = () => opened.device.restoreArchives(opened.archives, { copyIds: [opened.notebook.id] });
  return { ...opened, restoreCopy };
}

test('changes nothing while it plans', async () => {
  const { archives } = await openBackedUpDevice();
  const freshDevice = await openBackupDevice();

  const plan = await freshDevice.planRestore(archives);

  expect(plan).toMatchObject({ mediaCount: 1, notebooks: [{ title: 'Notes', action: 'restore' }] });
  expect(await freshDevice.readSnapshot()).toEqual({ records: [], media: {} });
});

test('brings back a purged notebook with its media', async () => {
  const { device, archives, notebook, snapshot } = await openBackedUpDevice();
  await device.purgeNotebook(notebook);
  expect(await device.readSnapshot()).toEqual({ records: [], media: {} });

  await device.restoreArchives(archives);

  expect(await device.readSnapshot()).toEqual(snapshot);
});

test('takes a notebook out of the trash with its newer work', async () => {
  const { device, archives, notebook } = await openEditedDevice();
  device.library.moveToTrash(notebook.id);

  await device.restoreArchives(archives);

  expect(device.listTitles()).toEqual(['Notes']);
  expect(await readColors(device)).toEqual(['red']);
});

test('returns a trashed notebook to its deleted folder', async () => {
  const device = await openBackupDevice();
  const folder = { id: createId(), type: 'folder', name: 'Term 1', parentId: null };
  await device.saveRecords(folder);
  const { notebook } = await addNotebook(device, { folderId: folder.id });
  const archives = await device.backUpLibrary();
  device.library.moveToTrash(notebook.id);
  device.store.applyChange({ deletions: [folder] });

  await device.restoreArchives(archives);

  expect(device.library.getView().notebooks).toMatchObject([{ folderId: folder.id }]);
});

test('restarts the retention of a notebook that has expired in the trash of an old backup', async () => {
  const { device, notebook } = await openBackedUpDevice();
  device.library.moveToTrash(notebook.id);
  const freshDevice = await openBackupDevice();
  freshDevice.clock.advanceBy(90 * millisecondsInDay);

  await freshDevice.restoreArchives(await device.backUpLibrary());

  expect(freshDevice.library.getView().trashedNotebooks).toMatchObject([
    { deletedAt: freshDevice.clock.now() },
  ]);
});

test('keeps a later rename, erasure and stroke', async () => {
  const { device, archives, notebook, page, stroke } = await openBackedUpDevice();
  device.library.updateRecord(notebook.id, { title: 'Renamed' });
  await device.store.loadAndApplyChange({
    upserts: [buildStroke(page, { color: 'blue' })],
    deletions: [stroke],
  });
  const snapshot = await device.readSnapshot();

  await device.restoreArchives(archives);

  expect(await device.readSnapshot()).toEqual(snapshot);
});

test('brings back a media file that a notebook on this device has lost', async () => {
  const { device, archives, pdfDoc, snapshot } = await openBackedUpDevice();
  await device.fileStore.remove(pdfDoc.fileUri);

  await device.restoreArchives(archives);

  expect(await device.readSnapshot()).toEqual(snapshot);
});

test('writes nothing when the same backup is restored again', async () => {
  const { archives, notebook } = await openBackedUpDevice();
  const freshDevice = await openBackupDevice();
  await freshDevice.restoreArchives(archives);
  const files = new Map(freshDevice.fileStore.files);

  await freshDevice.restoreArchives(archives, { copyIds: [notebook.id] });

  expect(freshDevice.fileStore.files).toEqual(files);
});

test('leaves out a notebook whose media was removed after verification', async () => {
  const { device, archives, notebook, pdfDoc } = await openEditedDevice();
  const plan = await device.planRestore(archives);
  await device.fileStore.remove(pdfDoc.fileUri);

  const { failures } = await device.backups.applyPlan(plan, { copyIds: [notebook.id] });

  expect(failures).toMatchObject([{ error: { code: 'restore-stale' } }]);
  expect(device.listTitles()).toEqual(['Notes']);
});

describe('a dated copy', () => {
  test('holds the contents of the backup beside the changed notebook', async () => {
    const { device, restoreCopy } = await openEditedDevice();

    await restoreCopy();

    const copy = device.library.getView().notebooks.find(({ title }) => title === COPY_TITLE);
    const page = (await device.readRecords('page')).find(({ notebookId }) => notebookId === copy.id);
    expect(await readColors(device)).toEqual(['black', 'red']);
    expect(await device.readRecords('stroke')).toContainEqual(
      expect.objectContaining({ color: 'black', notebookId: copy.id, parentId: page.id }),
    );
  });

  test('is added only once', async () => {
    const { device, restoreCopy } = await openEditedDevice();

    await restoreCopy();
    await restoreCopy();

    expect(device.listTitles()).toEqual(['Notes', COPY_TITLE]);
  });

  test('can be added again once the first is in the trash', async () => {
    const { device, restoreCopy } = await openEditedDevice();
    await restoreCopy();
    device.library.moveToTrash(
      device.library.getView().notebooks.find(({ title }) => title === COPY_TITLE).id,
    );

    await restoreCopy();

    expect(device.listTitles()).toEqual(['Notes', COPY_TITLE]);
  });

  test('shortens the longest title to fit the date', async () => {
    const { device, restoreCopy } = await openEditedDevice({ title: 'x'.repeat(MAX_TITLE_LENGTH) });

    await restoreCopy();

    expect(device.listTitles()[0]).toBe(' (backup 15 Jan 2027)'.padStart(MAX_TITLE_LENGTH, 'x'));
  });
});

describe('with sync on', () => {
  async function openSyncedBackup() {
    const { phone, tablet } = await openSyncedDevices();
    const device = await addBackups(phone);
    const { notebook } = await addNotebook(device, { title: 'Physics' });
    const archives = await device.backUpLibrary();
    await syncDevices(device, tablet);
    device.clock.advanceBy(1000);
    return { device, tablet, notebook, archives, snapshot: await device.readSnapshot() };
  }

  test('a purged notebook returns on every device, without a conflict', async () => {
    const { device, tablet, notebook, archives, snapshot } = await openSyncedBackup();
    await device.purgeNotebook(notebook);
    await syncDevices(device, tablet);

    await device.restoreArchives(archives);
    await syncDevices(device, tablet);

    expect(await device.readSnapshot()).toEqual(snapshot);
    expect(await (await addBackups(tablet)).readSnapshot()).toEqual(snapshot);
  });

  test('a notebook that another device trashed leaves the trash on every device', async () => {
    const { device, tablet, notebook, archives } = await openSyncedBackup();
    tablet.library.moveToTrash(notebook.id);
    await syncDevices(tablet, device);

    await device.restoreArchives(archives);
    await syncDevices(device, tablet);

    expect(tablet.library.getRecord(notebook.id)).toMatchObject({ title: 'Physics', deletedAt: null });
  });

  test('a notebook stays if it is restored before its deletion has synced', async () => {
    const { device, notebook, archives } = await openSyncedBackup();
    await device.purgeNotebook(notebook);
    await device.runSync();
    const newDevice = await addBackups(await openNewDevice('new', device.drive.files));

    await newDevice.restoreArchives(archives);
    await syncDevices(newDevice, device);

    expect(device.listTitles()).toEqual(['Notes', 'Physics']);
    expect(await device.media.listFileNames()).toHaveLength(1);
  });

  test('a new device that restores an old backup does not undo later edits', async () => {
    const { phone, files, stroke } = await openSyncedDevices();
    const archives = await (await addBackups(phone)).backUpLibrary();
    await phone.saveRecords({ ...stroke, color: 'red' });
    const newDevice = await addBackups(await openNewDevice('new', files));

    await newDevice.restoreArchives(archives);
    await syncDevices(newDevice, phone);

    expect([await readColors(phone), await readColors(newDevice)]).toEqual([['red'], ['red']]);
  });

  test('a kill at any write leaves the whole notebook or none of it', async () => {
    const { device, notebook, archives, snapshot } = await openSyncedBackup();
    await device.purgeNotebook(notebook);
    await device.runSync();
    // As in an import, media is stored before its records, and the next purge removes a file that got none.
    const purgedSnapshot = { ...(await device.readSnapshot()), media: expect.anything() };
    await device.store.flush();
    const { deviceId, clock, drive } = device;
    const launchDevice = async (fileStore) =>
      addBackups(await openSyncDevice({ deviceId, clock, drive, fileStore }));

    let isFinished = false;
    for (let stepIndex = 0; !isFinished; stepIndex += 1) {
      const disk = createMemoryFileStore(new Map(device.fileStore.files));
      const { fileStore, interruption } = withInterruption(disk, stepIndex);
      const restoring = launchDevice(fileStore).then((launched) => launched.restoreArchives(archives));
      isFinished = await Promise.race([restoring.then(() => true), interruption]);

      const relaunched = await launchDevice(disk);
      const actualSnapshot = await relaunched.readSnapshot();
      expect(actualSnapshot).toEqual(relaunched.library.getRecord(notebook.id) ? snapshot : purgedSnapshot);
    }
  });
});

test('stops between notebooks when canceled', async () => {
  const { device } = await openBackedUpDevice();
  const snapshot = await device.readSnapshot();
  await addNotebook(device, { title: 'Second' });
  const freshDevice = await openBackupDevice();

  await freshDevice.restoreArchives(await device.backUpLibrary(), {
    signal: createConditionalSignal(() => freshDevice.listTitles().length > 0),
  });

  expect(await freshDevice.readSnapshot()).toEqual(snapshot);
});

test('a purge during a restore leaves the media of the notebook that is being restored', async () => {
  const { device, archives, notebook, pdfDoc } = await openBackedUpDevice();
  const otherNotebook = await device.library.createNotebook({ kind: 'canvas' });
  await device.purgeNotebook(notebook);
  const { commitFile } = device.media;
  jest.spyOn(device.media, 'commitFile').mockImplementationOnce(async (...paths) => {
    await commitFile(...paths);
    await device.purgeNotebook(otherNotebook);
  });

  await device.restoreArchives(archives);

  expect(await device.media.listFileNames()).toEqual([pdfDoc.fileUri]);
});
