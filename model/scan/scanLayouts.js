// Both layouts take `images` (`[{imageUri, size}]`), the open `surface` and all `surfaces` of its
// notebook. They return `[{surface, fields}]`: each new item's fields and its surface, which may be new.
import { expandBounds } from '../geometry/bounds';
import { centerSize, fitSize, getContainedBounds } from '../geometry/sizes';
import { createFrame } from '../prototype/frames';
import { constrainToSurface, createPage, getSurfaceBounds } from '../records/surfaceTypes';

const MAX_SCAN_SIZE = { w: 420, h: 480 };
const SCAN_GAP = 32;
const PAGE_MARGIN = 28;

function getScanFields({ imageUri }, bounds) {
  return { type: 'scan', imageUri, bounds, recognizedText: '', status: 'pending' };
}

function layOutRow({ images, surface, center }) {
  let previousBounds = null;
  return images.map((image) => {
    const bounds = centerSize(fitSize(image.size, MAX_SCAN_SIZE), center);
    if (previousBounds) bounds.x = previousBounds.x + previousBounds.w + SCAN_GAP;
    previousBounds = bounds;
    return {
      surface,
      fields: getScanFields(image, constrainToSurface(bounds, surface)),
    };
  });
}

/**
 * Scans form a row that starts at `center`. In a study notebook, several scans take one note page
 * each instead: the open page if `isSurfaceEmpty`, then new pages at the end.
 */
export function layOutScans({ images, surface, surfaces, center, isSurfaceEmpty }) {
  if (surface.isUnbounded || images.length === 1) return layOutRow({ images, surface, center });
  const pages = [...surfaces];
  return images.map((image, index) => {
    const page =
      index === 0 && isSurfaceEmpty
        ? surface
        : createPage({ notebookId: surface.notebookId, pages, paper: surface.paper });
    pages.push(page);
    const bounds = getContainedBounds(image.size, expandBounds(getSurfaceBounds(page), -PAGE_MARGIN));
    return { surface: page, fields: getScanFields(image, bounds) };
  });
}

/** The first paper sketch fills the open frame, and each further one a new frame of the same device. */
export function layOutSketches({ images, surface, surfaces }) {
  const frames = [...surfaces];
  return images.map(({ imageUri }, index) => {
    if (index > 0)
      frames.push(createFrame({ notebookId: surface.notebookId, device: surface.device, frames }));
    const frame = index === 0 ? surface : frames.at(-1);
    return { surface: frame, fields: { type: 'imageItem', imageUri, bounds: getSurfaceBounds(frame) } };
  });
}
