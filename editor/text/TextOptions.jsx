import { Icon } from '../../components/Icon';
import { ColorOptions, OptionButton, OptionDivider } from '../components/InkOptions';
import { PEN_COLORS } from '../tools/inkTools';

const FONT_SIZES = [
  { label: 'Small', fontSize: 14, iconSize: 14 },
  { label: 'Medium', fontSize: 20, iconSize: 19 },
  { label: 'Large', fontSize: 32, iconSize: 25 },
];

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
