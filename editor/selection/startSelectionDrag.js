import { getResizeTransform } from './selectionGeometry';
import { getAnchorBounds, getMoveTransform } from './surfaceLimits';
import { uniteBounds } from '../../model/geometry/bounds';
import { transformBounds } from '../../model/geometry/transform';
import { getItemCommands, getItemsBounds, sortItems, transformItem } from '../../model/items/items';
import { getReferenceIds } from '../../model/records/recordTypes';
import { recordPicture } from '../../services/rendering/skiaCanvas';

/** Up to this many items other than ink are laid out again at every move, so that their text reflows. */
const MAX_REDRAWN_COUNT = 12;

/**
 * Shows `items`, and those attached to them, under a transform without editing them. Ink and the items of a large
 * selection are recorded once and replayed, so a move costs the same for any number of them.
 */
function startPreview(editor, items) {
  const { session, layers, services } = editor;
  const scene = editor.getScene();
  const selectedIds = new Set(items.map((item) => item.id));
  const attachedItems = scene.findReferringItems(selectedIds).filter((item) => !selectedIds.has(item.id));
  const shownItems = sortItems([...items, ...attachedItems]);
  const isLarge = items.filter((item) => item.type !== 'stroke').length > MAX_REDRAWN_COUNT;
  const isReplayed = (item) =>
    item.type === 'stroke' || (isLarge && getReferenceIds(item).every((id) => selectedIds.has(id)));
  const replayedItems = shownItems.filter(isReplayed);
  const redrawnItems = shownItems.filter((item) => !isReplayed(item));
  const pictureBounds = getItemsBounds(replayedItems, session.getRecord);
  const picture = recordPicture((canvas) => layers.drawItems(canvas, replayedItems));

  layers.hideItems(shownItems.map((item) => item.id));
  editor.state.setState({ isDraggingSelection: true });

  return {
    showTransform(transform) {
      const transformIfSelected = (record) =>
        selectedIds.has(record?.id) ? transformItem(record, transform, editor.getSurface()) : record;
      const getRecord = (id) => transformIfSelected(session.getRecord(id));
      const drawContext = { ...editor.getDrawContext(), getRecord };
      const visibleItems = redrawnItems.filter(session.isVisible).map(transformIfSelected);
      layers.drawPreview((canvas) => {
        services.renderer.drawCommands(
          canvas,
          visibleItems.flatMap((item) => getItemCommands(item, drawContext)),
        );
        canvas.translate(transform.dx, transform.dy);
        canvas.scale(transform.scaleX, transform.scaleY);
        canvas.drawPicture(picture);
      });
      const movedBounds = getItemsBounds(
        visibleItems.filter((item) => selectedIds.has(item.id)),
        getRecord,
      );
      editor.draggedBounds.set(
        uniteBounds(
          [pictureBounds && transformBounds(pictureBounds, transform), movedBounds].filter(Boolean),
        ),
      );
    },

    stop() {
      picture.dispose();
      editor.state.setState({ isDraggingSelection: false });
    },
  };
}

/** The gesture that moves `selection`, or resizes it if `handleIndex` names a corner. */
export function startSelectionDrag(editor, { selection, startSample, handleIndex }) {
  const surface = editor.getSurface();
  const anchorBounds = getAnchorBounds(selection.items, surface, editor.session.getRecord);
  let preview = null;

  function getTransform(sample) {
    const offset = { x: sample.x - startSample.x, y: sample.y - startSample.y };
    return handleIndex >= 0
      ? getResizeTransform({ selection, handleIndex, anchorBounds, surface }, offset)
      : getMoveTransform(anchorBounds, offset, surface);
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
