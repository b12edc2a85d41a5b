import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { createStylesHook } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';

const CHIP_HEIGHT = 34;

/** A toggle pill. `isInset` selects the fill for use inside a sheet. */
export function Chip({ label, icon, isSelected = false, isInset, style, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      {...touchableProps}
      style={[styles.chip, isInset && styles.inset, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  inset: { backgroundColor: colors.surfaceInset },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
