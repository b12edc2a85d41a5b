import { getMoveTransform, getResizeTransform } from './selectionGeometry';
import { uniteBounds } from '../../model/geometry/bounds';
import { transformBounds } from '../../model/geometry/transform';
import { getItemCommands, getItemsBounds, sortItems, transformItem } from '../../model/items/items';
import { recordPicture } from '../../services/rendering/skiaCanvas';

/**
 * Shows `items` under a transform without editing them. Ink is recorded once and replayed, so a move
 * costs the same for any number of strokes. Other items, and those attached to them, are redrawn.
 */
function startPreview(editor, items) {
  const { session, layers, services } = editor;
  const scene = editor.getScene();
  const strokes = sortItems(items.filter((item) => item.type === 'stroke'));
  const otherItems = items.filter((item) => item.type !== 'stroke');
  const selectedIds = new Set(items.map((item) => item.id));
  const attachedItems = scene.findReferringItems(selectedIds).filter((item) => !selectedIds.has(item.id));
  const inkBounds = getItemsBounds(strokes);
  const inkPicture = recordPicture((canvas) => layers.drawItems(canvas, strokes));

  layers.hideItems([...selectedIds, ...attachedItems.map((item) => item.id)]);
  editor.state.setState({ isDraggingSelection: true });

  return {
    showTransform(transform) {
      const movedItems = otherItems.map((item) => transformItem(item, transform, editor.getSurface()));
      function getRecord(id) {
        const record = session.getRecord(id);
        return record && selectedIds.has(id) ? transformItem(record, transform, editor.getSurface()) : record;
      }
      const drawContext = { ...editor.getDrawContext(), getRecord };
      const visibleItems = sortItems([...movedItems, ...attachedItems].filter(session.isVisible));
      layers.drawPreview((canvas) => {
        services.renderer.drawCommands(
          canvas,
          visibleItems.flatMap((item) => getItemCommands(item, drawContext)),
        );
        canvas.translate(transform.dx, transform.dy);
        canvas.scale(transform.scaleX, transform.scaleY);
        canvas.drawPicture(inkPicture);
      });
      const movedBounds = getItemsBounds(movedItems.filter(session.isVisible), getRecord);
      editor.draggedBounds.set(
        uniteBounds([inkBounds && transformBounds(inkBounds, transform), movedBounds].filter(Boolean)),
      );
    },

    stop() {
      inkPicture.dispose();
      editor.state.setState({ isDraggingSelection: false });
    },
  };
}

/** The gesture that moves `selection`, or resizes it if `handleIndex` names a corner. */
export function startSelectionDrag(editor, { selection, startSample, handleIndex }) {
  let preview = null;

  function getTransform(sample) {
    const offset = { x: sample.x - startSample.x, y: sample.y - startSample.y };
    return handleIndex >= 0
      ? getResizeTransform(selection, handleIndex, offset)
      : getMoveTransform(selection.bounds, offset, editor.getSurface());
  }

  return {
    onMove(sample) {
      preview ??= startPreview(editor, selection.items);
      preview.showTransform(getTransform(sample));
    },
    onEnd(sample) {
      const transform = getTransform(sample);
      editor.session.commitChange({
        upserts: editor.getSelectedItems().map((item) => transformItem(item, transform, editor.getSurface())),
      });
      preview?.stop();
    },
    onCancel: () => preview?.stop(),
  };
}
