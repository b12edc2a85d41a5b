import { openBackupSheet, pickBackupFile, saveBackupToDrive } from '../support/backupDriver';
import { test } from '../support/fixtures';
import { selectDrive } from '../support/selectDrive';

const OLDER_VOLUME_NAMES = [
  'Nibfolio backup 2026-12-20T18.05.00Z 0000000a part 1 of 2, 63999000 bytes.zip',
  'Nibfolio backup 2026-12-20T18.05.00Z 0000000a part 2 of 2, 41200000 bytes.zip',
  'Nibfolio backup 2026-11-02T09.30.00Z 0000000b part 1 of 2, 63999000 bytes.zip',
];

async function changeLibrary(app) {
  const [frame] = await app.readRecords('frame');
  await app.page.evaluate(async (editedFrame) => {
    const { store, library, trash } = window.nibfolioDev.services;
    await store.loadAndApplyChange({ upserts: [{ ...editedFrame, name: 'Renamed' }] });
    const [trashed, purged] = library
      .getRecords('notebook')
      .filter(({ id }) => id !== editedFrame.notebookId);
    library.moveToTrash(trashed.id, purged.id);
    await trash.purgeNotebooks([library.getRecord(purged.id)]);
  }, frame);
}

test('backing up and restoring', async ({ app, page, saveScreenshot }) => {
  test.slow();
  const driveId = await selectDrive(app);
  await app.tapButton('Restore from a backup');
  await saveScreenshot('backup-no-folder');
  await pickBackupFile(app, 'Nibfolio backup 2026-12-20 18.05.zip', Buffer.from('PK'));
  await saveScreenshot('backup-truncated');
  await app.tapButton('OK');
  await app.tapButton('Back');

  await app.runDevCommand('Add all samples');
  await openBackupSheet(app);
  await page.getByText('Back up your library').waitFor();
  await saveScreenshot('backup-destination');
  await saveBackupToDrive(app);
  await saveScreenshot('backup-settings');

  await changeLibrary(app);
  await page.evaluate(
    async ({ id, names }) => {
      const mediaStore = window.nibfolioDev.adapters.drive.openMediaStore({ id });
      for (const name of names) await mediaStore.put(name, new Uint8Array(1));
    },
    { id: driveId, names: OLDER_VOLUME_NAMES },
  );
  await app.tapButton('Backups on your drive');
  await saveScreenshot('backup-list');
  await page.getByRole('button', { name: 'Restore the backup of' }).first().tap();
  await page.getByText('Comes back').waitFor();
  await saveScreenshot('backup-review');
  await app.tapButton('Close');
  await app.runDevCommand('Make the drive unreachable');
  await app.tapButton('Refresh');
  await saveScreenshot('backup-unreachable');
});
