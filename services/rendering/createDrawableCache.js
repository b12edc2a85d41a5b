import { mergeLineCommands, splitIntoBatches } from '../../model/ink/inkBatches';
import { getItemCommands } from '../../model/items/items';
import { getRecordType } from '../../model/records/recordTypes';

/** About 16 MB of ink paths. Beyond it, the oldest drawable is disposed. */
export const MAX_DRAWABLE_COUNT = 10_000;

/** Caches the compiled drawable of each item. `getOpacity(itemId)` is 1 unless the item is dimmed or hidden. */
export function createDrawableCache({ renderer, drawContext, getOpacity }) {
  const drawables = new Map();

  function getCommands(item) {
    const opacity = getOpacity(item.id);
    if (opacity === 0 || getRecordType(item.type).isDrawnByOverlay) return [];
    const commands = getItemCommands(item, drawContext);
    if (opacity === 1) return commands;
    // A translucent group needs an offscreen layer, which a lone path can do without.
    const [first] = commands;
    if (commands.length === 1 && first.kind === 'path')
      return [{ ...first, opacity: (first.opacity ?? 1) * opacity }];
    return [{ kind: 'group', commands, opacity }];
  }

  function evictItem(itemId) {
    drawables.get(itemId)?.dispose();
    drawables.delete(itemId);
  }

  function getDrawable(item) {
    if (!drawables.has(item.id)) {
      if (drawables.size >= MAX_DRAWABLE_COUNT) evictItem(drawables.keys().next().value);
      drawables.set(item.id, renderer.compileCommands(getCommands(item)));
    }
    return drawables.get(item.id);
  }

  return {
    getDrawable,
    evictItem,
    dispose: () => [...drawables.keys()].forEach(evictItem),
    splitIntoBatches: (items) => splitIntoBatches(items, drawContext.pixelSize),

    /** A batch of several strokes is not cached, because any edit changes which strokes it holds. */
    drawBatch(canvas, items) {
      if (items.length === 1) getDrawable(items[0]).draw(canvas);
      else renderer.drawCommands(canvas, mergeLineCommands(items.flatMap(getCommands)));
    },
  };
}
