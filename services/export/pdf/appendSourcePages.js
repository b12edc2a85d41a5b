import { copySourcePages } from './copySourcePages';
import { loadPdfLib } from './loadPdfLib';
import { getQuadBounds, listPassageSegments } from '../../../model/pdf/passages';
import { PRINT_COLORS } from '../../../theme/printColors';
import { AppError } from '../../../utils/AppError';
import { groupBy } from '../../../utils/collections';

const HIGHLIGHT_OPACITY = 0.36;
const LINKED_PASSAGE_PAINT = { color: PRINT_COLORS.link, opacity: 0.16 };

/** Returns `{pdfId, pdfPage, quads, color, opacity}` for the highlights, and the passages that `pages` link to. */
function listMarks(session, pages) {
  const createMarks = (passage, paint) =>
    listPassageSegments(passage).map((segment) => ({ pdfId: passage.pdfId, ...segment, ...paint }));
  const linkedPassages = pages.flatMap(({ links }) => links.flatMap(({ target }) => target.passage ?? []));
  return [
    ...session
      .getRecords('pdfHighlight')
      .flatMap((highlight) =>
        createMarks(highlight, { color: PRINT_COLORS.ink[highlight.color], opacity: HIGHLIGHT_OPACITY }),
      ),
    ...linkedPassages.flatMap((passage) => createMarks(passage, LINKED_PASSAGE_PAINT)),
  ];
}

/** A mark is page content and not an annotation, so that every reader shows and prints it. */
function drawMark(page, { quads, color, opacity }) {
  const { BlendMode, colorString } = loadPdfLib();
  for (const { x, y, w, h } of quads.map(getQuadBounds))
    page.drawRectangle({
      x,
      y,
      width: w,
      height: h,
      color: colorString(color).rgb,
      opacity,
      blendMode: BlendMode.Multiply,
    });
}

function listPageNumbers({ pageCount }, marksByPage, sourcePages) {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  return sourcePages === 'all'
    ? pageNumbers
    : pageNumbers.filter((pageNumber) => marksByPage.has(pageNumber));
}

/**
 * Appends to `pdf` the pages of the notebook's own PDFs that `options.sourcePages` selects, with their marks.
 * Resolves to `{findSourcePage(pdfId, pdfPage), outlineEntries, notices}`. A source that cannot be included
 * gives a notice and does not stop the others.
 */
export async function appendSourcePages(pdf, { session, options, fileStore, passwords }, pages) {
  const pdfDocs = options.sourcePages === 'none' ? [] : session.getRecords('pdfDoc');
  const marksByPdfId = groupBy(listMarks(session, pages), ({ pdfId }) => pdfId);
  const pagesByKey = new Map();
  const outlineEntries = [];
  const notices = [];

  async function appendSource(pdfDoc) {
    const { id, name, fileUri } = pdfDoc;
    const marksByPage = groupBy(marksByPdfId.get(id) ?? [], ({ pdfPage }) => pdfPage);
    const pageNumbers = listPageNumbers(pdfDoc, marksByPage, options.sourcePages);
    if (pageNumbers.length === 0) return;
    const password = await passwords.getPassword(fileUri);
    const copies = await copySourcePages(pdf, { fileStore, fileUri, password, pageNumbers });
    pageNumbers.forEach((pageNumber, index) => {
      const page = pdf.addPage(copies[index]);
      marksByPage.get(pageNumber)?.forEach((mark) => drawMark(page, mark));
      pagesByKey.set(`${id} ${pageNumber}`, page);
    });
    outlineEntries.push({ title: name, page: copies[0] });
    if (password) notices.push({ code: 'source-decrypted', name });
  }

  for (const pdfDoc of pdfDocs) {
    await appendSource(pdfDoc).catch((error) => {
      if (!(error instanceof AppError)) throw error;
      notices.push({ code: error.code, name: pdfDoc.name });
    });
  }
  return {
    findSourcePage: (pdfId, pdfPage) => pagesByKey.get(`${pdfId} ${pdfPage}`),
    outlineEntries,
    notices,
  };
}
