import { AppError } from '../../utils/AppError';
import { decodeLatin1 } from '../../utils/bytes';

/** pdf.js allocates a buffer of the file's full length in its worker. */
export const MAX_PDF_BYTE_COUNT = 250_000_000;
export const MAX_PDF_PAGE_COUNT = 5000;
/** Readers accept other bytes before the header, and padding or a web page after the end marker. */
const HEAD_BYTE_COUNT = 1024;
const TAIL_BYTE_COUNT = 262_144;

export function assertByteCount(byteCount) {
  if (byteCount === 0) throw new AppError('pdf-empty', 'byteCount is 0');
  if (byteCount > MAX_PDF_BYTE_COUNT) {
    throw new AppError('pdf-too-large', `byteCount ${byteCount} exceeds ${MAX_PDF_BYTE_COUNT}`, {
      byteCount,
    });
  }
}

export function assertPageCount(pageCount) {
  if (pageCount > MAX_PDF_PAGE_COUNT) {
    throw new AppError('pdf-too-many-pages', `pageCount ${pageCount} exceeds ${MAX_PDF_PAGE_COUNT}`, {
      pageCount,
    });
  }
}

/** Checks both ends of the file at `path`. pdf.js would open a truncated file and show blank pages. */
export async function assertCompletePdf(fileStore, path) {
  const byteCount = await fileStore.getSize(path);
  assertByteCount(byteCount);
  const readLatin1 = async (offset, length) => decodeLatin1(await fileStore.readRange(path, offset, length));

  if (!(await readLatin1(0, HEAD_BYTE_COUNT)).includes('%PDF-')) {
    throw new AppError('pdf-wrong-type', `${path} has no %PDF- header`);
  }
  const tail = await readLatin1(Math.max(0, byteCount - TAIL_BYTE_COUNT), TAIL_BYTE_COUNT);
  const endOffset = Math.max(tail.lastIndexOf('startxref'), tail.lastIndexOf('%%EOF'));
  if (endOffset < 0 || /\d obj\b/.test(tail.slice(endOffset))) {
    throw new AppError('pdf-truncated', `${path} has no end marker after its last object`);
  }
}
