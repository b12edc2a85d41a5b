import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { useAdapters } from '../context/AdaptersContext';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useLayout } from './hooks/useLayout';

const VARIANTS = {
  primary: { background: 'text', foreground: 'background' },
  secondary: { background: 'control', foreground: 'text' },
  danger: { background: 'danger', foreground: 'background' },
  text: { foreground: 'accentText' },
};
const COMPACT_HEIGHT = 36;

/** `children` follow the label, for a badge. A busy button shows a spinner and ignores presses. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  style,
  children,
  ...touchableProps
}) {
  const { haptics } = useAdapters();
  const { colors } = useTheme();
  const { isLandscapePhone } = useLayout();
  const { background, foreground } = VARIANTS[variant];

  function handlePress() {
    if (isBusy) return undefined;
    if (variant === 'primary' || variant === 'danger') haptics.playImpact();
    return onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={handlePress}
      hitSlop={isCompact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        isLandscapePhone && styles.short,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={isCompact ? MAX_BAR_FONT_SCALE : 2}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  short: { minHeight: MIN_TOUCH_SIZE },
  compact: { minHeight: COMPACT_HEIGHT, gap: SPACING.xs, paddingHorizontal: 14, paddingVertical: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
