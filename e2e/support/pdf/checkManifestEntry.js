import { expect, test } from '@playwright/test';

import { openViewer } from './openViewer';

const ZOOM_LEVELS = [1, 2.5];
/** Intersection over union. Across the line it is lower, since each PDF engine has its own font metrics. */
const MIN_OVERLAP = { alongLine: 0.7, acrossLine: 0.5 };
const RECOGNITION_TIMEOUT_MS = 150_000;

function getPageElement(page, pdfPage) {
  return page.locator(`.page[data-page-number="${pdfPage}"]`);
}

function getOverlap([firstStart, firstEnd], [secondStart, secondEnd]) {
  const intersection = Math.min(firstEnd, secondEnd) - Math.max(firstStart, secondStart);
  return intersection / (Math.max(firstEnd, secondEnd) - Math.min(firstStart, secondStart));
}

async function expectMarkOverBox(pageElement, { bbox: [left, top, right, bottom], displaySize }) {
  const mark = pageElement.locator('.marks .revealed');
  await expect(mark).toBeInViewport();
  await expect(async () => {
    const [markBox, pageBox] = [await mark.boundingBox(), await pageElement.boundingBox()];
    const toPoints = (offset, length) =>
      [offset, offset + length].map((pixels) => (pixels * displaySize[0]) / pageBox.width);
    const overlaps = [
      getOverlap(toPoints(markBox.x - pageBox.x, markBox.width), [left, right]),
      getOverlap(toPoints(markBox.y - pageBox.y, markBox.height), [top, bottom]),
    ];
    const [alongLine, acrossLine] = right - left > bottom - top ? overlaps : overlaps.reverse();
    expect(alongLine).toBeGreaterThan(MIN_OVERLAP.alongLine);
    expect(acrossLine).toBeGreaterThan(MIN_OVERLAP.acrossLine);
  }).toPass({ timeout: 10_000 });
}

async function expectRenderedPage(page, viewer, pdfPage, { hasText }) {
  await viewer.callViewer('goToPage', pdfPage);
  const pageElement = getPageElement(page, pdfPage);
  await expect(pageElement.locator('.textLayer')).toBeAttached();
  if (!hasText) return;
  const hasInk = await pageElement
    .locator('canvas')
    .first()
    .evaluate((canvas) =>
      canvas
        .getContext('2d')
        .getImageData(0, 0, canvas.width, canvas.height)
        .data.some((value) => value < 200),
    );
  expect(hasInk).toBe(true);
}

/** Finds `text` on `pdfPage`, selects the match and returns the passage that the viewer reports. */
async function selectPhrase(page, { reader, getState, callViewer }, { text, page: pdfPage }) {
  await callViewer('goToPage', pdfPage);
  reader.findText(text);
  const matchParts = getPageElement(page, pdfPage).locator('.highlight.selected');
  await expect(matchParts.first()).toBeInViewport();
  await expect(async () => {
    await matchParts.evaluateAll((parts) => {
      const [firstNode, lastNode] = [parts[0].firstChild, parts.at(-1).firstChild];
      document.getSelection().setBaseAndExtent(firstNode, 0, lastNode, lastNode.length);
    });
    await expect.poll(() => getState().selection?.passage.pdfPage, { timeout: 3000 }).toBe(pdfPage);
  }).toPass();
  const { passage } = getState().selection;
  reader.clearSelection();
  reader.closeFind();
  return passage;
}

async function checkPhrase(page, viewer, phrase, { pageCount }) {
  const passage = await selectPhrase(page, viewer, phrase);
  expect(passage.text.normalize('NFKC').toLowerCase()).toBe(phrase.text.toLowerCase());
  for (const zoom of ZOOM_LEVELS) {
    const pdfPage = phrase.page > pageCount / 2 ? 1 : pageCount;
    await viewer.callViewer('goToPosition', { pdfPage, zoom, anchor: { pdfPage, x: 1, y: 0.9 } });
    await viewer.callViewer('revealPassage', passage);
    await expectMarkOverBox(getPageElement(page, phrase.page), phrase);
  }
}

/** Checks the PDF `bytes` against one entry of a corpus manifest (see docs/pdf.md). */
export async function checkManifestEntry(page, entry, bytes) {
  const viewer = await openViewer(page, bytes, entry);
  const { reader, getState, callViewer } = viewer;
  const { phrases = [], repeatedPhrase, ocrPhrase } = entry;

  await test.step('has the right pages and renders them', async () => {
    expect(getState().pageLabels).toHaveLength(entry.pageCount);
    if (entry.pageLabels) expect(getState().pageLabels).toEqual(entry.pageLabels);
    await expectRenderedPage(page, viewer, entry.pageCount, { hasText: false });
    await expectRenderedPage(page, viewer, phrases[0]?.page ?? 1, entry);
  });
  for (const phrase of phrases) {
    await test.step(`links "${phrase.text}" on page ${phrase.page}`, () =>
      checkPhrase(page, viewer, phrase, entry));
  }
  if (repeatedPhrase) {
    reader.findText(repeatedPhrase.text);
    await expect.poll(() => getState().find.matchCount).toBe(repeatedPhrase.occurrenceCount);
  }
  if (ocrPhrase) {
    await expect.poll(() => callViewer('readPageText', 1), { timeout: RECOGNITION_TIMEOUT_MS }).not.toBe('');
    expect((await selectPhrase(page, viewer, { text: ocrPhrase, page: 1 })).text).toBe(ocrPhrase);
  }
  expect(viewer.faults).toEqual([]);
}
