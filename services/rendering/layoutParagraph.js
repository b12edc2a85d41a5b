import { Skia, TextAlign, TextDirection } from '@shopify/react-native-skia';

import { FONT_FAMILIES } from '../../theme/typography';

export const DEFAULT_LINE_HEIGHT_RATIO = 1.35;
const TEXT_ALIGNMENTS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };
/** Matches text whose first letter is in a right-to-left script (Hebrew to Arabic, and their presentation forms). */
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** Returns the laid-out Skia paragraph for a text draw command. The caller disposes it. */
export function layoutParagraph(command, fontProvider) {
  const { text, width, fontSize, lineHeight, font = 'regular', color = '#000000', align, maxLines } = command;
  const builder = Skia.ParagraphBuilder.Make(
    {
      textAlign: TEXT_ALIGNMENTS[align] ?? TextAlign.Start,
      textDirection: RIGHT_TO_LEFT_PATTERN.test(text) ? TextDirection.RTL : TextDirection.LTR,
      ...(maxLines && { maxLines, ellipsis: '…' }),
    },
    fontProvider,
  );
  builder.pushStyle({
    color: Skia.Color(color),
    fontFamilies: [FONT_FAMILIES[font], FONT_FAMILIES.monospace],
    fontSize,
    heightMultiplier: lineHeight ? lineHeight / fontSize : DEFAULT_LINE_HEIGHT_RATIO,
    halfLeading: true,
  });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(width);
  return paragraph;
}
