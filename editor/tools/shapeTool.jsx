import { StyleSheet, View } from 'react-native';

import { PEN_COLORS, PEN_WIDTHS } from './inkTools';
import { ModeOptions } from './ModeOptions';
import { showItemPreview } from './showItemPreview';
import { constrainPoint, getDistance } from '../../model/geometry/bounds';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { createShapeGeometry, SHAPE_LABELS } from '../../model/shapes/shapeGeometry';
import { InkOptions } from '../components/InkOptions';

/** In view points. */
const MIN_DRAG_DISTANCE = 6;
const SHAPE_ICONS = {
  rect: 'square-outline',
  ellipse: 'circle-outline',
  line: 'minus',
  arrow: 'arrow-top-right',
};
const SHAPE_MODES = Object.entries(SHAPE_LABELS).map(([value, label]) => ({
  value,
  label,
  icon: SHAPE_ICONS[value],
}));

function ShapeOptions({ options, onChange }) {
  return (
    <View style={styles.options}>
      <ModeOptions
        modes={SHAPE_MODES}
        selectedValue={options.shapeType}
        onSelect={(shapeType) => onChange({ shapeType })}
      />
      <View style={styles.inkOptions}>
        <InkOptions colors={PEN_COLORS} widths={PEN_WIDTHS} options={options} onChange={onChange} />
      </View>
    </View>
  );
}

function startGesture(editor, startSample) {
  const { shapeType, color, width } = editor.getToolOptions();
  const surfaceBounds = getSurfaceBounds(editor.getSurface());
  const constrainSample = (sample) => (surfaceBounds ? constrainPoint(sample, surfaceBounds) : sample);
  const start = constrainSample(startSample);

  function getShapeFields(sample) {
    return { type: 'shape', color, width, ...createShapeGeometry(shapeType, start, constrainSample(sample)) };
  }

  return {
    onMove: (sample) => showItemPreview(editor, [getShapeFields(sample)]),
    onEnd(sample) {
      if (getDistance(start, constrainSample(sample)) * sample.scale >= MIN_DRAG_DISTANCE)
        editor.addItem(getShapeFields(sample));
      else editor.showToolHint();
    },
  };
}

export const shapeTool = {
  id: 'shape',
  label: 'Shape',
  icon: 'shape-outline',
  hint: 'Drag to draw. Tap the tool again for other shapes.',
  defaultOptions: { shapeType: 'rect', color: 'black', width: 3 },
  Options: ShapeOptions,
  startGesture,
};

const styles = StyleSheet.create({
  options: { flexShrink: 1 },
  inkOptions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
});
