import { createItem } from '../../model/items/items';

const getExtent = ({ bounds }) => bounds.w + bounds.h;

/** Returns copies of the connectors on the split shapes, attached to the strokes in `strokeIdsByShapeId`. */
function reattachConnectors({ strokeIdsByShapeId, deletions }, surface, scene) {
  const deletedIds = new Set(deletions.map(({ id }) => id));
  const replaceId = (id) => strokeIdsByShapeId.get(id) ?? id;
  return scene
    .findReferringItems(new Set(strokeIdsByShapeId.keys()))
    .filter((item) => item.type === 'connector')
    .map((connector) => ({
      ...connector,
      fromId: replaceId(connector.fromId),
      toId: replaceId(connector.toId),
    }))
    .filter(({ id, fromId, toId }) => ![id, fromId, toId].some((itemId) => deletedIds.has(itemId)))
    .map((connector) => createItem(connector, surface, connector.order));
}

/**
 * Returns the change that replaces the `item` of each of `erasures` with its `fragments`. The largest fragment takes
 * over the item's connectors. It keeps a stroke's id. A shape is deleted with its connectors, so those are copied.
 */
export function buildEraserChange(erasures, surface, scene) {
  const upserts = [];
  const deletions = [];
  const strokeIdsByShapeId = new Map();
  for (const { item, fragments } of erasures) {
    const strokes = fragments.map((fragment) => createItem(fragment, surface, item.order));
    const [largestStroke] = [...strokes].sort((first, second) => getExtent(second) - getExtent(first));
    if (largestStroke && item.type === 'stroke') {
      largestStroke.id = item.id;
    } else {
      deletions.push(item);
      if (largestStroke) strokeIdsByShapeId.set(item.id, largestStroke.id);
    }
    upserts.push(...strokes);
  }
  return {
    upserts: [...upserts, ...reattachConnectors({ strokeIdsByShapeId, deletions }, surface, scene)],
    deletions,
  };
}
