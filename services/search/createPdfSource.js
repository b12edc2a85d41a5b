import { createPdfPageDocument } from '../../model/search/documents';

/** An interruption loses the work on at most this many pages. */
export const PAGES_PER_SHARD = 100;

/** Returns the `SearchSource` of the pages of imported PDFs. */
export function createPdfSource(pdf) {
  /** Returns one part for the pages of a range that already have text, and one that recognizes the others. */
  function createRangeParts(pdfDoc, { firstPage, lastPage, recognizedCount, signal }) {
    const name = `${pdfDoc.id}-${String(firstPage).padStart(5, '0')}`;
    // The file never changes, but a recognized page moves from the second part to the first.
    const fingerprint = [pdfDoc.fileUri, pdfDoc.name, recognizedCount].join();
    const createDocuments = (pages) => pages.map((page) => createPdfPageDocument(pdfDoc, page));
    let scannedPages = null;

    async function loadTextDocuments() {
      const pages = await pdf.readPageTexts(pdfDoc, { firstPage, lastPage, signal });
      scannedPages = pages.filter((page) => page.needsRecognition);
      return createDocuments(pages.filter((page) => !page.needsRecognition));
    }

    async function loadScanDocuments() {
      if (!scannedPages) await loadTextDocuments();
      if (scannedPages.length === 0) return [];
      return createDocuments(await pdf.recognizePages(pdfDoc, scannedPages, signal));
    }

    return {
      textPart: { name, fingerprint, loadDocuments: loadTextDocuments },
      scanPart: { name: `${name}-scans`, fingerprint, loadDocuments: loadScanDocuments },
    };
  }

  async function listRanges(pdfDoc, signal) {
    const recognizedPages = await pdf.recognitions.listRecognizedPages(pdfDoc.fileUri);
    return Array.from({ length: Math.ceil(pdfDoc.pageCount / PAGES_PER_SHARD) }, (_, shardIndex) => {
      const firstPage = shardIndex * PAGES_PER_SHARD + 1;
      const lastPage = Math.min(firstPage + PAGES_PER_SHARD - 1, pdfDoc.pageCount);
      const recognizedCount = recognizedPages.filter((page) => page >= firstPage && page <= lastPage).length;
      return createRangeParts(pdfDoc, { firstPage, lastPage, recognizedCount, signal });
    });
  }

  return {
    name: 'pdf',
    rank: 2,
    delayMs: 3000,
    async listParts(session, { signal }) {
      const pdfDocs = session.getRecords('pdfDoc');
      const ranges = (await Promise.all(pdfDocs.map((pdfDoc) => listRanges(pdfDoc, signal)))).flat();
      // Recognition is slow, so it comes last.
      return [...ranges.map(({ textPart }) => textPart), ...ranges.map(({ scanPart }) => scanPart)];
    },
  };
}
