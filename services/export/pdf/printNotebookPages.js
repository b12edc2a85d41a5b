import { createDataUri } from './createDataUri';
import { createHtmlFormatter } from './createHtmlFormatter';
import { loadDetailPages } from './loadDetailPages';
import { loadTestResultPages } from './loadTestResultPages';
import { loadSurfacePages } from './surfacePages';
import { createSvgRenderer } from '../../rendering/createSvgRenderer';
import { listExportedSurfaces } from '../listExportedSurfaces';

/** These limits bound the memory of the printing web view, and the time until a cancellation takes effect. */
const MAX_BATCH_PAGE_COUNT = 25;
const MAX_BATCH_LENGTH = 4_000_000;

function fitsInBatch(batch, { size, svg }) {
  const length = batch.reduce((sum, page) => sum + page.svg.length, svg.length);
  const hasSameSize = batch[0].size.w === size.w && batch[0].size.h === size.h;
  return hasSameSize && batch.length < MAX_BATCH_PAGE_COUNT && length <= MAX_BATCH_LENGTH;
}

/**
 * Renders a notebook's pages and appendices in order, and awaits `printBatch({html, size, pageCount})` for
 * each run of pages of one size. Resolves to `{pages, missingImageCount}`, where `pages` are the `PrintPage`s
 * without their commands.
 */
export async function printNotebookPages(context, printBatch) {
  const { session, options, renderer, fileStore, assets, reportProgress } = context;
  const formatHtml = createHtmlFormatter(assets);
  const svgRenderer = createSvgRenderer({ fontProvider: renderer.fontProvider, loadImageUri });
  const missingFileNames = new Set();
  const pages = [];
  let batch = [];

  async function loadImageUri(fileName) {
    if ((await fileStore.getSize(fileName)) !== null)
      return createDataUri(
        await fileStore.readBytes(fileName),
        fileName.endsWith('.png') ? 'image/png' : 'image/jpeg',
      );
    missingFileNames.add(fileName);
    return null;
  }

  async function flushBatch() {
    const html = await formatHtml(batch.map(({ svg }) => svg));
    await printBatch({ html, size: batch[0].size, pageCount: batch.length });
    batch = [];
  }

  async function addPage({ commands, ...page }) {
    const renderedPage = { size: page.size, svg: await svgRenderer.renderSvg(commands, page.size) };
    if (batch.length > 0 && !fitsInBatch(batch, renderedPage)) await flushBatch();
    batch.push(renderedPage);
    pages.push(page);
  }

  const surfaces = listExportedSurfaces(session, options);
  for (const [surfaceIndex, surface] of surfaces.entries()) {
    const surfacePages = await loadSurfacePages(context, surface);
    for (const [pageIndex, page] of surfacePages.entries()) {
      reportProgress((surfaceIndex + pageIndex / surfacePages.length) / surfaces.length);
      await addPage(page);
    }
  }
  for (const page of [...(await loadDetailPages(context)), ...(await loadTestResultPages(context))]) {
    reportProgress(1);
    await addPage(page);
  }
  if (batch.length > 0) await flushBatch();
  return { pages, missingImageCount: missingFileNames.size };
}
