import RBush from 'rbush';

import { expandBounds, getPointsBounds } from '../../model/geometry/bounds';
import { getPaintBounds, sortItems } from '../../model/items/items';
import { getNextOrder } from '../../model/records/ordering';
import { getRecordType, getReferenceIds, getSurfaceId } from '../../model/records/recordTypes';
import { createEmitter } from '../../utils/createEmitter';

function toBounds({ minX, minY, maxX, maxY }) {
  return { x: minX, y: minY, w: maxX - minX, h: maxY - minY };
}

/** Keeps a spatial index of the items on one surface of `session`. The surface's ink must be loaded. */
export function createScene(session, surfaceId) {
  const { getRecord } = session;
  const emitter = createEmitter();
  const entriesById = new Map();
  const referringIds = new Set();
  const initialItems = session.getItems(surfaceId);
  const tree = new RBush(128).load(initialItems.map(createEntry));
  let nextOrder = getNextOrder(initialItems);

  function createEntry(item) {
    const { x, y, w, h } = getPaintBounds(item, getRecord);
    const entry = { minX: x, minY: y, maxX: x + w, maxY: y + h, item };
    entriesById.set(item.id, entry);
    if (getReferenceIds(item).length > 0) referringIds.add(item.id);
    return entry;
  }

  /** Replaces the entry for `id` with the record's present state, and returns the affected bounds. */
  function reindexItem(id) {
    const staleEntry = entriesById.get(id);
    if (staleEntry) tree.remove(staleEntry);
    entriesById.delete(id);
    referringIds.delete(id);

    const item = getRecord(id);
    if (item && getSurfaceId(item) === surfaceId && session.isVisible(item)) {
      tree.insert(createEntry(item));
      nextOrder = Math.max(nextOrder, item.order + 1);
    }
    return [staleEntry, entriesById.get(id)].filter(Boolean).map(toBounds);
  }

  /** Returns the items that refer to one of `ids` (a Set), whether indexed or newly visible. */
  function findReferringItems(ids) {
    const indexedItems = [...referringIds].map((id) => entriesById.get(id).item);
    const candidates = new Set([...indexedItems, ...session.getNonInkItems(surfaceId)]);
    return [...candidates].filter((item) => getReferenceIds(item).some((id) => ids.has(id)));
  }

  function invalidateItems(itemIds) {
    const dirtyBounds = itemIds.flatMap(reindexItem);
    if (dirtyBounds.length > 0) emitter.emit({ itemIds, dirtyBounds });
  }

  const unsubscribe = session.subscribe((updates) => {
    const ids = new Set(updates.map(({ previous, current }) => (current ?? previous).id));
    findReferringItems(ids).forEach((item) => ids.add(item.id));
    invalidateItems([...ids]);
  });

  function findItemsInBounds({ x, y, w, h }) {
    return tree.search({ minX: x, minY: y, maxX: x + w, maxY: y + h }).map((entry) => entry.item);
  }

  return {
    surfaceId,
    /** Calls the listener with `{itemIds, dirtyBounds}` when items need redrawing. */
    subscribe: emitter.subscribe,
    dispose: unsubscribe,
    invalidateItems,
    findReferringItems,
    /** Returns the items whose paint bounds intersect the given bounds, unsorted. */
    findItemsInBounds,
    getItem: (id) => entriesById.get(id)?.item,
    getPaintBounds: (id) => toBounds(entriesById.get(id)),
    getNextOrder: () => nextOrder,
    /** Returns the paint bounds of all items, or null if there are none. */
    getContentBounds: () => (entriesById.size === 0 ? null : toBounds(tree.toJSON())),

    /** Returns the items that `sweep` touches, topmost first. */
    findItemsHitBy(sweep) {
      const candidates = findItemsInBounds(
        expandBounds(getPointsBounds([sweep.start, sweep.end]), sweep.radius),
      );
      return sortItems(
        candidates.filter((item) => getRecordType(item.type).isHit(item, sweep, getRecord)),
      ).reverse();
    },

    findItemsInPolygon(polygon) {
      const candidates = findItemsInBounds(getPointsBounds(polygon));
      return candidates.filter((item) => getRecordType(item.type).isInsidePolygon(item, polygon, getRecord));
    },
  };
}
