import { startInkGesture } from './startInkGesture';
import { InkOptions } from '../components/InkOptions';

export const PEN_COLORS = ['black', 'blue', 'red', 'green', 'orange'];
export const PEN_WIDTHS = [1.5, 3, 6];

export const penTool = {
  id: 'pen',
  label: 'Pen',
  icon: 'pen',
  drawsInk: true,
  defaultOptions: { color: 'black', width: 3 },
  Options: (props) => <InkOptions {...props} colors={PEN_COLORS} widths={PEN_WIDTHS} />,
  startGesture: startInkGesture,
};

export const highlighterTool = {
  id: 'highlighter',
  label: 'Highlighter',
  icon: 'marker',
  drawsInk: true,
  defaultOptions: { color: 'yellow', width: 20 },
  Options: (props) => (
    <InkOptions {...props} colors={['yellow', 'green', 'blue', 'red', 'orange']} widths={[12, 20, 32]} />
  ),
  startGesture: startInkGesture,
};
