import { Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { uniteBounds } from '../model/geometry/bounds';
import { clampNumber } from '../utils/clampNumber';
import { groupBy } from '../utils/collections';

const FONT_NAME = 'recognized';
const ASCENT = 0.8;
/** A word takes its height from this many neighbors on each side: level on a straight line, yet following a skewed one. */
const NEIGHBOR_COUNT = 2;

function buildLineItems(words, viewport) {
  const imageToPdf = Util.inverseTransform(viewport.transform);
  return words.map(({ text, bounds }, index) => {
    const neighbors = words.slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1);
    const { y, h } = uniteBounds(neighbors.map((word) => word.bounds));
    const nextWord = words[index + 1];
    const spaceWidth = nextWord ? clampNumber(nextWord.bounds.x - bounds.x - bounds.w, 0, h / 2) : 0;
    return {
      str: nextWord ? `${text} ` : text,
      dir: 'ltr',
      fontName: FONT_NAME,
      hasEOL: !nextWord,
      width: (bounds.w + spaceWidth) / viewport.scale,
      height: h / viewport.scale,
      transform: Util.transform(imageToPdf, [h, 0, 0, -h, bounds.x, y + h * ASCENT]),
    };
  });
}

/** Returns pdf.js text content for the `words` recognized in an image of `page` rendered at `scale`. */
export function buildTextContent(page, { words, scale }) {
  const viewport = page.getViewport({ scale });
  const lines = [...groupBy(words, (word) => word.lineIndex).values()];
  return {
    items: lines.flatMap((lineWords) => buildLineItems(lineWords, viewport)),
    styles: {
      [FONT_NAME]: { fontFamily: 'sans-serif', ascent: ASCENT, descent: ASCENT - 1, vertical: false },
    },
    lang: null,
  };
}
