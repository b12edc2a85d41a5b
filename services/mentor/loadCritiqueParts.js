import { containsPoint, expandBounds, intersectsBounds } from '../../model/geometry/bounds';
import { getPaintBounds } from '../../model/items/items';
import { splitIntoAreas } from '../../model/mentor/splitIntoAreas';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { listSurfaces } from '../notebook/listSurfaces';
import { loadContentItems } from '../rendering/drawSurface';

/**
 * What one image of a critique shows: a frame, a page, or one area of the open canvas.
 *
 * @typedef {object} CritiquePart
 * @property {string} id
 * @property {string} name
 * @property {object} surface
 * @property {object} bounds
 * @property {object[]} drawnItems In drawing order.
 * @property {object[]} describedItems Those whose text is sent, and the earlier mentor notes.
 */

/** In points. Handwriting in a larger area would be too small to read in its image. */
const MAX_AREA_SIDE = 1400;
const AREA_MARGIN = 32;
/** An earlier note counts for an area from this far outside it, because pins and items move. */
const NOTE_MARGIN = 200;
const ID_SEPARATOR = '/';

export function getPartSurfaceId(partId) {
  return partId.split(ID_SEPARATOR)[0];
}

/** Returns what the user calls `surface`, which is one of `surfaces`. */
export function getSurfaceName(surface, surfaces) {
  if (surface.isUnbounded) return 'Canvas';
  return surface.name ?? `Page ${surfaces.findIndex(({ id }) => id === surface.id) + 1}`;
}

function splitCanvas({ surface, name, contentItems, notes }, { visibleBounds, getRecord }) {
  const entries = contentItems
    .map((item) => ({ item, bounds: getPaintBounds(item, getRecord) }))
    .filter(({ bounds }) => !visibleBounds || intersectsBounds(bounds, visibleBounds));
  // A connector may span several areas, and is drawn in each one that it crosses.
  const areas = splitIntoAreas(
    entries.filter(({ item }) => item.type !== 'connector'),
    MAX_AREA_SIDE,
  );
  return areas.map((area, index) => {
    const bounds = expandBounds(area.bounds, AREA_MARGIN);
    return {
      id: `${surface.id}${ID_SEPARATOR}${index + 1}`,
      name: areas.length > 1 ? `Area ${index + 1}` : name,
      surface,
      bounds,
      drawnItems: entries.filter((entry) => intersectsBounds(entry.bounds, bounds)).map(({ item }) => item),
      describedItems: [
        ...area.entries.map(({ item }) => item),
        ...notes.filter(({ anchor }) => containsPoint(expandBounds(bounds, NOTE_MARGIN), anchor)),
      ],
    };
  });
}

/** Resolves to the `CritiquePart`s of `surface`. On the canvas, `visibleBounds` keeps only the items that touch it. */
export async function loadCritiqueParts(session, surface, visibleBounds) {
  const contentItems = await loadContentItems(session, surface);
  const notes = session.getRecords('mentorNote').filter(({ parentId }) => parentId === surface.id);
  const name = getSurfaceName(surface, listSurfaces(session));
  if (surface.isUnbounded)
    return splitCanvas(
      { surface, name, contentItems, notes },
      { visibleBounds, getRecord: session.getRecord },
    );
  return [
    {
      id: surface.id,
      name,
      surface,
      bounds: getSurfaceBounds(surface),
      drawnItems: contentItems,
      describedItems: [...contentItems, ...notes],
    },
  ];
}
