/** React Native does not synthesize weights for bundled fonts, so each weight is its own family. */
export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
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

/** Font scale limit for text in bars of fixed height. */
export const MAX_BAR_FONT_SCALE = 1.3;
