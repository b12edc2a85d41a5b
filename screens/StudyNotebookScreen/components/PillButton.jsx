import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

/** A text button inside a `Capsule`. */
export function PillButton({ icon, text, color = 'capsuleText', style, ...touchableProps }) {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
