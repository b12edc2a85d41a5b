import { findEnclosingItem } from './findEnclosingItem';
import { getDistance, getPointsBounds } from '../../model/geometry/bounds';
import { listPolygonEdges } from '../../model/geometry/polyline';
import { getRecordType } from '../../model/records/recordTypes';
import { getLassoCommands } from '../selection/getLassoCommands';
import { findHandleIndex, isOnSelection } from '../selection/selectionGeometry';
import { startSelectionDrag } from '../selection/startSelectionDrag';

// In view points.
const MIN_VERTEX_DISTANCE = 5;
const MIN_REGION_SIDE = 12;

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

/** Selects the items inside `polygon`. If it only cuts across some, the selection is the region, with no items. */
function selectInPolygon(editor, polygon) {
  const scene = editor.getScene();
  const itemIds = scene
    .findItemsInPolygon(polygon)
    .filter(isSelectable)
    .map((item) => item.id);
  const bounds = getPointsBounds(polygon);
  const isRegion =
    itemIds.length === 0 &&
    Math.min(bounds.w, bounds.h) * editor.view.getViewport().scale >= MIN_REGION_SIDE &&
    listPolygonEdges(polygon).some((edge) => scene.findItemsHitBy(edge).some(isSelectable));
  if (isRegion) editor.state.setState({ selection: { items: [], bounds, lassoPolygon: polygon } });
  else editor.selectItems(itemIds, polygon);
}

function startLasso(editor, startSample) {
  const polygon = [{ x: startSample.x, y: startSample.y }];
  const { colors } = editor.getDrawContext();
  editor.clearSelection();
  return {
    onMove({ x, y, scale }) {
      if (getDistance(polygon.at(-1), { x, y }) * scale < MIN_VERTEX_DISTANCE) return;
      polygon.push({ x, y });
      editor.layers.showPreview(getLassoCommands(polygon, colors, scale));
    },
    onEnd: () => selectInPolygon(editor, polygon),
  };
}

function startDragOrLasso(editor, selection, sample) {
  if (!isOnSelection(selection, sample)) return startLasso(editor, sample);
  const handleIndex = findHandleIndex(selection, sample);
  return startSelectionDrag(editor, { selection, startSample: sample, handleIndex });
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
