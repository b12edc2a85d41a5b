import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../theme/metrics';

/**
 * `label` is read by screen readers. `color` and `background` are keys of the color palette. `isFloating`
 * raises the button, for use over a page.
 */
export function IconButton({
  icon,
  label,
  size = 24,
  color = 'text',
  isFloating,
  background = isFloating ? 'surfaceRaised' : undefined,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, { backgroundColor: colors[background] }, isFloating && styles.floating, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  floating: { boxShadow: SHADOWS.card },
});
