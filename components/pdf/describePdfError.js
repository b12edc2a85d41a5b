import prettyBytes from 'pretty-bytes';

import { MAX_PDF_BYTE_COUNT, MAX_PDF_PAGE_COUNT } from '../../services/pdf/validatePdfFile';
import { formatCount } from '../../utils/formatting';

/** Returns the user's words for an error from importing or showing a PDF. */
export function describePdfError({ code, details }) {
  switch (code) {
    case 'pdf-empty':
      return 'The file is empty. Download it again, then import the new copy.';
    case 'pdf-wrong-type':
      return 'This file isn’t a PDF. Export it as a PDF from the app that made it, then import that.';
    case 'pdf-truncated':
      return 'The end of the file is missing, as happens when a download is cut short. Download it again.';
    case 'pdf-damaged':
      return 'The PDF is damaged and its pages can’t be read. Try another copy of it.';
    case 'pdf-too-large':
      return `The file is ${prettyBytes(details.byteCount)}, and the limit is ${prettyBytes(MAX_PDF_BYTE_COUNT)}. Split it into chapters or compress it.`;
    case 'pdf-too-many-pages':
      return `It has ${formatCount(details.pageCount, 'page')}, and the limit is ${formatCount(MAX_PDF_PAGE_COUNT, 'page')}. Split it into parts.`;
    case 'pdf-copy-failed':
      return 'The file couldn’t be copied. Check that this device has enough free storage.';
    case 'pdf-viewer-terminated':
      return 'The device ran out of memory while reading it. Close other apps, then try again.';
    default:
      return 'The file couldn’t be read. Nothing has been changed.';
  }
}
