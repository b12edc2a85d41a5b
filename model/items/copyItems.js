import { createItem, sortItems, transformItem } from './items';
import { getRecordType, getReferenceIds, getSurfaceId } from '../records/recordTypes';

function isAllowedOnSurface(item, surface) {
  const definition = getRecordType(item.type);
  const acceptsSurfaceType = ['parentId', `${surface.type}Id`].includes(definition.parentField);
  return acceptsSurfaceType && definition.isAllowedOnSurface(item, surface);
}

/**
 * Returns copies of `items` for `surface`, moved by `transform` and ordered from `firstOrder`.
 * References among `items` follow the copies. An item is dropped if `surface` cannot hold it, or if
 * it refers to a dropped item, an item of another surface or a record that the destination's `getRecord` lacks.
 */
export function copyItems(items, { surface, transform, firstOrder, getRecord }) {
  const copiesBySourceId = new Map(
    sortItems(items)
      .filter((item) => isAllowedOnSurface(item, surface))
      .map((item, index) => [
        item.id,
        createItem(transformItem(item, transform, surface), surface, firstOrder + index),
      ]),
  );

  function resolveReference(id) {
    const record = copiesBySourceId.get(id) ?? getRecord(id);
    const isOnOtherSurface = record && (getSurfaceId(record) ?? surface.id) !== surface.id;
    return isOnOtherSurface ? undefined : record?.id;
  }

  const copies = [...copiesBySourceId.values()].flatMap((copy) => {
    const references = getRecordType(copy.type)
      .referenceFields.filter((field) => copy[field])
      .map((field) => [field, resolveReference(copy[field])]);
    return references.every(([, id]) => id) ? [{ ...copy, ...Object.fromEntries(references) }] : [];
  });
  const copyIds = new Set(copies.map(({ id }) => id));
  return copies.filter((copy) => getReferenceIds(copy).every((id) => copyIds.has(id) || getRecord(id)));
}
