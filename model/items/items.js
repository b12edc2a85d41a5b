// Operations on any item, dispatched to its type.
import { getConflictLabelBounds, getConflictLabelCommands } from './conflictLabelCommands';
import { createId } from '../../utils/createId';
import { expandBounds, uniteBounds } from '../geometry/bounds';
import { CONFLICT_LABEL } from '../records/conflictLabel';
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
  const bounds = getBounds(item, getRecord);
  const paintBounds = expandBounds(bounds, paintMargin);
  return item.conflict ? uniteBounds([paintBounds, getConflictLabelBounds(bounds)]) : paintBounds;
}

/** Returns the united bounds of `items`, or null if there are none. */
export function getItemsBounds(items, getRecord) {
  return uniteBounds(items.map((item) => getItemBounds(item, getRecord)));
}

export function getItemCommands(item, drawContext) {
  const commands = getRecordType(item.type).getDrawCommands(item, drawContext);
  if (!item.conflict) return commands;
  const bounds = getItemBounds(item, drawContext.getRecord);
  return [...commands, ...getConflictLabelCommands(bounds, drawContext.colors)];
}

export function getItemText(item) {
  const text = getRecordType(item.type).getPlainText(item);
  return text && item.conflict ? `${text} ${CONFLICT_LABEL}` : text;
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
