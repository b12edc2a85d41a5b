import { PRINTER_PORT } from '../../dev/backendAddresses';
import { openExportSheet } from '../support/exportDriver';
import { expect, test } from '../support/fixtures';

test('export', async ({ app, page, saveScreenshot }) => {
  await app.runDevCommand('Add Recipe app');
  await app.runDevCommand('Add Thermodynamics');
  await app.runDevCommand('Add a wide canvas with a missing image');

  await openExportSheet(app, 'Recipe app');
  await saveScreenshot('export-design');
  await app.tapButton('Sign in', 'checkbox');
  await saveScreenshot('export-design-range');
  await app.tapButton('Close');

  await openExportSheet(app, 'Thermodynamics');
  await saveScreenshot('export-study');
  await app.tapButton('Marked', 'tab');
  await page.getByLabel('Note pages to export').fill('1-7');
  await expect(page.getByText(/^Use numbers from 1 to/)).toBeInViewport({ ratio: 1 });
  await saveScreenshot('export-study-range-error');
  await app.tapButton('Close');

  await openExportSheet(app, 'Wide canvas');
  await app.tapButton('Export as PDF');
  await app.getButton('Share anyway').waitFor();
  await saveScreenshot('export-notices');
  await app.tapButton('Cancel');
  await page.route(
    ({ port }) => Number(port) === PRINTER_PORT,
    (route) => route.abort(),
  );
  await app.tapButton('Export as PDF');
  await page.getByText('Couldn’t export').waitFor();
  await saveScreenshot('export-canvas-failed');
  await app.tapButton('Close');

  await app.tapButton('Settings', 'tab');
  await page.getByText('Export', { exact: true }).tap();
  await saveScreenshot('export-library');
  await page.route(
    ({ port }) => Number(port) === PRINTER_PORT,
    () => {},
  );
  await app.tapButton('Export 3 notebooks');
  await app.getButton('Stop').waitFor();
  await saveScreenshot('export-progress');
});
