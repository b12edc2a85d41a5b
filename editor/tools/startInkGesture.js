import { createHoldDetector } from './createHoldDetector';
import { showItemPreview } from './showItemPreview';
import { getDistance } from '../../model/geometry/bounds';
import { appendInkPoint } from '../../model/ink/sampling';
import { createStrokeGeometry } from '../../model/items/stroke';
import { recognizeShape } from '../../model/shapes/recognizeShape';
import { convertShapeToInk } from '../../model/shapes/shapeGeometry';

/** In view points. Moving this far after a snap means that the user only paused, and brings the ink back. */
const RESUME_DISTANCE = 14;

/**
 * Collects the same points as the live ink on the UI thread, and commits them as one stroke. If the pointer
 * rests at the end of a shape, a second step replaces the stroke, so that one undo restores it as drawn.
 */
export function startInkGesture(editor, startSample) {
  const tool = editor.getTool().id;
  const { color, width } = editor.getToolOptions();
  const createdAt = editor.adapters.clock.now();
  const holdDetector = createHoldDetector(startSample, snapToShape);
  const points = [];
  let snap = null;
  let isLiveInkReleased = false;
  appendInkPoint(points, startSample, false);

  function getStrokeFields(inkPoints) {
    return { type: 'stroke', tool, color, createdAt, ...createStrokeGeometry(inkPoints, width) };
  }

  function snapToShape(sample) {
    const geometry = recognizeShape(
      points.map(([x, y]) => ({ x, y })),
      sample.scale,
    );
    if (!geometry || snap) return;
    const shape = { type: 'shape', color, width, ...geometry };
    snap = { sample, fields: tool === 'pen' ? shape : getStrokeFields(convertShapeToInk(shape).flat()) };
    isLiveInkReleased = true;
    showItemPreview(editor, [snap.fields]);
    editor.input.releaseLiveInk(sample.gestureId);
    editor.adapters.haptics.playSelection();
  }

  function addSample(sample, isFinal) {
    appendInkPoint(points, sample, isFinal);
    if (snap && getDistance(snap.sample, sample) * sample.scale > RESUME_DISTANCE) snap = null;
  }

  return {
    onMove(sample) {
      addSample(sample, false);
      holdDetector.trackSample(sample);
      if (isLiveInkReleased && !snap) showItemPreview(editor, [getStrokeFields(points)]);
    },
    onEnd(sample) {
      holdDetector.stopTimer();
      addSample(sample, true);
      const stroke = editor.addItem(getStrokeFields(points));
      if (snap)
        editor.session.commitChange({ upserts: [editor.buildItem(snap.fields)], deletions: [stroke] });
    },
    onCancel: holdDetector.stopTimer,
  };
}
