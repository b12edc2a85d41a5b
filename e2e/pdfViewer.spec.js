// The viewer page alone, without the app's screens and limited to Safari 16.4's APIs.
import { expect, test } from '@playwright/test';

import { checkManifestEntry } from './support/pdf/checkManifestEntry';
import {
  generateJapanesePdf,
  generateRotatedPdf,
  generateScannedPdf,
  generateScriptedPdf,
} from './support/pdf/generatePdfs';
import { openViewer } from './support/pdf/openViewer';

test('a passage is highlighted over its words at every rotation and zoom, with an offset CropBox', async ({
  page,
}) => {
  const { bytes, entry } = await generateRotatedPdf();

  await checkManifestEntry(page, entry, bytes);
});

test('a PDF with scripts opens without running them or making a request', async ({ page }) => {
  const alerts = [];
  page.on('dialog', (dialog) => dialog.dismiss().then(() => alerts.push(dialog.message())));
  const { faults } = await openViewer(page, await generateScriptedPdf());
  await expect(page.getByText('A worksheet')).toBeVisible();

  await page.locator('.page').click();

  expect(alerts).toEqual([]);
  expect(faults).toEqual([]);
});

test('text in a predefined CJK encoding is read with the inlined CMaps', async ({ page }) => {
  await openViewer(page, await generateJapanesePdf());

  await expect(page.getByText('日本語')).toBeVisible();
});

test('find recognizes the scanned pages that were never in view', async ({ page }) => {
  const pages = ['Cover', 'Preface', 'Contents', 'The well-known gas law', 'A well-known proof'];
  const bytes = await generateScannedPdf(page, ...pages.map((line) => [line]));
  const { reader, getState } = await openViewer(page, bytes);

  reader.findText('well–known');

  await expect
    .poll(() => getState().find, { timeout: 90_000 })
    .toMatchObject({ matchNumber: 1, matchCount: 2, unrecognizedPageCount: 0 });
  await expect(page.locator('[data-page-number="4"] .highlight.selected')).toBeInViewport();
});
