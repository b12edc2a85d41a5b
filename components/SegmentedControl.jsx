import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import { RADII, SPACING } from '../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { useLayout } from './hooks/useLayout';

/** `options` is `[{value, label}]`. `background` is a key of the color palette. */
export function SegmentedControl({ options, value, onChange, background = 'surfaceInset', style }) {
  const { colors } = useTheme();
  const { isLargeText } = useLayout();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[background] }, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { flexBasis: isLargeText ? 'auto' : 0 },
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'background' : 'text'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
