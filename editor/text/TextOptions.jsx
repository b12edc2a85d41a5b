import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { STICKY_COLOR_KEYS } from '../../model/items/sticky';
import { ColorOptions, Dot, OptionButton, OptionDivider } from '../components/InkOptions';
import { PEN_COLORS } from '../tools/inkTools';

const FONT_SIZES = [
  { label: 'Small', fontSize: 14, iconSize: 14 },
  { label: 'Medium', fontSize: 20, iconSize: 19 },
  { label: 'Large', fontSize: 32, iconSize: 25 },
];
const STICKY_COLOR_LABELS = {
  yellow: 'Yellow',
  orange: 'Orange',
  pink: 'Pink',
  green: 'Green',
  blue: 'Blue',
};

/** The choices of a text box's `color` and `fontSize`. */
export function TextOptions({ options, onChange }) {
  return (
    <>
      <ColorOptions colors={PEN_COLORS} options={options} onChange={onChange} />
      <OptionDivider />
      {FONT_SIZES.map(({ label, fontSize, iconSize }) => (
        <OptionButton
          key={label}
          label={label}
          isSelected={fontSize === options.fontSize}
          onPress={() => onChange({ fontSize })}
        >
          <Icon name="format-text-variant" size={iconSize} color="capsuleIcon" />
        </OptionButton>
      ))}
    </>
  );
}

/** The choices of a sticky's `color`. */
export function StickyOptions({ options, onChange, size = 22, ringColor }) {
  const { colors } = useTheme();
  return STICKY_COLOR_KEYS.map((color) => (
    <OptionButton
      key={color}
      label={STICKY_COLOR_LABELS[color]}
      size={size}
      ringColor={ringColor}
      isSelected={color === options.color}
      onPress={() => onChange({ color })}
    >
      <Dot size={size} color={colors.sticky[color]} />
    </OptionButton>
  ));
}
