import { millisecondsInDay } from 'date-fns/constants';

import { buildStroke } from '../../../test/builders/recordBuilders';
import {
  openNewDevice,
  openSyncedDevices,
  readColors,
  syncDevices,
} from '../../../test/sync/openSyncedDevices';
import { computeChecksum } from '../../../utils/checksum';
import { getPartitionKey } from '../../storage/partitionKeys';
import { encodeBatch } from '../batchCodec';
import { formatBatchName } from '../driveNames';

async function readColorsOnNewDevice(files) {
  const device = await openNewDevice('new', files);
  await device.runSync();
  return readColors(device);
}

/** Uploads a recolored stroke from the phone. Adds the `name` and `bytes` of that batch to the devices. */
async function uploadRedStroke() {
  const devices = await openSyncedDevices();
  await devices.phone.saveRecords({ ...devices.stroke, color: 'red' });
  await devices.phone.runSync();
  const [name, bytes] = [...devices.files].at(-1);
  return { ...devices, name, bytes };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['an emptied drive', ({ files }) => files.clear()],
  [
    'a partly listed drive',
    ({ files, notebook }) => files.delete([...files.keys()].find((name) => name.includes(notebook.id))),
  ],
])('%s', (_, loseFiles) => {
  test('deletes nothing', async () => {
    const devices = await openSyncedDevices();
    loseFiles(devices);

    await devices.tablet.runSync();

    expect(await readColors(devices.tablet)).toEqual(['black']);
  });

  test('is refilled, even by a device that did not write it', async () => {
    const devices = await openSyncedDevices();
    loseFiles(devices);

    await devices.tablet.runSync();

    expect(await readColorsOnNewDevice(devices.files)).toEqual(['black']);
  });
});

describe.each([
  ['a zero-byte file', 0],
  ['a truncated file', -1],
])('%s', (_, endIndex) => {
  test('replaces nothing', async () => {
    const { files, tablet, name, bytes } = await uploadRedStroke();
    files.set(name, bytes.slice(0, endIndex));

    expect(await tablet.runSync()).toMatchObject({ incompleteBatchCount: 1 });
    expect(await readColors(tablet)).toEqual(['black']);
  });

  test('is retried', async () => {
    const { files, tablet, name, bytes } = await uploadRedStroke();
    files.set(name, bytes.slice(0, endIndex));
    await tablet.runSync();
    files.set(name, bytes);

    await tablet.runSync();

    expect(await readColors(tablet)).toEqual(['red']);
  });
});

test('a file that stays truncated for a week is uploaded again by its author', async () => {
  const { files, phone, tablet, name, bytes } = await uploadRedStroke();
  files.set(name, bytes.slice(0, 10));
  await tablet.runSync();
  tablet.clock.advanceBy(8 * millisecondsInDay);

  await syncDevices(tablet, phone);

  expect(await readColors(tablet)).toEqual(['red']);
});

test('foreign files are neither read nor removed', async () => {
  const { files, tablet, name, bytes } = await uploadRedStroke();
  ['.DS_Store', name.replace('.batch', ' (1).batch'), `${name} (1)`].forEach((foreignName) =>
    files.set(foreignName, bytes),
  );
  const filesBefore = new Map(files);
  jest.spyOn(tablet.mediaStore, 'get');

  await tablet.runSync();

  expect(tablet.mediaStore.get.mock.calls).toEqual([[name]]);
  expect(files).toEqual(filesBefore);
});

test('a newer format version is reported and left untouched', async () => {
  const { files, tablet } = await openSyncedDevices();
  files.set('nibfolio-v2_library.batch', Uint8Array.of(1));
  const filesBefore = new Map(files);

  expect(await tablet.runSync()).toMatchObject({ hasNewerFormat: true });
  expect(files).toEqual(filesBefore);
});

test('a batch with an unknown record type does not hold up the others', async () => {
  const { files, tablet, notebook } = await uploadRedStroke();
  const bytes = await encodeBatch([{ type: 'hologram' }]);
  const checksum = await computeChecksum(bytes);
  files.set(formatBatchName({ scope: notebook.id, deviceId: 'newer', sequence: 1, checksum }), bytes);
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await tablet.runSync()).toMatchObject({ hasNewerFormat: true });
  expect(await readColors(tablet)).toEqual(['red']);
});

test.each(['unreachable', 'denied', 'full'])(
  'an edit made while the drive is %s is sent after a restart',
  async (fault) => {
    const { phone, tablet, stroke } = await openSyncedDevices();
    phone.drive.fault = fault;
    await phone.saveRecords({ ...stroke, color: 'red' });
    await expect(phone.runSync()).rejects.toMatchObject({ code: `drive-${fault}` });
    phone.drive.fault = null;

    await syncDevices(await phone.restartDevice(), tablet);

    expect(await readColors(tablet)).toEqual(['red']);
  },
);

test('a half-written upload is removed after a restart', async () => {
  const { files, phone, tablet, stroke } = await openSyncedDevices();
  jest
    .spyOn(phone.mediaStore, 'put')
    .mockImplementationOnce(async (name, bytes) => files.set(name, bytes.slice(0, 9)));
  await phone.saveRecords({ ...stroke, color: 'red' });
  await expect(phone.runSync()).rejects.toMatchObject({ code: 'drive-unreachable' });

  await (await phone.restartDevice()).runSync();

  expect(await tablet.runSync()).toMatchObject({ incompleteBatchCount: 0 });
});

test('a damaged local file is refilled from the drive', async () => {
  const { tablet, stroke } = await openSyncedDevices();
  await tablet.fileStore.write(`${getPartitionKey(stroke)}/1.journal`, 'garbage\n');
  const restartedTablet = await tablet.restartDevice();
  expect(await readColors(restartedTablet)).toEqual([]);

  await restartedTablet.runSync();

  expect(await readColors(restartedTablet)).toEqual(['black']);
});

test('a run without changes costs one list', async () => {
  const { phone } = await openSyncedDevices();
  const spies = ['list', 'get', 'put', 'remove'].map((methodName) =>
    jest.spyOn(phone.mediaStore, methodName),
  );

  await (await phone.restartDevice()).runSync();

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 0, 0, 0]);
});

test('compaction bounds the number of batches and keeps every stroke', async () => {
  const { files, phone, surface } = await openSyncedDevices();

  for (let index = 0; index < 40; index += 1) {
    await phone.saveRecords(buildStroke(surface));
    await phone.runSync();
  }

  expect(files.size).toBeLessThanOrEqual(17);
  expect(await readColorsOnNewDevice(files)).toHaveLength(41);
});

test('turning sync on against a drive that has notebooks keeps both sets', async () => {
  const { files, phone } = await openSyncedDevices();
  const device = await openNewDevice('new', files);
  await device.library.createNotebook({ kind: 'canvas' });

  await syncDevices(device, phone);

  expect([device, phone].map(({ library }) => library.getRecords('notebook').length)).toEqual([2, 2]);
});
