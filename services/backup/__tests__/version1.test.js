// The fixtures are what version 1 wrote. Never regenerate them: a new format gets a directory of its own.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { addBackups, openBackupDevice } from '../../../test/backup/openBackupDevice';
import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { readColors } from '../../../test/sync/openSyncedDevices';

const BACKUP_PATH = require.resolve('../../../test/fixtures/version1/backup.zip');
const DOCUMENT_DIRECTORY = path.join(path.dirname(BACKUP_PATH), 'documents');

async function openFrozenLibrary() {
  const fileStore = createMemoryFileStore();
  for (const relativePath of readdirSync(DOCUMENT_DIRECTORY, { recursive: true })) {
    const filePath = path.join(DOCUMENT_DIRECTORY, relativePath);
    if (statSync(filePath).isFile()) await fileStore.write(relativePath, readFileSync(filePath));
  }
  const device = await openBackupDevice();
  return addBackups(await device.restartDevice({ fileStore }));
}

async function restoreFrozenBackup() {
  const device = await openBackupDevice();
  await device.restoreArchives([readFileSync(BACKUP_PATH)]);
  return device;
}

test('opens a version 1 library', async () => {
  const device = await openFrozenLibrary();

  expect(device.listTitles()).toEqual(['Análisis 微積分', 'Plant app']);
  expect(device.library.getView().trashedNotebooks).toMatchObject([{ title: 'Old ideas' }]);
  expect(await device.readRecords('sticky')).toMatchObject([{ text: 'Revise limits' }]);
  expect(await readColors(device)).toEqual(['black', 'black (conflict)', 'red']);
  expect((await device.readSnapshot()).records).toHaveLength(23);
});

test('restores a version 1 backup to the library that it was made from', async () => {
  const [restoredDevice, originalDevice] = [await restoreFrozenBackup(), await openFrozenLibrary()];

  expect(await restoredDevice.readSnapshot()).toMatchObject(await originalDevice.readSnapshot());
});
