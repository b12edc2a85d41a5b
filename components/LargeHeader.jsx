import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';

/** The header of a tab. `center` shares the row with the title, and `children` are its trailing buttons. */
export function LargeHeader({ title, center, children }) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {center && <View style={styles.center}>{center}</View>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { flex: 1 },
  center: { flex: 1.8 },
});
