import { findEnclosingItem } from './findEnclosingItem';
import { containsPoint, expandBounds, getDistance } from '../../model/geometry/bounds';
import { buildPolylinePath } from '../../model/geometry/pathData';
import { getRecordType } from '../../model/records/recordTypes';
import { findHandleIndex, SELECTION_PADDING } from '../selection/selectionGeometry';
import { startSelectionDrag } from '../selection/startSelectionDrag';

/** In view points. */
const MIN_VERTEX_DISTANCE = 5;

function isSelectable(item) {
  return getRecordType(item.type).isSelectable;
}

/** Selects the topmost item at `sample`, opens it if it was the selection, or offers to paste there. */
function handleTap(editor, sample, previousSelection) {
  const enclosingShape = previousSelection ? undefined : findEnclosingItem(editor, sample, 'shape');
  const item = editor.findItemsAtPoint(sample).find(isSelectable) ?? enclosingShape;
  const wasOnlySelectedItem =
    previousSelection?.items.length === 1 && previousSelection.items[0].id === item?.id;
  if (wasOnlySelectedItem) {
    editor.itemBehaviors[item.type]?.onOpen?.(editor, item);
  } else if (item) {
    editor.selectItems([item.id]);
  } else if (previousSelection) {
    editor.clearSelection();
  } else {
    editor.state.setState({
      selection: { items: [], bounds: { x: sample.x, y: sample.y, w: 0, h: 0 }, lassoPolygon: null },
    });
  }
}

function startLasso(editor, startSample) {
  const polygon = [{ x: startSample.x, y: startSample.y }];
  const { colors } = editor.getDrawContext();
  editor.clearSelection();
  return {
    onMove({ x, y, scale }) {
      if (getDistance(polygon.at(-1), { x, y }) * scale < MIN_VERTEX_DISTANCE) return;
      polygon.push({ x, y });
      const path = buildPolylinePath(polygon);
      editor.layers.showPreview([
        { kind: 'path', path, fill: colors.accent, opacity: 0.08 },
        { kind: 'path', path, stroke: colors.accent, strokeWidth: 1.5 / scale, dash: [5 / scale, 5 / scale] },
      ]);
    },
    onEnd() {
      const items = editor.getScene().findItemsInPolygon(polygon).filter(isSelectable);
      editor.selectItems(
        items.map((item) => item.id),
        polygon,
      );
    },
  };
}

function startDragOrLasso(editor, selection, sample) {
  if (selection?.items.length > 0) {
    const handleIndex = findHandleIndex(selection, sample);
    const isInside = containsPoint(
      expandBounds(selection.bounds, (2 * SELECTION_PADDING) / sample.scale),
      sample,
    );
    if (handleIndex >= 0 || isInside)
      return startSelectionDrag(editor, { selection, startSample: sample, handleIndex });
  }
  return startLasso(editor, sample);
}

function startGesture(editor, startSample) {
  const { selection } = editor.state.getState();
  const gesture = startDragOrLasso(editor, selection, startSample);
  return {
    ...gesture,
    onEnd(sample, isTap) {
      if (isTap) {
        gesture.onCancel?.();
        handleTap(editor, sample, selection);
      } else {
        gesture.onEnd(sample);
      }
    },
  };
}

export const lassoTool = {
  id: 'lasso',
  label: 'Select',
  icon: 'lasso',
  hint: 'Circle or tap something to select it',
  acceptsFingerTap: true,
  capturesItemTaps: true,
  startGesture,
};
