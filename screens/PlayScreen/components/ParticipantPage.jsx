import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { FadeView } from '../../../components/FadeView';
import { useLayout } from '../../../components/hooks/useLayout';
import { Icon } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/StackHeader';
import { createStylesHook } from '../../../context/ThemeContext';
import { MAX_SHEET_WIDTH, RADII, SPACING } from '../../../theme/metrics';

/** A page that the participant reads before or after a run. `children` are its buttons. */
export function ParticipantPage({ icon, caption, title, message, children }) {
  const { isLandscapePhone } = useLayout();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <StackHeader />
      <FadeView style={[styles.page, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <ScrollView contentContainerStyle={styles.content}>
          {!isLandscapePhone && (
            <View style={styles.iconTile}>
              <Icon name={icon} size={32} color="accentText" />
            </View>
          )}
          <AppText variant="label" color="accentText">
            {caption}
          </AppText>
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
        </ScrollView>
        {children}
      </FadeView>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, paddingBottom: SPACING.xxl },
  iconTile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.designTint,
  },
}));
