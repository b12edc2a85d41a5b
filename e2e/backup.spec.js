import { openBackupSheet, pickBackupFile, saveBackupToDrive, shareBackup } from './support/backupDriver';
import { expect, test } from './support/fixtures';
import { openApp } from './support/openApp';
import { selectDrive } from './support/selectDrive';

test.slow();

/** Resolves to the main records of `app` without their version vectors, and a hash of each media file. */
async function readContents(app) {
  const records = (
    await Promise.all(['notebook', 'frame', 'hotspot', 'stroke', 'pdfDoc'].map(app.readRecords))
  ).flat();
  const mediaHashes = await app.page.evaluate(async () => {
    const { services, adapters } = window.nibfolioDev;
    const hashFile = async (name) =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', await adapters.fileStore.readBytes(name))).join();
    return Promise.all((await services.media.listFileNames()).map(hashFile));
  });
  return {
    recordsById: Object.fromEntries(
      records.map(({ versionVector, restoredFrom, isRestored, ...record }) => [record.id, record]),
    ),
    mediaHashes,
  };
}

test('a shared backup restores everything on a fresh install', async ({
  app,
  page,
  browser,
  safeAreaInsets,
}) => {
  await app.runDevCommand('Add Plant care app');
  await app.runDevCommand('Add Thermodynamics');
  await openBackupSheet(app);
  const archive = await shareBackup(app);
  await expect(page.getByText(/Zip made just now · [\d.]+ [kM]B/)).toBeVisible();

  const context = await browser.newContext();
  const freshPage = await context.newPage();
  const freshApp = await openApp(freshPage, safeAreaInsets);
  await freshApp.tapButton('Restore from a backup');

  await test.step('a truncated copy is rejected with its cause', async () => {
    await pickBackupFile(freshApp, 'backup.zip', archive.subarray(0, archive.length / 2));
    await expect(freshPage.getByText('This backup is cut short')).toBeVisible();
    await freshApp.tapButton('OK');
  });

  await test.step('a renamed copy restores the records and media', async () => {
    await pickBackupFile(freshApp, 'My notes (1).bak', archive);
    await freshApp.tapButton('Restore 2 notebooks');
    await expect(freshPage.getByText('2 notebooks restored')).toBeVisible();
    await expect(freshPage.getByTestId('notebook-card')).toHaveCount(2);
    await freshApp.restartApp();
    expect(await readContents(freshApp)).toEqual(await readContents(app));
  });

  await test.step('a second restore has nothing to add', async () => {
    await freshApp.tapButton('Settings', 'tab');
    await pickBackupFile(freshApp, 'backup.zip', archive);
    await expect(freshPage.getByText('Everything in this backup is already on this device.')).toBeVisible();
  });

  expect(await freshPage.pageErrors()).toEqual([]);
  await context.close();
});

test('a backup on the drive brings back a notebook that was deleted for good', async ({ app, page }) => {
  await selectDrive(app);
  await app.runDevCommand('Add Plant care app');
  const expectedContents = await readContents(app);
  await openBackupSheet(app);
  await saveBackupToDrive(app);

  await test.step('delete the notebook', async () => {
    await app.tapButton('Library', 'tab');
    await app.tapButton('Options for Plant care app');
    await app.tapButton('Delete');
    await app.tapButton('Trash', 'tab');
    await app.tapButton('Delete now: Plant care app');
    await app.tapButton('Delete for good');
    await expect.poll(() => app.readRecords('notebook')).toEqual([]);
  });

  await test.step('restore it from the list', async () => {
    await app.tapButton('Settings', 'tab');
    await app.tapButton('Backups on your drive');
    await page.getByRole('button', { name: /^Restore the backup of .*, [\d.]+ kB$/ }).tap();
    await app.tapButton('Restore 1 notebook');
    await expect(page.getByTestId('notebook-card')).toBeVisible();
    expect(await readContents(app)).toEqual(expectedContents);
  });
});
