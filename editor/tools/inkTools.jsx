import { appendInkPoint } from '../../model/ink/sampling';
import { createStrokeGeometry } from '../../model/items/stroke';
import { InkOptions } from '../components/InkOptions';

/** Collects the same points as the live ink on the UI thread, and commits them as one stroke. */
function startInkGesture(editor, startSample) {
  const tool = editor.getTool().id;
  const { color, width } = editor.getToolOptions();
  const createdAt = editor.adapters.clock.now();
  const points = [];
  appendInkPoint(points, startSample, false);

  return {
    onMove: (sample) => appendInkPoint(points, sample, false),
    onEnd(sample) {
      appendInkPoint(points, sample, true);
      editor.addItem({ type: 'stroke', tool, color, createdAt, ...createStrokeGeometry(points, width) });
    },
  };
}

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
