import { COPY_GAP, DEFAULT_COPY_OFFSET } from './moveBesideOriginal';
import { compareStrings, groupBy } from '../../utils/collections';
import { containsPoint, getCorners } from '../geometry/bounds';
import { getRecordType, getSurfaceId } from '../records/recordTypes';
import { constrainToSurface } from '../records/surfaceTypes';

const CELL_INDICES = [0, 1, -1, 2, -2];
/** The `[column, row]` cells, each of an item's size, that surround that item. Nearest first. */
const CELLS = CELL_INDICES.flatMap((row) => CELL_INDICES.map((column) => [column, row]))
  .slice(1)
  .sort((first, second) => Math.hypot(...first) - Math.hypot(...second));

/** Ink is in other partitions and is drawn above every card, and a connector follows its two items. */
function occupiesArea(record) {
  return Boolean(getSurfaceId(record)) && !['stroke', 'connector'].includes(record.type);
}

function getOverlapArea(first, second) {
  const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** Returns the nearest position around `bounds` that covers least of `obstacles`. `surface` may be missing. */
function findFreeBounds(bounds, obstacles, surface) {
  const { x, y, w, h } = bounds;
  const cells = CELLS.map(([column, row]) => ({
    x: x + column * (w + COPY_GAP),
    y: y + row * (h + COPY_GAP),
    w,
    h,
  }));
  const candidates = [
    ...cells.map((cell) => (surface ? constrainToSurface(cell, surface) : cell)),
    // For an item that fills its surface.
    { x: x + DEFAULT_COPY_OFFSET.x, y: y + DEFAULT_COPY_OFFSET.y, w, h },
  ];
  const overlapAreas = candidates.map((candidate) =>
    obstacles.reduce((area, obstacle) => area + getOverlapArea(candidate, obstacle), 0),
  );
  return candidates[overlapAreas.indexOf(Math.min(...overlapAreas))];
}

/** Returns `{id, revision}` for each copy that needs a position, in the same order on every device. */
function listUneditedCopies(conflicts) {
  return [...conflicts.values()]
    .filter(({ records }) => occupiesArea(records[0]))
    .flatMap(({ records, revisions }) =>
      records.map(({ id }, index) => ({ id, revision: revisions[index] })).slice(1),
    )
    .filter(({ id, revision }) => revision.copyId !== id)
    .sort((first, second) => compareStrings(first.id, second.id));
}

/**
 * Returns a Map from the id of each unedited conflict copy in a record table to the offset `{x, y}` at which it
 * avoids its neighbors. It depends only on the table's revisions, so every device derives the same.
 */
export function planCopyOffsets({ records, conflicts }) {
  const copies = listUneditedCopies(conflicts);
  const offsetsById = new Map();
  if (copies.length === 0) return offsetsById;

  const getBounds = (item) => getRecordType(item.type).getBounds(item, (id) => records.get(id));
  const copyIds = new Set(copies.map(({ id }) => id));
  const fixedItems = [...records.values()].filter(
    (record) => occupiesArea(record) && !copyIds.has(record.id),
  );

  for (const [surfaceId, surfaceCopies] of groupBy(copies, ({ revision }) => getSurfaceId(revision))) {
    const neighbors = fixedItems
      .filter((item) => getSurfaceId(item) === surfaceId)
      .sort((first, second) => compareStrings(first.id, second.id))
      .map((item) => ({ id: item.id, bounds: getBounds(item) }));
    for (const { id, revision } of surfaceCopies) {
      const storedBounds = getBounds(revision);
      // An item that the original lies on, such as a scan, is as good a background for its copy.
      const isBackground = (neighbor) =>
        neighbor.id !== revision.id &&
        getCorners(storedBounds).every((corner) => containsPoint(neighbor.bounds, corner));
      const obstacles = neighbors.filter((neighbor) => !isBackground(neighbor)).map(({ bounds }) => bounds);
      const bounds = findFreeBounds(storedBounds, obstacles, records.get(surfaceId));
      neighbors.push({ id, bounds });
      offsetsById.set(id, { x: bounds.x - storedBounds.x, y: bounds.y - storedBounds.y });
    }
  }
  return offsetsById;
}
