import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { useLayout } from './hooks/useLayout';
import { Icon } from './Icon';
import { createStylesHook } from '../context/ThemeContext';
import { CAPSULE_CLEARANCE, RADII, SPACING } from '../theme/metrics';

/**
 * Fills its parent with what happened and, as `children`, the next step. `illustration` replaces the icon.
 * With `hasTallActions`, a landscape phone shows `children` beside the text.
 */
export function EmptyState({ icon, illustration, title, message, hasTallActions, children }) {
  const { isLandscapePhone } = useLayout();
  const styles = useStyles();
  const isSideBySide = isLandscapePhone && hasTallActions;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.container,
        isLandscapePhone && styles.short,
        isSideBySide && styles.sideBySide,
      ]}
    >
      <View style={[styles.summary, isLandscapePhone && styles.shortSummary]}>
        {illustration ?? (
          <View style={[styles.iconTile, isLandscapePhone && styles.shortIconTile]}>
            <Icon name={icon} size={38} color="accentText" />
          </View>
        )}
        <View style={styles.text}>
          <AppText role="heading" variant="title" style={styles.centered}>
            {title}
          </AppText>
          <AppText color="secondaryText" style={styles.centered}>
            {message}
          </AppText>
        </View>
      </View>
      {children && <View style={[styles.actions, isSideBySide && styles.sideActions]}>{children}</View>}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
    paddingBottom: CAPSULE_CLEARANCE + SPACING.xxl,
  },
  short: { gap: SPACING.md, paddingTop: 0, paddingBottom: SPACING.xxl },
  sideBySide: { flexDirection: 'row', gap: SPACING.xxl },
  summary: { maxWidth: 340, flexShrink: 1, alignItems: 'center', gap: SPACING.xl },
  shortSummary: { maxWidth: 520, gap: SPACING.md },
  iconTile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    backgroundColor: colors.accentTint,
  },
  shortIconTile: { width: 64, height: 64, borderRadius: 22 },
  text: { gap: 6 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 400, gap: 10 },
  sideActions: { width: '55%' },
}));
