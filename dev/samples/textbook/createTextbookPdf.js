import { PDFDocument, setWordSpacing, StandardFonts } from '@cantoo/pdf-lib';

import { addLink, addOutline, addPageLabels } from './addNavigation';
import { SECTIONS } from './chapter';
import { FIGURES } from './figures';
import { createQuad } from '../../../model/pdf/passages';

const PAGE_SIZE = [420, 640];
const MARGIN = 36;
const TEXT_WIDTH = PAGE_SIZE[0] - 2 * MARGIN;
const FONT_SIZE = 14.5;
const LINE_HEIGHT = 21;
const PARAGRAPH_GAP = 10;
const FIRST_PAGE_NUMBER = 141;
const CHAPTER_TITLE = '6 Heat and work';

/** Sums the characters' widths, because pdf-lib measures with kerning but draws without it. */
function measureText(text, font) {
  return [...text].reduce((width, character) => width + font.widthOfTextAtSize(character, FONT_SIZE), 0);
}

function wrapText(text, font) {
  const [firstWord, ...words] = text.split(' ');
  const lines = [firstWord];
  for (const word of words) {
    const fitsLine = measureText(`${lines.at(-1)} ${word}`, font) <= TEXT_WIDTH;
    lines.push(fitsLine ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}

/** Draws a justified paragraph below `top`, and returns the quad of each line. */
function drawParagraph(page, font, text, top) {
  return wrapText(text, font).map((line, index, lines) => {
    const naturalWidth = measureText(line, font);
    const width = index === lines.length - 1 ? naturalWidth : TEXT_WIDTH;
    const y = top - FONT_SIZE - index * LINE_HEIGHT;
    page.pushOperators(setWordSpacing((width - naturalWidth) / Math.max(1, line.split(' ').length - 1)));
    page.drawText(line, { x: MARGIN, y, size: FONT_SIZE, font });
    return createQuad({ x: MARGIN, y: y - 4, w: width, h: FONT_SIZE + 2 });
  });
}

/** Adds the page of a section, and returns it with the `Passage` of each paragraph. */
function addSectionPage(pdf, fonts, { title, blocks }, sectionIndex) {
  const page = pdf.addPage(PAGE_SIZE);
  const pageFields = { pdfPage: pdf.getPageCount(), pageLabel: String(FIRST_PAGE_NUMBER + sectionIndex) };
  const passages = [];
  let top = 572;
  let textOffset = title.length;
  page.drawText(title, { x: MARGIN, y: 588, size: 19, font: fonts.bold });
  for (const block of blocks) {
    if (block.figure) {
      FIGURES[block.figure].draw(page, fonts, top);
      top -= FIGURES[block.figure].height;
    } else {
      const quads = drawParagraph(page, fonts.regular, block, top);
      passages.push({ ...pageFields, quads, continuations: [], text: block, textOffset });
      top -= quads.length * LINE_HEIGHT + PARAGRAPH_GAP;
      textOffset += block.length;
    }
  }
  page.drawText(pageFields.pageLabel, { x: 202, y: 24, size: 11, font: fonts.regular });
  return { title, page, passages };
}

function drawTitlePage(page, fonts, sections) {
  const links = [
    ...sections.map(({ title, page: targetPage }) => ({ text: title, targetPage })),
    { text: 'Worked answers online', url: 'https://example.org/answers' },
  ];
  page.drawText(CHAPTER_TITLE, { x: MARGIN, y: 540, size: 32, font: fonts.bold });
  links.forEach(({ text, ...target }, index) => {
    const y = 480 - index * 36;
    page.drawText(text, { x: MARGIN, y, size: 16, font: target.url ? fonts.italic : fonts.regular });
    addLink(page, [MARGIN, y - 10, MARGIN + TEXT_WIDTH, y + 22], target);
  });
}

/** Resolves to the `bytes` of a textbook chapter with an outline, page labels and links, and its `passages`. */
export async function createTextbookPdf() {
  const pdf = await PDFDocument.create();
  const fonts = {
    regular: pdf.embedStandardFont(StandardFonts.TimesRoman),
    bold: pdf.embedStandardFont(StandardFonts.TimesRomanBold),
    italic: pdf.embedStandardFont(StandardFonts.TimesRomanItalic),
  };
  const titlePage = pdf.addPage(PAGE_SIZE);
  const sections = SECTIONS.map((section, index) => addSectionPage(pdf, fonts, section, index));
  drawTitlePage(titlePage, fonts, sections);
  addOutline(pdf, [{ title: CHAPTER_TITLE, page: titlePage, children: sections }]);
  addPageLabels(pdf, FIRST_PAGE_NUMBER);
  return {
    bytes: await pdf.save(),
    pageCount: pdf.getPageCount(),
    passages: sections.flatMap((section) => section.passages),
  };
}
