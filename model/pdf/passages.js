// A passage is a marked part of a PDF. Its geometry is in PDF user space (points, y increasing upward),
// which depends on neither zoom, page rotation nor CropBox.
import { getPointsBounds, uniteBounds } from '../geometry/bounds';

/**
 * @typedef {object} Passage
 * @property {number} pdfPage The 1-based physical page on which it starts.
 * @property {number[][]} quads On that page, `[x, y]` of the top left, top right, bottom left and bottom right.
 * @property {{pdfPage: number, quads: number[][]}[]} continuations Its parts on later pages.
 * @property {string} pageLabel The printed number of `pdfPage`.
 * @property {string} text
 * @property {number} textOffset Characters that precede it on `pdfPage`, which gives its reading order.
 */

/** Returns the `Passage` fields of a link or highlight. */
export function getPassage({ pdfPage, quads, continuations, pageLabel, text, textOffset }) {
  return { pdfPage, quads, continuations, pageLabel, text, textOffset };
}

/** Returns `{pdfPage, quads}` for each page that `passage` covers. */
export function listPassageSegments({ pdfPage, quads, continuations }) {
  return [{ pdfPage, quads }, ...continuations];
}

export function createQuad({ x, y, w, h }) {
  return [x, y + h, x + w, y + h, x, y, x + w, y].map((value) => Math.round(value * 100) / 100);
}

export function getQuadBounds(quad) {
  return getPointsBounds([0, 2, 4, 6].map((index) => ({ x: quad[index], y: quad[index + 1] })));
}

export function getQuadsBounds(quads) {
  return uniteBounds(quads.map(getQuadBounds));
}

function continuesLine(line, run) {
  const verticalOverlap = Math.min(line.y + line.h, run.y + run.h) - Math.max(line.y, run.y);
  const horizontalGap = Math.max(line.x, run.x) - Math.min(line.x + line.w, run.x + run.w);
  const height = Math.min(line.h, run.h);
  return verticalOverlap > height / 2 && horizontalGap < height;
}

/** Returns one quad per line for the bounds of consecutive text runs. A column gap ends a line. */
export function createLineQuads(runs) {
  const lines = [];
  for (const run of runs) {
    const isSameLine = lines.length > 0 && continuesLine(lines.at(-1), run);
    lines.push(isSameLine ? uniteBounds([lines.pop(), run]) : run);
  }
  return lines.map(createQuad);
}

/** Returns `text` as one line, with the words that were hyphenated at a line end rejoined. */
export function joinTextLines(text) {
  return text
    .replace(/(\p{Ll})[-\u00ad] *\n\s*(\p{Ll})/gu, '$1$2')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** Compares two passages of one PDF. On a page without text, the higher one comes first. */
export function compareByReadingOrder(first, second) {
  return (
    first.pdfPage - second.pdfPage ||
    first.textOffset - second.textOffset ||
    second.quads[0][1] - first.quads[0][1]
  );
}
