import { isItemExported } from '../../model/export/itemBlocks';

/** Returns the frames or pages of the notebook in `session`. A notebook has only one of the two. */
export function listSurfaces(session) {
  return [...session.getRecords('frame'), ...session.getRecords('page')];
}

/**
 * Returns `{surface, title, nonInkItems}` for the surfaces with the 1-based `pageNumbers`, or for all of them.
 * `optionalTypes` are the item types with an `exportOptionLabel` to include.
 */
export function listExportedSurfaces(session, { pageNumbers, optionalTypes = [] }) {
  return listSurfaces(session).flatMap((surface, index) => {
    if (pageNumbers && !pageNumbers.includes(index + 1)) return [];
    const nonInkItems = session
      .getNonInkItems(surface.id)
      .filter((item) => isItemExported(item, optionalTypes));
    return [{ surface, title: surface.name ?? `Page ${index + 1}`, nonInkItems }];
  });
}
