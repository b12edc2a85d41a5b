import { ModeOptions } from './ModeOptions';
import { startEraserGesture } from './startEraserGesture';
import { OptionDivider, WidthOptions } from '../components/InkOptions';

/** Diameters in view points. */
const ERASER_WIDTHS = [10, 24, 48];
const ERASER_MODES = [
  { value: 'whole', label: 'Whole stroke' },
  { value: 'split', label: 'Precise' },
];

function EraserOptions({ options, onChange }) {
  return (
    <>
      <ModeOptions
        modes={ERASER_MODES}
        selectedValue={options.mode}
        onSelect={(mode) => onChange({ mode })}
      />
      <OptionDivider />
      <WidthOptions widths={ERASER_WIDTHS} options={options} onChange={onChange} />
    </>
  );
}

export const eraserTool = {
  id: 'eraser',
  label: 'Eraser',
  icon: 'eraser',
  capturesItemTaps: true,
  defaultOptions: { mode: 'whole', width: 24 },
  Options: EraserOptions,
  startGesture: startEraserGesture,
};
