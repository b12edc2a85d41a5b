import { findEnclosingItem } from './findEnclosingItem';
import { PEN_COLORS } from './inkTools';
import { containsPoint, expandBounds } from '../../model/geometry/bounds';
import { buildRectanglePath } from '../../model/geometry/pathData';
import { getConnectorCommands } from '../../model/items/connector';
import { getItemBounds } from '../../model/items/items';
import { getRecordType } from '../../model/records/recordTypes';
import { routeConnector } from '../../model/shapes/connectorCurve';
import { ColorOptions } from '../components/InkOptions';

/** Writing inside a shape whose shorter side is at most this long is its label. A larger shape is a group. */
const MAX_LABELED_SHAPE_SIZE = 200;

function isConnectable(item) {
  const { isSelectable, isEditorOnly } = getRecordType(item.type);
  return item.type !== 'connector' && isSelectable && !isEditorOnly;
}

/** Prefers a card or a labeled shape to the writing on it. */
function findEndItem(editor, sample) {
  const hitItems = editor.findItemsAtPoint(sample).filter(isConnectable);
  const shape = findEnclosingItem(editor, sample, 'shape');
  const isLabeledShape = shape && Math.min(shape.bounds.w, shape.bounds.h) <= MAX_LABELED_SHAPE_SIZE;
  return (
    hitItems.find(({ type }) => type !== 'stroke' && type !== 'textBox') ??
    (isLabeledShape ? shape : hitItems[0]) ??
    shape ??
    findEnclosingItem(editor, sample, 'stroke')
  );
}

function startGesture(editor, startSample) {
  const { session } = editor;
  const { color } = editor.getToolOptions();
  const { colors } = editor.getDrawContext();
  const source = findEndItem(editor, startSample);
  if (!source) return { onEnd: editor.showToolHint };

  function findTarget(sample) {
    const item = findEndItem(editor, sample);
    return item?.id === source.id ? undefined : item;
  }

  function showPreview(sample) {
    const ends = [source, findTarget(sample)]
      .filter(Boolean)
      .map((item) => getItemBounds(item, session.getRecord));
    const outlines = ends.map((bounds) => ({
      kind: 'path',
      path: buildRectanglePath(expandBounds(bounds, 4), 8),
      stroke: colors.accent,
      strokeWidth: 2 / sample.scale,
    }));
    const curve = routeConnector(ends[0], ends[1] ?? { x: sample.x, y: sample.y, w: 0, h: 0 });
    const isOverSource = ends.length === 1 && containsPoint(ends[0], sample);
    editor.layers.showPreview([
      ...outlines,
      ...(isOverSource ? [] : getConnectorCommands(curve, colors.ink[color])),
    ]);
  }

  function connectTo(target) {
    const isConnected = session
      .getNonInkItems(editor.getSurface().id)
      .some(({ fromId, toId }) => fromId === source.id && toId === target.id);
    if (isConnected) editor.overlays.showToast('These are already connected');
    else editor.addItem({ type: 'connector', fromId: source.id, toId: target.id, color });
  }

  showPreview(startSample);
  return {
    onMove: showPreview,
    onEnd(sample) {
      const target = findTarget(sample);
      if (target) connectTo(target);
      else editor.showToolHint();
    },
  };
}

export const connectorTool = {
  id: 'connector',
  label: 'Connector',
  icon: 'vector-line',
  hint: 'Drag from one item to another',
  capturesItemTaps: true,
  defaultOptions: { color: 'black' },
  Options: (props) => <ColorOptions {...props} colors={PEN_COLORS} />,
  startGesture,
};
