/** Returns the `TextBlock` that quotes a link or highlight in `pdfDoc`. A marked area may have no text. */
export function createPassageBlock({ text, pageLabel }, pdfDoc) {
  const source = `${pdfDoc.name}, p. ${pageLabel}`;
  return text.trim() ? { kind: 'quote', text, source } : { kind: 'note', text: `Area marked in ${source}` };
}
