import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FadeView } from './FadeView';
import { useCurrentOverlay } from '../context/OverlaysContext';
import { createStylesHook } from '../context/ThemeContext';
import { RADII, SHADOWS, SPACING } from '../theme/metrics';
import { useHardwareBack } from './hooks/useHardwareBack';

/**
 * A centered card above the keyboard. Render it from a component passed to `showOverlay`.
 * The backdrop and the back button close it, or call `onRequestClose` if that is given.
 * With `ignoresBackdrop`, only the back button does.
 */
export function Dialog({ title, message, onRequestClose, ignoresBackdrop, children }) {
  const { close, isClosing } = useCurrentOverlay();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const requestClose = onRequestClose ?? (() => close());
  useHardwareBack(requestClose, !isClosing);

  return (
    <FadeView isVisible={!isClosing} style={styles.scrim}>
      <KeyboardAvoidingView behavior="padding" style={[styles.area, { paddingTop: insets.top }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={styles.scrollContent}
        >
          <Pressable
            testID="dialog-backdrop"
            accessible={false}
            focusable={false}
            disabled={ignoresBackdrop}
            onPress={() => requestClose()}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.card}>
            <View style={styles.text}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </FadeView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  area: { flex: 1 },
  scrollContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.lg,
    padding: SPACING.xl,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
  },
  text: { gap: SPACING.sm, paddingTop: SPACING.xs },
}));
