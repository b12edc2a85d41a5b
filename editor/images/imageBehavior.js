import { getContainedBounds, getCoveringBounds } from '../../model/geometry/sizes';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';

/** In surface units. */
const SIZE_TOLERANCE = 0.5;

function isOnFrame(editor) {
  return editor.getSurface().type === 'frame';
}

/** Returns by how much the selected image's width and height exceed the frame's. */
function getOverflows(editor) {
  const [{ bounds }] = editor.getSelectedItems();
  const { width, height } = editor.getSurface();
  return [bounds.w - width, bounds.h - height];
}

function isAsLargeAsFrame(editor) {
  return getOverflows(editor).every((overflow) => overflow > -SIZE_TOLERANCE);
}

function resizeSelectedImage(editor, getBounds) {
  const [{ id, bounds }] = editor.getSelectedItems();
  editor.session.updateRecord(id, { bounds: getBounds(bounds, getSurfaceBounds(editor.getSurface())) });
}

const fillFrameAction = {
  label: 'Fill frame',
  icon: 'arrow-expand-all',
  isAvailable: (editor) => isOnFrame(editor) && !isAsLargeAsFrame(editor),
  run: (editor) => resizeSelectedImage(editor, getCoveringBounds),
};

/** The resize handles of an image that overflows its frame may be out of reach. */
const fitInFrameAction = {
  label: 'Fit in frame',
  icon: 'arrow-collapse-all',
  isAvailable: (editor) =>
    isOnFrame(editor) && isAsLargeAsFrame(editor) && Math.max(...getOverflows(editor)) > SIZE_TOLERANCE,
  run: (editor) => resizeSelectedImage(editor, getContainedBounds),
};

export const imageBehavior = { actions: [fillFrameAction, fitInFrameAction] };
