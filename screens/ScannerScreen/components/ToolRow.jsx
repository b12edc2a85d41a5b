import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';

/** An icon above its label. With a boolean `isOn`, it is a switch. */
export function ToolButton({ icon, label, isOn, ...touchableProps }) {
  const color = isOn ? 'accentText' : 'text';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      {...touchableProps}
      style={styles.button}
    >
      <Icon name={icon} size={26} color={color} />
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ToolRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
