/** React Native does not synthesize weights or italics for bundled fonts, so each face is its own family. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  italic: 'Figtree_400Regular_Italic',
  boldItalic: 'Figtree_700Bold_Italic',
  monospace: 'JetBrainsMono_400Regular',
  handwriting: 'Caveat_600SemiBold',
};

export const TEXT_STYLES = {
  largeTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 17 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 18, letterSpacing: 0.4 },
};

export const MAX_FONT_SCALE = 2;
/** Titles grow less than body text, as the system's own do. */
export const MAX_TITLE_FONT_SCALES = { largeTitle: 1.3, title: 1.6 };
/** Font scale limit for text in bars of fixed height, and in capsules that cover the page. */
export const MAX_BAR_FONT_SCALE = 1.3;
