import { test } from '../support/fixtures';
import { createStudyDriver } from '../support/pdf/createStudyDriver';
import { generateProtectedPdf } from '../support/pdf/generatePdfs';

test('study notebook: marking', async ({ app, page, saveScreenshot }) => {
  const study = createStudyDriver(app);
  await study.openSample();
  await study.selectLines('When a little heat', 'its entropy changes by');
  await saveScreenshot('study-selection');
  await app.tapButton('Highlight');
  await saveScreenshot('study-highlight');

  await app.tapButton('Select an area');
  await study.viewer.locator('#area-picker').waitFor();
  await app.dragFinger([
    await app.getPointIn(study.getPdfPage(3), 0.3, 0.385),
    await app.getPointIn(study.getPdfPage(3), 0.7, 0.455),
  ]);
  await app.tapButton('Link to note');
  await page.getByText('Tap where the link should go').waitFor();
  await app.dragFinger([await app.getPointIn(page.getByTestId('editor'), 0.12, 0.55)]);
  await saveScreenshot('study-notes');

  await app.tapButton('Page 1 of 2');
  await saveScreenshot('study-pages');
});

test('study notebook: reading', async ({ app, page, saveScreenshot }) => {
  const study = createStudyDriver(app);
  await study.openSample();
  const sheets = { contents: 'Contents', marks: 'Links and highlights', pdfs: 'PDFs in this notebook' };
  for (const [name, action] of Object.entries(sheets)) {
    await study.chooseAction(action);
    await saveScreenshot(`study-${name}`);
    await app.tapButton('Close');
  }

  await app.tapButton('Find in PDF');
  await page.getByLabel('Text to find').fill('temperatures');
  await study.positionButton.tap();
  await saveScreenshot('study-find');
  await app.tapButton('Go to page');
  await saveScreenshot('study-go-to-page');
});

test('study notebook: import', async ({ app, page, saveScreenshot }) => {
  const study = createStudyDriver(app);
  await app.createNotebook('study');
  await saveScreenshot('study-empty');

  await study.pickFile('Exam paper 2026.pdf', await generateProtectedPdf('secret'));
  await page.getByLabel('Password').fill('guess');
  await app.tapButton('Unlock');
  await page.getByText('That password is wrong').waitFor();
  await saveScreenshot('study-password');
});

test('study notebook: a PDF that cannot be shown', async ({ app, page, saveScreenshot }) => {
  await app.runDevCommand('Add Thermodynamics');
  const [{ fileUri }] = await app.readRecords('pdfDoc');
  const states = [
    { name: 'locked', title: 'This PDF is locked', bytes: [...(await generateProtectedPdf('secret'))] },
    { name: 'damaged', title: 'Couldn’t show this PDF', bytes: [1, 2, 3] },
    { name: 'downloading', title: 'Downloading PDF', bytes: null },
  ];
  for (const { name, title, bytes } of states) {
    await page.evaluate(
      ([path, contents]) => {
        const { fileStore } = window.nibfolioDev.adapters;
        return contents ? fileStore.write(path, new Uint8Array(contents)) : fileStore.remove(path);
      },
      [fileUri, bytes],
    );
    await app.openNotebook('Thermodynamics');
    await page.getByText(title).waitFor();
    await saveScreenshot(`study-${name}`);
    await app.tapButton('Back');
  }

  await page.evaluate(
    (contents) => {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(contents)]));
      window.nibfolioDev.adapters.linking.receiveUrl(`${uri}#Problem sheet 6.pdf`);
    },
    [...(await generateProtectedPdf('secret'))],
  );
  await page.getByLabel('Password').fill('secret');
  await app.tapButton('Unlock');
  await page.getByText('Add PDF to…').waitFor();
  await saveScreenshot('study-incoming');
});

test('study notebook: taps in the PDF', async ({ app, page, saveScreenshot }) => {
  const study = createStudyDriver(app);
  const emitViewerEvent = (event, params) =>
    study.viewer
      .locator('body')
      .evaluate(
        (_, message) => window.ReactNativeWebView.postMessage(message),
        JSON.stringify({ event, params }),
      );
  await study.openSample();

  const [[link], [highlight]] = await Promise.all(['passageLink', 'pdfHighlight'].map(app.readRecords));
  await emitViewerEvent('marksTap', { markIds: [link.id, highlight.id] });
  await app.getButton('Edit highlight').waitFor();
  await saveScreenshot('study-passage-menu');
  await app.tapButton('Close');

  await emitViewerEvent('externalLinkTap', 'https://example.com/thermodynamics/errata?edition=4');
  await page.getByText('example.com').first().waitFor();
  await saveScreenshot('study-external-link');
});
