import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Capsule } from './Capsule';
import { FadeView } from './FadeView';
import { Touchable } from './Touchable';
import { useOverlays } from '../context/OverlaysContext';
import { CAPSULE_CLEARANCE, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useLayout } from './hooks/useLayout';

const TOAST_DURATION_MS = 5000;

/** Sits above the toolbar, or with `isAtTop` clear of an open sheet. */
export function Toast({ message, action, isAtTop }) {
  const { hideToast } = useOverlays();
  const { isLandscapePhone } = useLayout();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hideToast, message]);

  const bottom = insets.bottom + (isLandscapePhone ? SPACING.md : CAPSULE_CLEARANCE);
  const position = isAtTop ? { top: insets.top + SPACING.xs } : { bottom };

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <FadeView style={[styles.container, position]}>
      <Capsule role="status" style={[styles.toast, !action && styles.inert]}>
        <AppText
          variant="label"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="capsuleText"
          numberOfLines={4}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} hitSlop={SPACING.sm} style={styles.action}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} color="capsuleAccent">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Capsule>
    </FadeView>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: 50,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    borderRadius: 25,
  },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 420, marginVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
