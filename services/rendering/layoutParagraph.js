import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '../../theme/typography';

export const DEFAULT_LINE_HEIGHT_RATIO = 1.35;
const ELLIPSIS = '…';
const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
/** Matches text whose first letter is in a right-to-left script (Hebrew to Arabic, and their presentation forms). */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;
/** Decides whether the fallback font for Han characters has Chinese, Japanese or Korean forms. */
const DEVICE_LOCALE = new Intl.DateTimeFormat().resolvedOptions().locale;

/** Skia draws a control character as a box, and ends the text at a null. The length of `text` is kept. */
function replaceControlCharacters(text) {
  return text.replace(/\r(?!\n)|[\v\f\u0085\u2028\u2029]/g, '\n').replace(/(?!\n)\p{Cc}/gu, ' ');
}

/** Returns the laid-out Skia paragraph for a text draw command. The caller disposes it. */
export function layoutParagraph(command, fontProvider) {
  const { text, width, fontSize, lineHeight, font = 'regular', color = '#000000', align, maxLines } = command;
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TEXT_ALIGNMENTS[align] ?? TextAlign.Start,
      textDirection: RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
      ...(maxLines && { maxLines, ellipsis: ELLIPSIS }),
    },
    fontProvider,
  );
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: [FONT_FAMILIES[font], FONT_FAMILIES.monospace],
    fontSize,
    heightMultiplier: lineHeight ? lineHeight / fontSize : DEFAULT_LINE_HEIGHT_RATIO,
    halfLeading: true,
    locale: DEVICE_LOCALE,
  });
  builder.addText(replaceControlCharacters(text));
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}

/**
 * Returns `{isRightToLeft, isWrapped, lines}` for a text draw command, as Skia breaks it. Each line is
 * `{text, left, width, baseline}`, measured from the command's `x` and `y`.
 */
export function layoutTextLines(command, fontProvider) {
  const { text } = command;
  const paragraph = layoutParagraph(command, fontProvider);
  const metrics = paragraph.getLineMetrics();
  paragraph.dispose();
  const lines = metrics.map(({ startIndex, endExcludingWhitespaces, left, width, baseline }) => ({
    text: text.slice(startIndex, endExcludingWhitespaces).trimEnd(),
    left,
    width,
    baseline,
  }));
  const isTruncated = lines.length > 0 && text.slice(metrics.at(-1).endIndex).trim() !== '';
  if (isTruncated) lines.at(-1).text += ELLIPSIS;
  return {
    isRightToLeft: RIGHT_TO_LEFT_PATTERN.test(text),
    isWrapped: metrics.slice(0, -1).some(({ isHardBreak }) => !isHardBreak),
    lines,
  };
}
