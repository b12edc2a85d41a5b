import { degrees, PDFDocument, PDFName, PDFString, StandardFonts } from '@cantoo/pdf-lib';

import { createTextbookPdf } from '../../../dev/samples/textbook/createTextbookPdf';

const PHRASE = 'offset crop box';
/** Courier at 20 pt is 12 pt per character, so the phrase covers x 200 to 380 and y 496 to 514. */
const PHRASE_OPTIONS = { x: 200, y: 500, size: 20 };
/** That box as displayed, for the CropBox of x 50 to 550 and y 90 to 730. */
const BOXES_BY_ROTATION = {
  0: [150, 216, 330, 234],
  90: [406, 150, 424, 330],
  180: [170, 406, 350, 424],
  270: [216, 170, 234, 350],
};

/** Resolves to `{bytes, entry}`: one phrase at four rotations with an offset CropBox, and its manifest entry. */
export async function generateRotatedPdf() {
  const pdf = await PDFDocument.create();
  const font = pdf.embedStandardFont(StandardFonts.Courier);
  const phrases = Object.entries(BOXES_BY_ROTATION).map(([rotation, bbox], index) => {
    const page = pdf.addPage([600, 800]);
    page.drawText(PHRASE, { ...PHRASE_OPTIONS, font });
    page.drawText('This line is here to make it a page of text.', { x: 80, y: 200, size: 14, font });
    page.setCropBox(50, 90, 500, 640);
    page.setRotation(degrees(Number(rotation)));
    return { text: PHRASE, page: index + 1, bbox, displaySize: index % 2 === 0 ? [500, 640] : [640, 500] };
  });
  return { bytes: await pdf.save(), entry: { pageCount: phrases.length, hasText: true, phrases } };
}

export async function generateProtectedPdf(userPassword) {
  const pdf = await PDFDocument.load((await createTextbookPdf()).bytes);
  pdf.encrypt({ userPassword, ownerPassword: 'owner' });
  return pdf.save();
}

/** A PDF that would show an alert when it opens and when any point of its page is tapped. */
export async function generateScriptedPdf() {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([400, 400]);
  const action = pdf.context.obj({ S: 'JavaScript', JS: PDFString.of('app.alert("script ran")') });
  page.drawText('A worksheet that checks its answers with a script', { x: 20, y: 300, size: 14 });
  pdf.catalog.set(PDFName.of('OpenAction'), action);
  page.node.addAnnot(
    pdf.context.register(pdf.context.obj({ Subtype: 'Link', Rect: [0, 0, 400, 400], A: action })),
  );
  return pdf.save();
}

function renderLinesImage(page, lines) {
  return page.evaluate((texts) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1000, height: 400 });
    const context = canvas.getContext('2d');
    context.font = '48px serif';
    texts.forEach((text, index) => context.fillText(text, 80, 160 + index * 80));
    return canvas.toDataURL();
  }, lines);
}

/** A PDF with one page for each of `lineLists`, whose only content is a picture drawn by the browser `page`. */
export async function generateScannedPdf(page, ...lineLists) {
  const pdf = await PDFDocument.create();
  for (const lines of lineLists) {
    const image = await pdf.embedPng(await renderLinesImage(page, lines));
    pdf.addPage([120, 170]).drawImage(image, { y: 122, width: 120, height: 48 });
  }
  return pdf.save();
}

/** A PDF that shows "日本語" in Shift JIS, with a font that has neither an embedded file nor a descriptor. */
export async function generateJapanesePdf() {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const { node } = pdf.addPage([200, 100]);
  const CIDSystemInfo = { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1'), Supplement: 2 };
  const fontFields = { Type: 'Font', BaseFont: 'HeiseiMin-W3' };
  const DescendantFonts = [{ ...fontFields, Subtype: 'CIDFontType2', CIDSystemInfo }];
  const font = context.obj({ ...fontFields, Subtype: 'Type0', Encoding: '90ms-RKSJ-H', DescendantFonts });
  node.setFontDictionary(PDFName.of('Mincho'), context.register(font));
  node.addContentStream(context.register(context.stream('BT /Mincho 20 Tf 20 50 Td <93FA967B8CEA> Tj ET')));
  return pdf.save();
}
