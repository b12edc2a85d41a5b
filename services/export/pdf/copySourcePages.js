import { loadPdfLib } from './loadPdfLib';
import { AppError } from '../../../utils/AppError';

/** pdf-lib holds a whole source in memory, more than twice over. */
export const MAX_SOURCE_MEGABYTE_COUNT = 50;
/** Through these entries, copying one page would copy other pages or scripts with it. */
const EXCLUDED_PAGE_KEYS = ['AA', 'B'];
const EXCLUDED_ANNOTATION_KEYS = ['AA', 'Dest', 'IRT', 'P', 'Parent', 'Popup'];

function detachPage({ node }) {
  const { PDFDict, PDFName } = loadPdfLib();
  const deleteKeys = (dictionary, keys) => keys.forEach((key) => dictionary.delete(PDFName.of(key)));
  const annotations = (node.Annots()?.asArray() ?? []).map((entry) => node.context.lookup(entry));
  deleteKeys(node, EXCLUDED_PAGE_KEYS);
  for (const annotation of annotations.filter((entry) => entry instanceof PDFDict)) {
    const action = annotation.lookup(PDFName.of('A'));
    const isWebLink = action instanceof PDFDict && action.lookup(PDFName.of('S')) === PDFName.of('URI');
    deleteKeys(annotation, isWebLink ? EXCLUDED_ANNOTATION_KEYS : [...EXCLUDED_ANNOTATION_KEYS, 'A']);
    if (isWebLink) deleteKeys(action, ['Next']);
  }
}

async function readSource(fileStore, fileUri) {
  const byteCount = await fileStore.getSize(fileUri);
  if (byteCount === null) throw new AppError('source-missing', `${fileUri} is not on this device`);
  if (byteCount > MAX_SOURCE_MEGABYTE_COUNT * 1024 * 1024)
    throw new AppError(
      'source-too-large',
      `${fileUri} has ${byteCount} bytes, over ${MAX_SOURCE_MEGABYTE_COUNT} MB`,
    );
  return fileStore.readBytes(fileUri);
}

/**
 * Resolves to copies, for `pdf`, of the 1-based `pageNumbers` of the file `fileUri`. Rejects with
 * `source-missing`, `source-too-large`, `source-locked` or `source-unreadable`.
 */
export async function copySourcePages(pdf, { fileStore, fileUri, password, pageNumbers }) {
  const bytes = await readSource(fileStore, fileUri);
  try {
    // The empty password opens a file that has only an owner password.
    const source = await loadPdfLib().PDFDocument.load(bytes, {
      password: password ?? '',
      updateMetadata: false,
    });
    const pageIndices = pageNumbers.map((pageNumber) => pageNumber - 1);
    pageIndices.forEach((index) => detachPage(source.getPage(index)));
    return await pdf.copyPages(source, pageIndices);
  } catch (error) {
    // pdf-lib has no error class or code for a wrong password.
    const code = /password/i.test(error.message) ? 'source-locked' : 'source-unreadable';
    throw new AppError(code, `cannot copy pages of ${fileUri}: ${error.message}`);
  }
}
