import { createItem } from '../../model/items/items';
import { getNextOrder } from '../../model/records/ordering';
import { layOutScans, layOutSketches } from '../../model/scan/scanLayouts';

/**
 * Adds the rendered `pages` (`ScanPage[]`) to the notebook as one undo step and returns the new items:
 * scans near `center` if `surface` is a page, and frame-filling images if it is a frame.
 */
export async function saveScanPages({
  services: { media, recognitionQueue, scanDrafts, store },
  fileStore,
  session,
  surface,
  center,
  pages,
}) {
  const existingItems = await session.loadItems(surface.id);
  const images = [];
  for (const { output } of pages) {
    images.push({
      imageUri: await media.saveBytes(await fileStore.readBytes(output.path), 'jpg'),
      size: output.size,
    });
  }
  const layOutImages = surface.type === 'frame' ? layOutSketches : layOutScans;
  const layout = layOutImages({
    images,
    surface,
    surfaces: session.getRecords(surface.type),
    center,
    isSurfaceEmpty: existingItems.length === 0,
  });

  const firstOrder = getNextOrder(existingItems);
  const items = layout.map((entry, index) => createItem(entry.fields, entry.surface, firstOrder + index));
  // This includes `surface` itself if another device deleted it while the scanner was open.
  const newSurfaces = layout.map((entry) => entry.surface).filter(({ id }) => !session.getRecord(id));
  recognitionQueue.claimScans(items.filter((item) => item.type === 'scan'));
  session.commitChange({ upserts: [...newSurfaces, ...items] });
  // The draft stays whole until the new records are on disk.
  store.enqueueWrite(() => scanDrafts.removeDraft(session.notebookId));
  return items;
}
