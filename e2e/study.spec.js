import { expect, test as baseTest } from './support/fixtures';
import { createStudyDriver } from './support/pdf/createStudyDriver';
import { generateProtectedPdf, generateRotatedPdf, generateScannedPdf } from './support/pdf/generatePdfs';
import { createTextbookPdf } from '../dev/samples/textbook/createTextbookPdf';

const test = baseTest.extend({ study: ({ app }, use) => use(createStudyDriver(app)) });

test(
  'acceptance check 5: tapping a chip returns the PDF to the highlighted passage',
  { tag: '@tablet' },
  async ({ app, study }) => {
    const revealedMark = study.viewer.locator('.marks .revealed');
    await study.createNotebookWithPdf((await createTextbookPdf()).bytes);

    await test.step('link a passage', async () => {
      await study.goToPage('142');
      await study.selectLines('The total entropy', 'in a reversible process');
      await study.linkSelection();
      await expect(study.getChip('p. 142 · The total entropy')).toBeVisible();
    });

    await test.step('scroll away', async () => {
      await study.showPane('PDF');
      await app.dragFinger([
        await app.getPointIn(study.webView, 0.5, 0.75),
        await app.getPointIn(study.webView, 0.5, 0.02),
      ]);
      await expect(study.getLine('The total entropy')).not.toBeInViewport();
    });

    await test.step('tap the chip', async () => {
      await study.showPane('Page');
      await app.tapOver(study.getChip('p. 142'));
      await expect(revealedMark).toBeInViewport({ ratio: 1 });
      await expect(study.positionButton).toContainText('p. 142');
      const [mark, line] = [
        await revealedMark.boundingBox(),
        await study.getLine('The total entropy').boundingBox(),
      ];
      expect(Math.hypot(mark.x - line.x, mark.y - line.y)).toBeLessThan(4);
    });
  },
);

test('reading: links, contents, find and the scrubber move through the PDF and back', async ({
  app,
  page,
  study,
}) => {
  await study.openSample();

  await test.step('contents', async () => {
    await app.tapButton('Contents');
    await page.getByRole('button', { name: /^6 Heat and work/ }).tap();
    await expect(study.positionButton).toHaveText('p. i · 1 of 6');
  });

  await test.step('an external link asks first', async () => {
    await study.viewer.getByTitle('https://example.org/answers').tap();
    await expect(page.getByText('https://example.org/answers')).toBeVisible();
    await app.tapButton('Cancel');
  });

  await test.step('an internal link, and back', async () => {
    await study.getPdfPage(1).locator('.linkAnnotation a').nth(2).tap();
    await expect(study.positionButton).toContainText('p. 143');
    await app.tapButton('Back to p. i');
    await expect(study.positionButton).toContainText('p. i');
  });

  await test.step('find', async () => {
    await app.tapButton('Find in PDF');
    await page.getByLabel('Text to find').fill('COLD SIDE');
    await expect(page.getByText('1 / 2')).toBeVisible();
    await app.tapButton('Next match');
    await expect(page.getByText('2 / 2')).toBeVisible();
    await expect(study.getPdfPage(5).locator('.highlight.selected').first()).toBeInViewport();
    await app.tapButton('Close find');
  });

  await test.step('scrubber', async () => {
    await study.positionButton.tap();
    const slider = app.getButton('PDF page', 'slider');
    await app.dragFinger([await app.getPointIn(slider, 0.75), await app.getPointIn(slider, 0.25)]);
    await expect(study.getLine('An engine takes heat')).toBeInViewport();
  });

  await test.step('a double tap zooms in, and another fits the width', async () => {
    const getPageWidth = async () => (await study.getPdfPage(2).boundingBox()).width;
    const fittedWidth = await getPageWidth();
    await app.doubleTapFinger(await app.getPointIn(study.webView, 0.3, 0.3));
    await expect.poll(getPageWidth).toBeGreaterThan(2 * fittedWidth);
    await app.doubleTapFinger(await app.getPointIn(study.webView, 0.7, 0.5));
    await expect.poll(getPageWidth).toBe(fittedWidth);
  });
});

test('the zoom and position survive rotation, the end of the WebView process and a restart', async ({
  app,
  page,
  study,
}) => {
  const getZoom = async () => (await study.getPdfPage(4).boundingBox()).width / page.viewportSize().width;
  const getScrollFraction = async () => {
    const [view, { y, height }] = [
      await study.webView.boundingBox(),
      await study.getPdfPage(4).boundingBox(),
    ];
    return (view.y - y) / height;
  };
  await study.openSample();
  await study.goToPage('143');
  await app.pinchFingers(await app.getPointIn(study.webView, 0.5, 0.4), 100, 200);
  await expect.poll(getZoom).toBeGreaterThan(1.8);
  const expectedFraction = await getScrollFraction();
  const expectSamePosition = () =>
    expect(async () => {
      expect(await getZoom()).toBeGreaterThan(1.8);
      expect(await getScrollFraction()).toBeCloseTo(expectedFraction, 1);
    }).toPass();

  await page.setViewportSize({ width: 844, height: 390 });
  await expectSamePosition();

  await study.webView.evaluate((frame) => frame.terminate());
  await expectSamePosition();

  await app.restartApp();
  await app.openNotebook('Thermodynamics');
  await expectSamePosition();
});

test('marking: a highlight can span pages, be removed and be recolored', async ({ app, study }) => {
  const highlightMarks = study.getPdfPage(4).locator('.marks .pdfHighlight');
  await study.openSample();

  await test.step('across pages', async () => {
    await study.selectLines('An engine must therefore', '6.3 The Carnot cycle');
    await app.tapButton('Highlight');
    await expect(highlightMarks).toHaveCount(1);
    const highlight = (await app.readRecords('pdfHighlight')).find(
      ({ continuations }) => continuations.length > 0,
    );
    expect(highlight).toMatchObject({ pdfPage: 3, continuations: [{ pdfPage: 4 }] });
    expect(highlight.text).toMatch(/^An engine must .* Carnot cycle$/);
    await app.tapButton('Remove highlight');
    await expect(highlightMarks).toHaveCount(0);
  });

  await test.step('tap a highlight to recolor it', async () => {
    await study.selectLines('6.2 Entropy', '6.2 Entropy');
    await app.tapButton('Highlight');
    await app.tapOver(study.getLine('When a little heat'));
    await expect(app.getButton('Remove highlight')).toBeHidden();
    await app.dragFinger([await app.getPointIn(study.getLine('6.2 Entropy'), 0.25)]);
    await app.tapButton('Green', 'radio');
    expect(await app.readRecords('pdfHighlight')).toContainEqual(
      expect.objectContaining({ text: '6.2 Entropy and the second law', color: 'green' }),
    );
  });
});

test(
  'notes beside a PDF: links lead both ways, the divider moves, and note pages are added and reordered',
  { tag: '@tablet-only' },
  async ({ app, page, study }) => {
    await study.openSample();
    await study.goToPage('143');

    await test.step('from a passage to its note', async () => {
      await app.tapOver(study.getLine('On a chart'));
      await expect(app.getButton('Page 2 of 2')).toBeVisible();
      await expect(page.getByTestId('selection-outline')).toBeVisible();
    });

    await test.step('link an area', async () => {
      await app.tapButton('Select an area');
      await study.viewer.locator('#area-picker').waitFor();
      await app.dragFinger([
        await app.getPointIn(study.getPdfPage(4), 0.2, 0.24),
        await app.getPointIn(study.getPdfPage(4), 0.8, 0.52),
      ]);
      await study.linkSelection();
      await expect(study.getChip('p. 143')).toHaveCount(2);
      const link = (await app.readRecords('passageLink')).find(({ imageUri }) => imageUri);
      expect(link.imageAspectRatio).toBeCloseTo((0.6 * 420) / (0.28 * 640), 1);
    });

    await test.step('drag the divider', async () => {
      const start = await app.getPointIn(app.getButton('PDF width', 'slider'));
      await app.dragFinger([start, { ...start, x: 760 }]);
      await expect.poll(async () => (await study.getPdfPage(4).boundingBox()).width).toBeGreaterThan(730);
      await expect(study.positionButton).toContainText('p. 143');
    });

    await test.step('add a note page', async () => {
      await app.tapButton('Add page');
      await expect(app.getButton('Page 3 of 3')).toBeVisible();
      await expect(study.getChip('p. 143')).toHaveCount(0);
    });

    await test.step('drag it to the front', async () => {
      await app.tapButton('Page 3 of 3');
      await app.dragTile('Page 3', 'Page 1', 0.3);
      await app.tapButton('Close');
      await app.waitForOverlays();
      await expect(app.getButton('Page 1 of 3')).toBeVisible();
    });

    await test.step('delete it', async () => {
      await app.chooseAction('Delete note page 1');
      await expect(app.getButton('Page 1 of 2')).toBeVisible();
      await expect(study.getChip('p. 142').first()).toBeVisible();
    });
  },
);

test('PDFs are imported, received from another app, switched and removed', async ({ app, page, study }) => {
  await app.createNotebook('study');

  await test.step('a damaged file is refused', async () => {
    await study.pickFile('broken.pdf', Buffer.from('%PDF-1.7\nnot the body of a PDF\nstartxref\n0\n%%EOF'));
    await expect(page.getByText('The PDF is damaged')).toBeVisible();
    await app.tapButton('OK');
  });

  await test.step('a protected file opens after a wrong password', async () => {
    await study.pickFile('熱力学 ΚΕΦ 6', await generateProtectedPdf('open sesame '));
    await page.getByRole('textbox', { name: 'Password' }).fill('open sesame');
    await app.tapButton('Unlock');
    await expect(page.getByText('That password is wrong')).toBeVisible();
    await page.getByRole('textbox', { name: 'Password' }).fill('open sesame ');
    await app.tapButton('Unlock');
    await expect(study.getLine('6 Heat and work')).toBeVisible();
    expect(await app.readRecords('pdfDoc')).toMatchObject([{ name: '熱力学 ΚΕΦ 6', pageCount: 6 }]);
  });

  await test.step('"Open in Nibfolio" adds a second PDF to the notebook', async () => {
    await study.receiveFile('Handout.pdf', (await generateRotatedPdf()).bytes);
    await app.tapButton('熱力学 ΚΕΦ 6');
    await expect(study.getLine('offset crop box')).toBeVisible();
  });

  await test.step('switch to the first PDF', async () => {
    await app.chooseAction('PDFs in this notebook');
    await app.tapButton(/^熱力学.*6 pages/);
    await expect(study.getLine('6 Heat and work')).toBeVisible();
  });

  await test.step('removing the open PDF shows the other', async () => {
    await app.chooseAction('PDFs in this notebook');
    await app.tapButton('Remove 熱力学 ΚΕΦ 6');
    await app.tapButton('Remove');
    await expect(study.getLine('offset crop box')).toBeVisible();
    expect(await app.readRecords('pdfDoc')).toMatchObject([{ name: 'Handout.pdf' }]);
  });
});

test('the words of a scanned page are recognized, found and linked', async ({ app, page, study }) => {
  await study.createNotebookWithPdf(
    await generateScannedPdf(page, ['Pressure times volume', 'stays constant for a gas']),
  );
  await expect(study.getLine('volume')).toBeVisible({ timeout: 90_000 });

  await app.tapButton('Find in PDF');
  await page.getByLabel('Text to find').fill('volume stays');
  await expect(page.getByText('1 / 1')).toBeVisible();
  await app.tapButton('Close find');
  await expect(study.viewer.locator('.highlight')).toHaveCount(0);
  await study.selectLines('Pressure', 'gas');
  await study.linkSelection();

  await expect(study.getChip('p. 1 · Pressure times volume stays constant for a gas')).toBeVisible();
});
