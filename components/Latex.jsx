import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { SvgDrawing } from './SvgDrawing';
import { useTheme } from '../context/ThemeContext';
import { typesetLatex } from '../model/math/latex/typesetLatex';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../theme/typography';

/** Italic glyphs reach a little beyond their box. */
const OVERHANG = 2;
/** In em: how far a fraction bar is above the baseline. */
const AXIS_HEIGHT = 0.25;

/** Pads a formula until its axis is in the middle, so that formulas centered in a row share a baseline. */
function getAxisCenteringStyle({ height, depth }, fontSize) {
  const imbalance = (height - 2 * (depth + AXIS_HEIGHT)) * fontSize;
  return imbalance > 0 ? { paddingBottom: imbalance } : { paddingTop: -imbalance };
}

/**
 * Typesets `latex`, in display style with `isDisplay`, or shows it as raw text if it is invalid. `isInText`
 * lowers it onto the baseline of the `AppText` that it is nested in. `label` is read by screen readers.
 */
export const Latex = memo(function Latex({
  latex,
  label = latex,
  isDisplay = false,
  isInText,
  fontSize = 17,
  color = 'text',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
}) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const layout = typesetLatex(latex, isDisplay);
  if (layout.error)
    return (
      <AppText color={color} style={styles.rawText}>
        {latex}
      </AppText>
    );

  const scaledSize = fontSize * Math.min(fontScale, maxFontSizeMultiplier);
  const width = Math.ceil(layout.width * scaledSize) + 2 * OVERHANG;
  // Text aligns the bottom of a nested view with its baseline, so the part below the baseline overflows the view.
  const inTextStyle = { width, height: (layout.height - layout.depth) * scaledSize + OVERHANG };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={isInText ? inTextStyle : getAxisCenteringStyle(layout, scaledSize)}
    >
      <View style={isInText && styles.overflowing}>
        <SvgDrawing
          width={width}
          height={Math.ceil(layout.height * scaledSize) + 2 * OVERHANG}
          commands={[
            layout.getCommand({ x: OVERHANG, y: OVERHANG, fontSize: scaledSize, color: colors[color] }),
          ]}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  rawText: { fontFamily: FONT_FAMILIES.monospace },
  overflowing: { position: 'absolute' },
});
