import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';

/** A row of exclusive `modes` (`[{value, label, icon?}]`) in a tool's options. An icon replaces the label. */
export function ModeOptions({ modes, selectedValue, onSelect }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {modes.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'capsule' : 'capsuleIcon';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.capsuleText }]}>
              {icon ? (
                <Icon name={icon} color={color} />
              ) : (
                <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                  {label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: 6 },
  option: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { height: 32, justifyContent: 'center', paddingHorizontal: SPACING.md, borderRadius: RADII.pill },
});
