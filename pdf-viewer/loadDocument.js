import { toByteArray } from 'base64-js';
import { getDocument, PDFWorker, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { createBatchingPort } from './createBatchingPort';
import { HostRangeTransport } from './HostRangeTransport';
import { AppError } from '../utils/AppError';

/** Opening a flat page tree reads one chunk per page, so a large chunk would read most of the file. */
const CHUNK_BYTE_COUNT = 2 * 1024;

const worker = new PDFWorker({
  port: createBatchingPort(window.pdfWorkerPort),
  verbosity: VerbosityLevel.ERRORS,
});

/** Returns a file of pdfjs-dist that `scripts/buildPdfViewer.mjs` inlined. */
function readResource(path) {
  return toByteArray(document.getElementById(path).textContent);
}

class CMapReaderFactory {
  fetch = async ({ name }) => ({ cMapData: readResource(`cmaps/${name}.bcmap`), isCompressed: true });
}

class StandardFontDataFactory {
  fetch = async ({ filename }) => readResource(`standard_fonts/${filename}`);
}

class WasmFactory {
  fetch = async ({ filename }) => readResource(`wasm/${filename}`);
}

/** Resolves to the pdf.js document, or rejects with `pdf-password-required` or `pdf-damaged`. */
export async function loadDocument({ host, byteCount, password }) {
  const loadingTask = getDocument({
    worker,
    password,
    range: new HostRangeTransport(host, byteCount),
    rangeChunkSize: CHUNK_BYTE_COUNT,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
    CMapReaderFactory,
    StandardFontDataFactory,
    WasmFactory,
  });
  try {
    const pdfDocument = await loadingTask.promise;
    await pdfDocument.getPage(1);
    return pdfDocument;
  } catch (error) {
    await loadingTask.destroy();
    throw new AppError(
      error.name === 'PasswordException' ? 'pdf-password-required' : 'pdf-damaged',
      error.message,
    );
  }
}

/** Resolves to the printed number of each page, or its physical number where it has none. */
export async function readPageLabels(pdfDocument) {
  const labels = await pdfDocument.getPageLabels();
  return Array.from({ length: pdfDocument.numPages }, (_, index) => labels?.[index] || String(index + 1));
}
