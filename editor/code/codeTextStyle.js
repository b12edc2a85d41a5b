import { FONT_FAMILIES } from '../../theme/typography';

/** Without contextual alternates, the font shows `!=` and `=>` as they are typed. */
export const CODE_TEXT_STYLE = {
  fontFamily: FONT_FAMILIES.monospace,
  fontSize: 14,
  fontVariant: ['no-contextual'],
};
