import { expandBounds } from '../../model/geometry/bounds';
import { buildEllipsePath } from '../../model/geometry/pathData';
import { getRecordType } from '../../model/records/recordTypes';

/** In view points. */
const ERASER_RADIUS = 12;

function getCursorCommands({ x, y }, radius, colors) {
  const path = buildEllipsePath(expandBounds({ x, y, w: 0, h: 0 }, radius));
  return [{ kind: 'path', path, fill: colors.secondaryText, opacity: 0.25 }];
}

/** Hides what the pointer touches, and deletes it all in one change when the pointer lifts. */
function startGesture(editor, startSample) {
  const erasedItems = new Map();
  let previousSample = startSample;

  function eraseTo(sample) {
    const radius = ERASER_RADIUS / sample.scale;
    const hitItems = editor
      .getScene()
      .findItemsHitBy({ start: previousSample, end: sample, radius })
      .filter((item) => getRecordType(item.type).isErasable && !erasedItems.has(item.id));
    previousSample = sample;
    hitItems.forEach((item) => erasedItems.set(item.id, item));
    if (hitItems.length > 0) editor.layers.hideItems([...erasedItems.keys()]);
    editor.layers.showPreview(getCursorCommands(sample, radius, editor.getDrawContext().colors));
  }

  eraseTo(startSample);
  return {
    onMove: eraseTo,
    onEnd(sample) {
      eraseTo(sample);
      editor.session.commitChange({ deletions: [...erasedItems.values()] });
    },
  };
}

export const eraserTool = {
  id: 'eraser',
  label: 'Eraser',
  icon: 'eraser',
  capturesItemTaps: true,
  startGesture,
};
