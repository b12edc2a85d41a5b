import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';

const COLOR_LABELS = {
  black: 'Ink',
  blue: 'Blue',
  red: 'Red',
  green: 'Green',
  orange: 'Orange',
  yellow: 'Yellow',
  pink: 'Pink',
};
const WIDTH_PRESENTATIONS = [
  { label: 'Thin', dotSize: 5 },
  { label: 'Medium', dotSize: 9 },
  { label: 'Thick', dotSize: 14 },
];

/** One choice of a tool's options. A ring around `children` marks the selected one. */
export function OptionButton({ label, isSelected, onPress, size = 22, ringColor = 'capsuleText', children }) {
  const { colors } = useTheme();
  const ringStyle = {
    width: size + 10,
    height: size + 10,
    borderColor: isSelected ? colors[ringColor] : 'transparent',
  };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.ring, ringStyle]}>{children}</View>
    </Touchable>
  );
}

export function OptionDivider() {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.capsuleBorder }]} />;
}

function Dot({ size, color, style }) {
  return (
    <View style={[{ width: size, height: size, borderRadius: RADII.pill, backgroundColor: color }, style]} />
  );
}

function ColorSwatch({ color, palette = 'ink', size = 22, ...optionProps }) {
  const { colors } = useTheme();
  // Without it, black ink is barely visible on the dark capsule.
  const outlineStyle = color === 'black' && { borderWidth: 1, borderColor: colors.capsuleIcon };
  return (
    <OptionButton {...optionProps} label={COLOR_LABELS[color]} size={size}>
      <Dot size={size} color={colors[palette][color]} style={outlineStyle} />
    </OptionButton>
  );
}

/** Three choices of `options.width`, from `widths`. */
export function WidthOptions({ widths, options, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {widths.map((width, index) => (
        <OptionButton
          key={width}
          label={WIDTH_PRESENTATIONS[index].label}
          isSelected={width === options.width}
          onPress={() => onChange({ width })}
        >
          <Dot size={WIDTH_PRESENTATIONS[index].dotSize} color={colors.capsuleIcon} />
        </OptionButton>
      ))}
    </View>
  );
}

/** The choices of `options.color`, from the keys `colors` of a `palette`: 'ink' by default, or 'sticky'. */
export function ColorOptions({ colors, options, onChange, ...swatchProps }) {
  return colors.map((color) => (
    <ColorSwatch
      key={color}
      {...swatchProps}
      color={color}
      isSelected={color === options.color}
      onPress={() => onChange({ color })}
    />
  ));
}

/** The choices of `options.color` and `options.width`. */
export function InkOptions({ colors, widths, options, onChange }) {
  return (
    <>
      <ColorOptions colors={colors} options={options} onChange={onChange} />
      <OptionDivider />
      <WidthOptions widths={widths} options={options} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  option: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: RADII.pill },
  divider: { width: 1, height: 20 },
});
