import JSZip from 'jszip';

import { downloadExport, openExportSheet, readPdfPages } from './support/exportDriver';
import { expect, test } from './support/fixtures';

test('acceptance check 11: a Markdown export holds the sticky text and the LaTeX source', async ({
  app,
  page,
}) => {
  await app.createNotebook('canvas');
  await app.tapButton('Insert');
  await page.getByRole('dialog').getByRole('button', { name: 'Sticky note' }).tap();
  await page.getByLabel('Sticky note text').fill('Revise limits first');
  await app.tapButton('Done');
  await app.tapButton('Insert');
  await page.getByText('Formula', { exact: true }).last().tap();
  await page.getByRole('textbox', { name: 'LaTeX' }).fill('\\frac{\\sin x}{x}');
  await app.tapButton('Add to page');

  await app.tapButton('More');
  await page.getByText('Export', { exact: true }).tap();
  await app.tapButton('Markdown', 'radio');
  const { fileName, bytes } = await downloadExport(app, 'Export as Markdown');

  const markdown = new TextDecoder().decode(bytes);
  expect(fileName).toMatch(/\.md$/);
  expect(markdown).toContain('Revise limits first');
  expect(markdown).toContain('$$\\frac{\\sin x}{x}$$');
});

test('25 frames with ink past their edges give 25 linked pages', async ({ app }) => {
  await app.runDevCommand('Add 25 frames with ink past their edges');
  await openExportSheet(app, 'Long flow');

  const pages = await readPdfPages((await downloadExport(app, 'Export as PDF')).bytes);

  expect(pages).toEqual(
    Array.from({ length: 25 }, (_, index) => ({
      size: [390, 844],
      text: expect.stringContaining(`Screen ${index + 1}.`),
      linkTargets: [((index + 1) % 25) + 1],
      margins: { left: 0, top: 0, right: 0, bottom: 0 },
    })),
  );
});

test('a canvas exports on white, fitted or tiled', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.runDevCommand('Add a wide canvas with a missing image');

  async function exportCanvas(layoutName) {
    await openExportSheet(app, 'Wide canvas');
    await app.tapButton(layoutName, 'tab');
    await app.tapButton('Export as PDF');
    await expect(page.getByText('1 image hasn’t downloaded yet')).toBeVisible({ timeout: 60_000 });
    return readPdfPages((await downloadExport(app, 'Share anyway')).bytes);
  }

  await test.step('tiled on Letter', async () => {
    const pages = await exportCanvas('Letter');
    expect(pages.map(({ size }) => size)).toEqual(Array(pages.length).fill([612, 792]));
    expect(pages[0].text).toMatch(/Far above.*Row 1, column 1/);
    expect(pages.at(-2).text).toContain('Row 2, column 2');
  });

  await test.step('fitted, with nothing clipped at negative coordinates', async () => {
    const [canvasPage, detailPage, ...otherPages] = await exportCanvas('One page');
    expect(otherPages).toEqual([]);
    for (const margin of Object.values(canvasPage.margins)) {
      expect(margin).toBeGreaterThan(28);
      expect(margin).toBeLessThan(60);
    }
    for (const phrase of [
      'Far above and to the left of the origin',
      'Office <b>affinity</b> & fjord',
      'Пределы функций',
      '線形代数の復習',
      'שלום עולם',
      'مرحبا بالعالم',
      'Image not downloaded',
    ])
      expect(canvasPage.text).toContain(phrase);
    expect(detailPage.text).toMatch(/Details.*Domain.*Roots/);
  });
});

test('the library exports as a zip, with study notes linked to their source pages', async ({ app, page }) => {
  await app.runDevCommand('Add Thermodynamics');
  await app.runDevCommand('Add Recipe app');
  await app.tapButton('Settings', 'tab');
  await page.getByText('Export', { exact: true }).tap();
  await app.tapButton('Marked', 'tab');
  await page.getByRole('switch', { name: 'Test results' }).tap();

  const zip = await JSZip.loadAsync((await downloadExport(app, 'Export 2 notebooks')).bytes);
  const readEntry = async (path) => readPdfPages(await zip.file(path).async('uint8array'));

  const studyPages = await readEntry('Thermodynamics.pdf');
  const sourcePage = studyPages[studyPages[0].linkTargets[0] - 1];
  expect(studyPages[0].text).toContain('Redo problem 2 with unequal blocks');
  expect(studyPages.indexOf(sourcePage)).toBeGreaterThanOrEqual(2);
  expect(sourcePage.text).toContain('The total entropy');
  expect(sourcePage.linkTargets).toContain(1);

  const designPages = await readEntry('Recipe app.pdf');
  expect(designPages.map(({ text }) => text).join(' ')).toMatch(/Test results.*reached the goal/);
});
