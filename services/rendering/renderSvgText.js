import { layoutTextLines } from './layoutParagraph';
import { FONT_FAMILIES } from '../../theme/typography';

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function escapeText(text) {
  return text.replace(/[&<>]/g, (character) => ENTITIES[character]).replace(/\p{Cc}/gu, ' ');
}

function formatAnchor({ x, align }, { left, width }, isRightToLeft) {
  if (align === 'center') return `x="${x + left + width / 2}" text-anchor="middle"`;
  return `x="${x + left + (isRightToLeft ? width : 0)}"`;
}

/**
 * Returns one `<text>` element for each line that Skia lays out. Wrapped lines are held to Skia's widths, so
 * that they stay inside their item even if the print engine picks a wider fallback font.
 */
export function renderSvgText(command, fontProvider) {
  const { y, font = 'regular', fontSize, color } = command;
  const { lines, isRightToLeft, isWrapped } = layoutTextLines(command, fontProvider);
  const elements = lines
    .filter((line) => line.text)
    .map((line) => {
      const length = isWrapped ? ` textLength="${line.width}" lengthAdjust="spacingAndGlyphs"` : '';
      const position = `${formatAnchor(command, line, isRightToLeft)} y="${y + line.baseline}"`;
      return `<text xml:space="preserve" ${position}${length}>${escapeText(line.text)}</text>`;
    });
  const fontFamily = `${FONT_FAMILIES[font]}, ${FONT_FAMILIES.monospace}, sans-serif`;
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  return `<g font-family="${fontFamily}" font-size="${fontSize}" fill="${color}" direction="${direction}">${elements.join('')}</g>`;
}
