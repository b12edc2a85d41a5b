import { readFile } from 'node:fs/promises';

/** A pixel counts as ink if one of its channels is below this value. */
const INK_THRESHOLD = 245;

/** Opens the export sheet from the Library card of the notebook `title`. */
export async function openExportSheet(app, title) {
  await app.tapButton(`Options for ${title}`);
  await app.page.getByText('Export', { exact: true }).tap();
}

/** Taps `buttonName`, and resolves to the shared `{fileName, bytes}`. The file is kept in `build/exports/`. */
export async function downloadExport(app, buttonName) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download', { timeout: 90_000 }),
    app.tapButton(buttonName),
  ]);
  const fileName = download.suggestedFilename();
  await download.saveAs(`build/exports/${fileName}`);
  await app.waitForOverlays();
  return { fileName, bytes: new Uint8Array(await readFile(await download.path())) };
}

/** Resolves to the distances from the page's edges to the nearest pixel that is not white. */
async function measureMargins(document, page) {
  const viewport = page.getViewport({ scale: 1 });
  const { canvas, context } = document.canvasFactory.create(viewport.width, viewport.height);
  await page.render({ canvas, viewport }).promise;
  const { data, width, height } = context.getImageData(0, 0, canvas.width, canvas.height);
  const margins = { left: width, top: height, right: width, bottom: height };
  for (let index = 0; index < width * height; index += 1) {
    if (Math.min(data[index * 4], data[index * 4 + 1], data[index * 4 + 2]) >= INK_THRESHOLD) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    margins.left = Math.min(margins.left, x);
    margins.top = Math.min(margins.top, y);
    margins.right = Math.min(margins.right, width - 1 - x);
    margins.bottom = Math.min(margins.bottom, height - 1 - y);
  }
  return margins;
}

/** pdf.js lists the fragments of a line from left to right, whatever the direction of its script. */
function joinTextItems(items) {
  const lines = [[]];
  for (const item of items) {
    lines.at(-1).push(item);
    if (item.hasEOL) lines.push([]);
  }
  return lines
    .map((line) => (line.some(({ dir }) => dir === 'rtl') ? line.reverse() : line))
    .map((line) => line.map(({ str }) => str).join(''))
    .join(' ')
    .normalize('NFKC');
}

async function readPage(document, pageNumber) {
  const page = await document.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const links = (await page.getAnnotations()).filter(({ dest }) => dest);
  return {
    size: page.view.slice(2),
    text: joinTextItems(items),
    linkTargets: await Promise.all(links.map(async ({ dest }) => (await document.getPageIndex(dest[0])) + 1)),
    margins: await measureMargins(document, page),
  };
}

/** Reads a PDF with pdf.js. Resolves to `{size, text, linkTargets, margins}` for each page. */
export async function readPdfPages(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({
    data: bytes,
    standardFontDataUrl: 'node_modules/pdfjs-dist/standard_fonts/',
  }).promise;
  const pages = [];
  while (pages.length < document.numPages) pages.push(await readPage(document, pages.length + 1));
  await document.destroy();
  return pages;
}
