import { createPdfPageDocument } from '../../model/search/documents';
import { runWithTimeout } from '../../utils/runWithTimeout';

/** An interruption loses the work on at most this many pages. */
export const PAGES_PER_SHARD = 100;
const READ_TIMEOUT = { timeoutMs: 180_000, code: 'pdf-timeout', description: 'reading PDF text' };

/** Returns the `SearchSource` of the pages of imported PDFs. */
export function createPdfSource(pdf) {
  async function loadDocuments(pdfDoc, options) {
    const pages = await runWithTimeout(pdf.readPageTexts(pdfDoc, options), READ_TIMEOUT);
    return pages.map((page) => createPdfPageDocument(pdfDoc, page));
  }

  async function listPdfParts(pdfDoc, signal) {
    // The file never changes, but a scanned page gains text when it is first viewed.
    const recognizedPages = await pdf.recognitions.listRecognizedPages(pdfDoc.fileUri);
    return Array.from({ length: Math.ceil(pdfDoc.pageCount / PAGES_PER_SHARD) }, (_, shardIndex) => {
      const firstPage = shardIndex * PAGES_PER_SHARD + 1;
      const lastPage = Math.min(firstPage + PAGES_PER_SHARD - 1, pdfDoc.pageCount);
      const recognizedCount = recognizedPages.filter((page) => page >= firstPage && page <= lastPage).length;
      return {
        name: `${pdfDoc.id}-${String(firstPage).padStart(5, '0')}`,
        fingerprint: [pdfDoc.fileUri, pdfDoc.name, recognizedCount].join(),
        loadDocuments: () => loadDocuments(pdfDoc, { firstPage, lastPage, signal }),
      };
    });
  }

  return {
    name: 'pdf',
    rank: 2,
    delayMs: 3000,
    async listParts(session, { signal }) {
      const pdfDocs = session.getRecords('pdfDoc');
      return (await Promise.all(pdfDocs.map((pdfDoc) => listPdfParts(pdfDoc, signal)))).flat();
    },
  };
}
