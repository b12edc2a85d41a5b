import { isItemExported } from '../../model/export/itemBlocks';
import { ITEM_TYPES } from '../../model/items/itemTypes';
import { getSurfaceId } from '../../model/records/recordTypes';
import { groupBy } from '../../utils/collections';
import { listSurfaces } from '../notebook/listSurfaces';

/**
 * Returns `{surface, title, nonInkItems}` for the surfaces with the 1-based `pageNumbers`, or for all of them.
 * `optionalTypes` are the item types with an `exportOptionLabel` to include.
 */
export function listExportedSurfaces(session, { pageNumbers, optionalTypes = [] }) {
  const items = ITEM_TYPES.flatMap(({ type }) => session.getRecords(type));
  const itemsBySurfaceId = groupBy(
    items.filter((item) => isItemExported(item, optionalTypes)),
    getSurfaceId,
  );
  return listSurfaces(session).flatMap((surface, index) => {
    if (pageNumbers && !pageNumbers.includes(index + 1)) return [];
    const nonInkItems = itemsBySurfaceId.get(surface.id) ?? [];
    return [{ surface, title: surface.name ?? `Page ${index + 1}`, nonInkItems }];
  });
}
