import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { createStylesHook } from '../context/ThemeContext';
import { CAPSULE_CLEARANCE, RADII, SPACING } from '../theme/metrics';

/** Fills its parent with what happened and, as `children`, the next step. `illustration` replaces the icon. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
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
      {children && <View style={styles.actions}>{children}</View>}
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
  iconTile: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    backgroundColor: colors.designTint,
  },
  text: { maxWidth: 340, gap: 6 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 400, gap: 10 },
}));
