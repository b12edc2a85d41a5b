import { loadPdfLib } from './loadPdfLib';
import { AppError } from '../../../utils/AppError';
import { runWithTimeout } from '../../../utils/runWithTimeout';

/** The engines round page sizes. On paper this much taller, no drawing spills onto a second page. */
const EXTRA_HEIGHT_RATIO = 1.03;
/** expo-print never settles if iOS terminates its web view. */
const PRINT_TIMEOUT_MS = 120_000;

async function printHtml(printer, job) {
  try {
    return await runWithTimeout(printer.printToPdf(job), {
      timeoutMs: PRINT_TIMEOUT_MS,
      code: 'print-failed',
      description: 'printToPdf',
    });
  } catch (error) {
    throw new AppError('print-failed', `cannot print ${job.width}×${job.height} pt pages: ${error.message}`);
  }
}

/** Prints a batch of `printNotebookPages`, and appends its pages to `pdf`, cut to exactly `size`. */
export async function appendPrintedPages(pdf, printer, { html, size, pageCount }) {
  const bytes = await printHtml(printer, {
    html,
    width: size.w,
    height: Math.ceil(size.h * EXTRA_HEIGHT_RATIO),
  });
  const printedPdf = await loadPdfLib().PDFDocument.load(bytes);
  // iOS may add one blank page at the end.
  if (![pageCount, pageCount + 1].includes(printedPdf.getPageCount()))
    throw new AppError(
      'print-failed',
      `expected ${pageCount} printed pages, got ${printedPdf.getPageCount()}`,
    );

  for (const page of await pdf.copyPages(printedPdf, printedPdf.getPageIndices().slice(0, pageCount))) {
    const { y, height } = page.getMediaBox();
    pdf.addPage(page);
    page.translateContent(0, size.h - y - height);
    page.setMediaBox(0, 0, size.w, size.h);
    page.setCropBox(0, 0, size.w, size.h);
  }
}
