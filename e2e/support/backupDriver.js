import { readFile } from 'node:fs/promises';

export async function openBackupSheet(app) {
  await app.tapButton('Settings', 'tab');
  await app.page.getByRole('button', { name: 'Back up now' }).tap();
}

/** Chooses the share sheet in the open backup sheet, and resolves to the bytes of the zip. */
export async function shareBackup({ page }) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as a file' }).tap();
  return readFile(await (await downloading).path());
}

/** Chooses the drive in the open backup sheet, and waits until the backup is there. */
export async function saveBackupToDrive({ page }) {
  await page.getByRole('button', { name: 'Save to your drive' }).tap();
  await page.getByText('Backed up to').waitFor();
}

export async function pickBackupFile({ page, chooseFiles }, name, buffer) {
  await chooseFiles(page.getByRole('button', { name: 'Restore from file' }), {
    name,
    mimeType: 'application/octet-stream',
    buffer,
  });
}
