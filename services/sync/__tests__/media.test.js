import { millisecondsInDay } from 'date-fns/constants';
import { randomBytes } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

import { createItem } from '../../../model/items/items';
import { openSyncedDevices, syncDevices } from '../../../test/sync/openSyncedDevices';
import { createSessionPool } from '../../notebook/createSessionPool';
import { removeUnreferencedMedia } from '../../storage/removeUnreferencedMedia';
import { CHUNK_BYTE_COUNT } from '../transferMedia';

/** Adds an image on the phone, without syncing it. */
async function addImage(byteCount = 100) {
  const devices = await openSyncedDevices();
  const bytes = randomBytes(byteCount);
  const fileName = await devices.phone.media.saveBytes(bytes, 'png');
  const bounds = { x: 0, y: 0, w: 50, h: 50 };
  const image = createItem({ type: 'imageItem', bounds, imageUri: fileName }, devices.surface, 1);
  await devices.phone.saveRecords(image);
  return { ...devices, bytes, fileName, image };
}

async function addAndDeleteImage() {
  const devices = await addImage();
  await syncDevices(devices.phone, devices.tablet);
  await devices.phone.store.loadAndApplyChange({ deletions: [devices.image] });
  return devices;
}

function listChunkNames(files) {
  return [...files.keys()].filter((name) => name.endsWith('.chunk'));
}

test('a file travels in chunks and arrives identical', async () => {
  const { files, phone, tablet, bytes, fileName } = await addImage(CHUNK_BYTE_COUNT + 5);

  await syncDevices(phone, tablet);

  expect(listChunkNames(files)).toHaveLength(2);
  expect(bytes.equals(await tablet.fileStore.readBytes(fileName))).toBe(true);
});

describe('with a truncated second chunk', () => {
  async function downloadFirstChunk() {
    const devices = await addImage(CHUNK_BYTE_COUNT + 5);
    const { files, phone, tablet } = devices;
    await phone.runSync();
    const [, chunkName] = listChunkNames(files);
    const chunkBytes = files.get(chunkName);
    files.set(chunkName, chunkBytes.slice(1));
    await tablet.runSync();
    files.set(chunkName, chunkBytes);
    return { ...devices, chunkName };
  }

  test('the file stays missing', async () => {
    const { tablet } = await downloadFirstChunk();

    expect(await tablet.media.listFileNames()).toEqual([]);
    expect(tablet.engine.getBacklog().missingFileCount).toBe(1);
  });

  test('the download resumes there after a restart', async () => {
    const { tablet, chunkName, bytes, fileName } = await downloadFirstChunk();
    jest.spyOn(tablet.mediaStore, 'get');

    await (await tablet.restartDevice()).runSync();

    expect(tablet.mediaStore.get.mock.calls).toEqual([[chunkName]]);
    expect(bytes.equals(await tablet.fileStore.readBytes(fileName))).toBe(true);
  });
});

test('a full drive still delivers files', async () => {
  const { phone, tablet, stroke, fileName } = await addImage();
  await phone.runSync();
  await tablet.saveRecords({ ...stroke, color: 'red' });
  tablet.drive.fault = 'full';

  await expect(tablet.runSync()).rejects.toMatchObject({ code: 'drive-full' });

  expect(await tablet.media.listFileNames()).toEqual([fileName]);
});

test('a file leaves the drive with its last record', async () => {
  const { files, phone } = await addAndDeleteImage();

  await phone.runSync();

  expect(listChunkNames(files)).toEqual([]);
});

test('a removed file is uploaded again when a reference returns', async () => {
  const { files, phone, tablet, image } = await addAndDeleteImage();
  await phone.runSync();
  await tablet.saveRecords({ ...image, order: 7 });

  await tablet.runSync();

  expect(listChunkNames(files)).toHaveLength(1);
});

describe('removeUnreferencedMedia', () => {
  function removeMedia(
    device,
    { syncEnabled = false, items = [], sessions = createSessionPool(device.store) } = {},
  ) {
    const settings = createStore(() => ({ syncEnabled }));
    return removeUnreferencedMedia({
      ...device,
      sessions,
      settings,
      itemClipboard: createStore(() => ({ items })),
    });
  }

  test('removes the file of a deleted record', async () => {
    const { phone } = await addAndDeleteImage();

    await removeMedia(phone);

    expect(await phone.media.listFileNames()).toEqual([]);
  });

  test.each([
    [89, 0],
    [90, 1],
  ])('while sync is on, removes after %i days %i files', async (dayCount, expectedCount) => {
    const { phone } = await addAndDeleteImage();
    phone.clock.advanceBy(dayCount * millisecondsInDay + 1000);

    expect(await removeMedia(phone, { syncEnabled: true })).toHaveLength(expectedCount);
  });

  test('spares the file of a trashed notebook', async () => {
    const { phone, notebook } = await addImage();
    phone.library.moveToTrash(notebook.id);

    expect(await removeMedia(await phone.restartDevice())).toEqual([]);
  });

  test('spares a file that only a conflict copy refers to', async () => {
    const { phone, tablet, image } = await addImage();
    await syncDevices(phone, tablet);
    await phone.saveRecords({ ...image, bounds: { ...image.bounds, x: 70 } });
    tablet.clock.advanceBy(1000);
    await tablet.saveRecords({ ...image, imageUri: await tablet.media.saveBytes(randomBytes(9), 'png') });
    await syncDevices(phone, tablet);

    expect(await removeMedia(await tablet.restartDevice())).toEqual([]);
  });

  test('spares a file whose import has not saved its record yet', async () => {
    const { phone } = await openSyncedDevices();
    await phone.media.saveBytes(randomBytes(9), 'pdf');

    expect(await removeMedia(phone)).toEqual([]);
  });

  test('spares a file on the item clipboard', async () => {
    const { phone, image } = await addAndDeleteImage();

    expect(await removeMedia(phone, { items: [image] })).toEqual([]);
  });

  test('spares a file that an undo would bring back', async () => {
    const { phone, notebook, image } = await addImage();
    const sessions = createSessionPool(phone.store);
    (await sessions.acquireSession(notebook.id).opening).commitChange({ deletions: [image] });

    expect(await removeMedia(phone, { sessions })).toEqual([]);
  });

  test('does nothing if a partition is damaged', async () => {
    const { phone, notebook } = await addAndDeleteImage();
    await phone.fileStore.write(`notebooks/${notebook.id}/items/99.snapshot`, 'garbage');

    expect(await removeMedia(await phone.restartDevice())).toEqual([]);
  });
});
