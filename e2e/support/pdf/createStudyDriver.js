import { expect } from '@playwright/test';

import { openSample } from '../prototypeDriver';

/** In pixels. A pointer exactly on the edge of a text run may be rounded off it. */
const EDGE_INSET = 1.2;

/** Drives the study screen of `app` (see `openApp`). */
export function createStudyDriver(app) {
  const { page, waitForOverlays } = app;
  const webView = page.getByTestId('pdf-pane').locator('iframe');
  const viewer = webView.contentFrame();
  const positionButton = page.getByRole('button', { name: /^PDF position/ });
  const getLine = (text) => viewer.locator('.textLayer').getByText(text).first();

  async function showPane(name) {
    if (!app.isTablet) await app.tapButton(name, 'tab');
  }

  async function pickFile(name, bytes) {
    await app.chooseFiles(app.getButton('Import PDF'), {
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    });
  }

  return {
    webView,
    viewer,
    positionButton,
    getLine,
    showPane,
    pickFile,
    waitForOverlays,
    chooseAction: app.chooseAction,
    getChip: (caption) => page.getByRole('img', { name: `Link to ${caption}` }),
    getPdfPage: (pdfPage) => viewer.locator(`.page[data-page-number="${pdfPage}"]`),

    async createNotebookWithPdf(bytes) {
      await app.createNotebook('study');
      await pickFile('Heat and work.pdf', bytes);
      await expect(positionButton).toBeVisible({ timeout: 60_000 });
      await waitForOverlays();
    },

    /** Sends the app a file as another app's "Open in Nibfolio" does. */
    receiveFile: (name, bytes) =>
      page.evaluate(
        ([encodedName, byteValues]) => {
          const url = URL.createObjectURL(new Blob([Uint8Array.from(byteValues)]));
          window.nibfolioDev.adapters.linking.receiveUrl(`${url}#${encodedName}`);
        },
        [encodeURIComponent(name), [...bytes]],
      ),

    async openSample() {
      await openSample(app, 'Thermodynamics');
      await expect(getLine('6.2 Entropy')).toBeInViewport({ timeout: 60_000 });
    },

    /** Drags the pen from the start of the line with `firstText` to the end of the line with `lastText`. */
    async selectLines(firstText, lastText) {
      await getLine(lastText).scrollIntoViewIfNeeded();
      const start = await app.getPointIn(getLine(firstText), 0);
      const end = await app.getPointIn(getLine(lastText), 1);
      await app.dragPen([
        { ...start, x: start.x + EDGE_INSET },
        { ...end, x: end.x - EDGE_INSET },
      ]);
    },

    /** Links the selection to a point in the upper left of the note page. */
    async linkSelection() {
      await app.tapButton('Link to note');
      await page.getByText('Tap where the link should go').waitFor();
      await app.dragFinger(await app.getEditorPoints([[-120, -160]]));
    },

    async goToPage(label) {
      await positionButton.tap();
      await app.tapButton('Go to page');
      await page.getByLabel('Page number').fill(label);
      await app.tapButton('Go');
      await waitForOverlays();
    },
  };
}
