import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useTheme } from '../context/ThemeContext';
import { RADII, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

/** A short status in white on the palette color `background`. */
export function Badge({ label, background = 'accentFill' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <AppText
        variant="badge"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, borderRadius: RADII.pill },
  label: { textTransform: 'uppercase' },
});
