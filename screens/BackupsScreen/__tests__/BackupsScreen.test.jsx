import { act, screen } from '@testing-library/react-native';

import { VOLUME_BYTE_COUNT } from '../../../services/backup/archiveLayout';
import { addNotebook, openBackupDevice } from '../../../test/backup/openBackupDevice';
import { runImmediatesAsOnPhone } from '../../../test/backup/runImmediatesAsOnPhone';
import { createPickedFile } from '../../../test/builders/createPickedFile';
import { pressButton, renderApp } from '../../../test/drivers/renderApp';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';

beforeEach(runImmediatesAsOnPhone);

async function renderSettings() {
  const app = await renderApp();
  const records = await act(() => addNotebook(app.services));
  await pressButton('Settings', 'tab');
  return { ...app, ...records };
}

async function backUpToDrive() {
  await pressButton(/Back up now/);
  await pressButton(/Save to your drive/);
}

/** Renders the Backups screen of a fresh install, whose drive holds another device's backup. */
async function renderFreshInstall({ volumeByteCount, pdfByteCount } = {}) {
  const device = await openBackupDevice({ volumeByteCount });
  await addNotebook(device, { pdfByteCount });
  const archives = await device.backUpLibrary();
  const app = await renderApp({ adapters: createTestAdapters({ drive: device.drive }) });
  await pressButton('Restore from a backup');
  return { ...app, archives };
}

async function pickArchives({ documentPicker, fileStore }, archives) {
  const files = archives.map((bytes) => createPickedFile(fileStore, bytes));
  documentPicker.pickFiles.mockResolvedValueOnce(files);
  await pressButton(/Restore from file/);
  return files;
}

describe('backing up', () => {
  test('shares a dated zip', async () => {
    const { adapters } = await renderSettings();

    await pressButton(/Back up now/);
    await pressButton(/Share as a file/);

    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: expect.stringMatching(/^Nibfolio backup 2027-01-1\d \d\d\.\d\d\.zip$/),
      }),
    );
  });

  test('a shared zip does not count as the last backup, since the sheet may have been dismissed', async () => {
    await renderSettings();

    await pressButton(/Back up now/);
    await pressButton(/Share as a file/);

    expect(screen.getByText(/^Zip made just now · [\d.]+ kB\. Check that you saved it\.$/)).toBeOnTheScreen();
  });

  test('a backup on the drive shows its date and size in Settings', async () => {
    await renderSettings();

    await backUpToDrive();

    expect(screen.getByText(/^Last backup just now · [\d.]+ kB$/)).toBeOnTheScreen();
  });

  test('Settings says so once the last backup is deleted', async () => {
    const { backups } = (await renderSettings()).services;
    await backUpToDrive();

    await act(async () => backups.deleteDriveBackup((await backups.listDriveBackups())[0]));

    expect(screen.getByText('The last backup was deleted')).toBeOnTheScreen();
  });

  test('does not offer one file for a library that needs volumes', async () => {
    const { adapters, pdfDoc } = await renderSettings();
    adapters.fileStore.files.set(pdfDoc.fileUri, new Uint8Array(VOLUME_BYTE_COUNT));

    await pressButton(/Back up now/);

    expect(screen.getByText(/64 MB in 5 parts/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Share as a file/ })).toBeNull();
  });

  test('warns about media that is not on this device', async () => {
    const { adapters, pdfDoc } = await renderSettings();
    await adapters.fileStore.remove(pdfDoc.fileUri);

    await pressButton(/Back up now/);

    expect(screen.getByText('1 attachment will be left out')).toBeOnTheScreen();
  });

  test('warns about a recording in progress', async () => {
    const { services, notebook, page } = await renderSettings();
    const bounds = { x: 0, y: 0, w: 300, h: 120 };
    await act(() => services.recorder.startRecording({ notebookId: notebook.id, pageId: page.id, bounds }));

    await pressButton(/Back up now/);

    expect(screen.getByText('Your unfinished recording will be left out')).toBeOnTheScreen();
  });

  test('saves to the drive without turning sync on', async () => {
    const { adapters, services } = await renderSettings();

    await backUpToDrive();

    expect([...adapters.drive.files.keys()]).toEqual([expect.stringMatching(/^Nibfolio backup /)]);
    expect(services.settings.getState()).toMatchObject({ syncEnabled: false, syncLocation: null });
  });

  test('says that the drive is full', async () => {
    const { adapters } = await renderSettings();
    adapters.drive.fault = 'full';

    await backUpToDrive();

    expect(screen.getByText('Your drive is full')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('changes nothing and keeps no files if the review is closed', async () => {
    const { adapters, archives } = await renderFreshInstall();
    const expectedPaths = [...adapters.fileStore.files.keys()];

    const [file] = await pickArchives(adapters, archives);
    expect(screen.getByText('Verified · 1 notebook and 1 attachment')).toBeOnTheScreen();
    await pressButton('Close');

    expect([...adapters.fileStore.files.keys()]).toEqual(expectedPaths);
    expect(file.release).toHaveBeenCalled();
  });

  test('names the parts that were not selected', async () => {
    const { adapters, archives } = await renderFreshInstall({
      volumeByteCount: 10_000,
      pdfByteCount: 25_000,
    });

    await pickArchives(adapters, [archives[1]]);

    expect(screen.getByText('Parts 1, 3 and 4 are missing')).toBeOnTheScreen();
  });

  test('adds a dated copy of a changed notebook on request', async () => {
    const { adapters, services, stroke } = await renderSettings();
    await backUpToDrive();
    await act(() => services.store.loadAndApplyChange({ deletions: [stroke] }));

    await pickArchives(adapters, [...adapters.drive.files.values()]);
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    await pressButton(/Notes/, 'switch');
    await pressButton('Restore 1 notebook');

    expect(await screen.findByText(/^Notes \(backup 1\d Jan 2027\)$/)).toBeOnTheScreen();
  });
});

describe('the list of backups', () => {
  test('can be loaded again after the drive was unreachable', async () => {
    const { adapters } = await renderFreshInstall();
    adapters.drive.fault = 'unreachable';
    await pressButton('Choose folder');
    expect(screen.getByText('Can’t reach your drive')).toBeOnTheScreen();

    adapters.drive.fault = null;
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: /^Restore the backup of/ })).toBeOnTheScreen();
  });

  test('deletes a backup after confirmation', async () => {
    await renderFreshInstall();
    await pressButton('Choose folder');

    await pressButton(/^Delete the backup of/);
    await pressButton('Delete');

    expect(await screen.findByText('No backups in this folder')).toBeOnTheScreen();
  });
});
