import { constrainToSurface } from '../../model/records/surfaceTypes';
import { MAX_LENGTHS, MIN_WRAP_WIDTH_EMS } from '../../model/text/textLayout';
import { startTextEditing } from '../text/startTextEditing';
import { TextOptions } from '../text/TextOptions';

/** Returns an empty text box whose first line is centered on the height of `point`. */
function buildTextBox(editor, point) {
  const { color, fontSize } = editor.getToolOptions();
  const lineBounds = {
    x: point.x,
    y: point.y - 0.7 * fontSize,
    w: MIN_WRAP_WIDTH_EMS * fontSize,
    h: 1.4 * fontSize,
  };
  const bounds = constrainToSurface(lineBounds, editor.getSurface());
  return editor.buildItem({ type: 'textBox', text: '', color, fontSize, bounds });
}

function startGesture(editor, startSample) {
  return {
    onEnd() {
      const tappedItem = editor.findItemsAtPoint(startSample).find((item) => item.type in MAX_LENGTHS);
      startTextEditing(editor, tappedItem ?? buildTextBox(editor, startSample));
    },
  };
}

export const textTool = {
  id: 'text',
  label: 'Text',
  icon: 'format-text',
  hint: 'Tap where you want to type',
  acceptsFingerTap: true,
  capturesItemTaps: true,
  defaultOptions: { color: 'black', fontSize: 20 },
  Options: TextOptions,
  startGesture,
};
