import { addPageLinks } from './addPageLinks';
import { appendPrintedPages } from './appendPrintedPages';
import { appendRepeatedFrames } from './appendRepeatedFrames';
import { appendSourcePages } from './appendSourcePages';
import { loadPdfLib } from './loadPdfLib';
import { setOutline, setStartPage } from './pdfNavigation';
import { printNotebookPages } from './printNotebookPages';
import { findStartFrame } from '../../../model/prototype/frames';
import { withNotebookSession } from '../../notebook/openNotebookSession';

/** The reported progress at the end of each stage. */
const PROGRESS = { rendered: 0.7, printed: 0.8, linked: 0.9 };

function addNavigation(pdf, { session, pages, sourceEntries }) {
  const pageEntries = pages.flatMap(({ title }, index) =>
    title ? [{ title, page: pdf.getPage(index) }] : [],
  );
  const entries = [...pageEntries, ...sourceEntries];
  if (entries.length > 1) setOutline(pdf, entries);
  const startFrame = findStartFrame(session.getRecords('frame'));
  const startIndex = startFrame ? pages.findIndex(({ surfaceId }) => surfaceId === startFrame.id) : -1;
  if (startIndex >= 0) setStartPage(pdf, pdf.getPage(startIndex));
}

async function buildPdf(context, title) {
  const { session, options, printer, reportProgress } = context;
  const pdf = await loadPdfLib().PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Nibfolio');

  const { pages, missingImageCount } = await printNotebookPages(
    { ...context, reportProgress: (fraction) => reportProgress(fraction * PROGRESS.rendered) },
    (batch) => appendPrintedPages(pdf, printer, batch),
  );
  reportProgress(PROGRESS.printed);

  if (options.hasExactBackLinks) pages.push(...appendRepeatedFrames(pdf, session, pages));
  const { findSourcePage, outlineEntries, notices } = await appendSourcePages(pdf, context, pages);
  const unresolvedLinkCount = addPageLinks(pdf, { session, pages, findSourcePage });
  addNavigation(pdf, { session, pages, sourceEntries: outlineEntries });
  reportProgress(PROGRESS.linked);

  const countedNotices = [
    { code: 'images-missing', count: missingImageCount },
    { code: 'links-unresolved', count: unresolvedLinkCount },
  ];
  return {
    bytes: await pdf.save(),
    notices: [...countedNotices.filter(({ count }) => count > 0), ...notices],
  };
}

/**
 * Resolves to `{bytes, notices}` (see `ExportNotice`). `context` holds `store`, `renderer`, `passwords`,
 * `fileStore`, `assets`, `printer`, the `ExportOptions` and `reportProgress(fraction)`, which throws to cancel.
 */
export function exportNotebookPdf(context, notebook) {
  return withNotebookSession(context.store, notebook.id, (session) =>
    buildPdf({ ...context, session }, notebook.title),
  );
}
