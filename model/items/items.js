// Operations on any item, dispatched to its type.
import { createId } from '../../utils/createId';
import { expandBounds, uniteBounds } from '../geometry/bounds';
import { compareByOrder } from '../records/ordering';
import { getRecordType } from '../records/recordTypes';

/** Returns a new item on `surface` from `fields`, which include `type`. */
export function createItem(fields, surface, order) {
  const { parentField } = getRecordType(fields.type);
  return { ...fields, id: createId(), notebookId: surface.notebookId, [parentField]: surface.id, order };
}

export function getItemBounds(item, getRecord) {
  return getRecordType(item.type).getBounds(item, getRecord);
}

/** Returns the bounds of everything that drawing `item` may touch. */
export function getPaintBounds(item, getRecord) {
  const { getBounds, paintMargin } = getRecordType(item.type);
  return expandBounds(getBounds(item, getRecord), paintMargin);
}

/** Returns the united bounds of `items`, or null if there are none. */
export function getItemsBounds(items, getRecord) {
  return uniteBounds(items.map((item) => getItemBounds(item, getRecord)));
}

export function getItemCommands(item, drawContext) {
  return getRecordType(item.type).getDrawCommands(item, drawContext);
}

export function getItemText(item) {
  return getRecordType(item.type).getPlainText(item);
}

export function transformItem(item, transform, surface) {
  return getRecordType(item.type).applyTransform(item, transform, surface);
}

/** Returns `items` in drawing order, bottom first. */
export function sortItems(items) {
  return items
    .map((item) => ({ item, layer: getRecordType(item.type).getLayer(item) }))
    .sort((first, second) => first.layer - second.layer || compareByOrder(first.item, second.item))
    .map(({ item }) => item);
}
