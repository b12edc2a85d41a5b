import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { useLayout } from './hooks/useLayout';
import { Icon } from './Icon';
import { createStylesHook } from '../context/ThemeContext';
import { CAPSULE_CLEARANCE, RADII, SPACING } from '../theme/metrics';

/** Fills its parent with what happened and, as `children`, the next step. `illustration` replaces the icon. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const { isLandscapePhone } = useLayout();
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isLandscapePhone && styles.sideBySide]}
    >
      <View style={styles.summary}>
        {illustration ?? (
          <View style={styles.iconTile}>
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
      {children && <View style={[styles.actions, isLandscapePhone && styles.sideActions]}>{children}</View>}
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
  sideBySide: { flexDirection: 'row', gap: SPACING.xxl, paddingTop: 0, paddingBottom: SPACING.xxl },
  summary: { maxWidth: 340, flexShrink: 1, alignItems: 'center', gap: SPACING.xl },
  iconTile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    backgroundColor: colors.designTint,
  },
  text: { gap: 6 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 400, gap: 10 },
  sideActions: { width: '55%' },
}));
