/** The library is large, so it loads on the first PDF export and not at launch. */
export function loadPdfLib() {
  return require('@cantoo/pdf-lib');
}
