/** Prints one empty page of the requested size for each drawing. The end-to-end tests print real content. */
export function createTestPrinter() {
  return {
    printToPdf: jest.fn(async ({ html, width, height }) => {
      const pdf = await require('@cantoo/pdf-lib').PDFDocument.create();
      html.match(/<svg/g).forEach(() => pdf.addPage([width, height]));
      return pdf.save();
    }),
  };
}
