import { buildTextContent } from './buildTextContent';
import { renderPageImage } from './renderPageImage';

/** A scanned page may still have a few embedded characters, such as a page number or a scanner's stamp. */
const MAX_STAMP_LENGTH = 40;
/** Recognized text replaces such characters only if it is this long, so a title page keeps its exact text. */
const MIN_SCAN_LENGTH = 160;
const RECOGNITION_IMAGE = { maxSide: 2200, mimeType: 'image/jpeg' };

function joinItems(items) {
  return items.map(({ str = '', hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
}

/**
 * Makes the pages of `pdfDocument` report their recognized words where they have no text of their own.
 * pdf.js's text layer, find controller and `getTextContent` all read `streamTextContent`, so decorating
 * that one method makes a scanned page behave like any other.
 */
export function createPageText({ host, pdfDocument }) {
  const getOriginalPage = pdfDocument.getPage.bind(pdfDocument);
  const decoratedPages = new WeakSet();
  const unrecognizedPages = new Set();

  async function readTextChunks(page, embeddedStream) {
    const chunks = [];
    for await (const chunk of embeddedStream) chunks.push(chunk);
    const embeddedLength = joinItems(chunks.flatMap((chunk) => chunk.items)).trim().length;
    if (embeddedLength > MAX_STAMP_LENGTH) return chunks;

    const recognition = await host.call('readRecognition', page.pageNumber);
    if (!recognition) unrecognizedPages.add(page.pageNumber);
    const isScan = recognition?.text.length > (embeddedLength === 0 ? 0 : MIN_SCAN_LENGTH);
    return isScan ? [buildTextContent(page, recognition)] : chunks;
  }

  function decoratePage(page) {
    const streamEmbeddedText = page.streamTextContent.bind(page);
    page.streamTextContent = (options) =>
      new ReadableStream({
        async start(controller) {
          const chunks = await readTextChunks(page, streamEmbeddedText(options));
          chunks.forEach((chunk) => controller.enqueue(chunk));
          controller.close();
        },
      });
    decoratedPages.add(page);
  }

  pdfDocument.getPage = async (pdfPage) => {
    const page = await getOriginalPage(pdfPage);
    if (!decoratedPages.has(page)) decoratePage(page);
    return page;
  };

  async function readPageText(pdfPage) {
    const page = await pdfDocument.getPage(pdfPage);
    return joinItems((await page.getTextContent()).items).trim();
  }

  return {
    readPageText,
    /** Returns, in order, the pages that were read and had neither embedded text nor a cached recognition. */
    listUnrecognizedPages: () => [...unrecognizedPages].sort((first, second) => first - second),

    /** Has the app recognize and cache the page's words, and resolves to the page's text. */
    async recognizePage(pdfPage) {
      const { base64, scale } = await renderPageImage(pdfDocument, { pdfPage, ...RECOGNITION_IMAGE });
      await host.call('recognizePage', { pdfPage, base64, scale });
      unrecognizedPages.delete(pdfPage);
      return readPageText(pdfPage);
    },
  };
}
