import { buildEraserChange } from './buildEraserChange';
import { expandBounds } from '../../model/geometry/bounds';
import { buildEllipsePath } from '../../model/geometry/pathData';
import { splitItem } from '../../model/ink/splitItem';
import { getItemCommands } from '../../model/items/items';
import { getRecordType } from '../../model/records/recordTypes';

function getCursorCommands({ end, radius }, colors) {
  const path = buildEllipsePath(expandBounds({ x: end.x, y: end.y, w: 0, h: 0 }, radius));
  return [{ kind: 'path', path, fill: colors.secondaryText, opacity: 0.25 }];
}

/** Draws the cursor over the remaining fragments, compiling each fragment once. */
function createPreview(editor) {
  const { renderer } = editor.services;
  const drawContext = editor.getDrawContext();
  let drawables = new Map();

  function setFragments(fragments) {
    const previousDrawables = drawables;
    drawables = new Map(
      fragments.map((fragment) => [
        fragment,
        previousDrawables.get(fragment) ?? renderer.compileCommands(getItemCommands(fragment, drawContext)),
      ]),
    );
    previousDrawables.forEach((drawable, fragment) => {
      if (!drawables.has(fragment)) drawable.dispose();
    });
  }

  return {
    dispose: () => setFragments([]),
    showFragments(fragments, sweep) {
      setFragments(fragments);
      editor.layers.drawPreview((canvas) => {
        drawables.forEach((drawable) => drawable.draw(canvas));
        renderer.drawCommands(canvas, getCursorCommands(sweep, drawContext.colors));
      });
    },
  };
}

/** Hides what the pointer touches, previews what is left of it, and commits one change when it lifts. */
export function startEraserGesture(editor, startSample) {
  const { mode, width } = editor.getToolOptions();
  const createdAt = editor.adapters.clock.now();
  const preview = createPreview(editor);
  /** `{item, fragments}` by the id of each touched item. */
  const erasures = new Map();
  let previousSample = startSample;

  function eraseTo(sample) {
    const sweep = { start: previousSample, end: sample, radius: width / 2 / sample.scale };
    const eraseItem = (item) => (mode === 'split' ? splitItem(item, sweep, createdAt) : []);
    const previousCount = erasures.size;
    previousSample = sample;

    for (const erasure of erasures.values()) erasure.fragments = erasure.fragments.flatMap(eraseItem);
    for (const item of editor.getScene().findItemsHitBy(sweep)) {
      if (!getRecordType(item.type).isErasable || erasures.has(item.id)) continue;
      const fragments = eraseItem(item);
      if (fragments[0] !== item) erasures.set(item.id, { item, fragments });
    }
    if (erasures.size > previousCount) editor.layers.hideItems([...erasures.keys()]);
    preview.showFragments(
      [...erasures.values()].flatMap(({ fragments }) => fragments),
      sweep,
    );
  }

  eraseTo(startSample);
  return {
    onMove: eraseTo,
    onEnd(sample) {
      eraseTo(sample);
      preview.dispose();
      // The fragments of an item that an undo or sync changed during the gesture would overwrite that change.
      const currentErasures = [...erasures.values()].filter(
        ({ item }) => editor.session.getRecord(item.id) === item,
      );
      editor.session.commitChange(buildEraserChange(currentErasures, editor.getSurface(), editor.getScene()));
    },
    onCancel: preview.dispose,
  };
}
