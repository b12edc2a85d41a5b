// Decides which area of a surface each page of a PDF shows. Page lengths are in points.
import { AppError } from '../../utils/AppError';
import { expandBounds, getCenter, uniteBounds } from '../geometry/bounds';
import { getPaintBounds } from '../items/items';
import { getRecordType } from '../records/recordTypes';
import { getSurfaceBounds } from '../records/surfaceTypes';

/**
 * @typedef {object} PageLayout
 * @property {{w: number, h: number}} size In whole points.
 * @property {object} area The bounds on the surface that the page shows.
 * @property {object} transform From the surface to the page.
 * @property {object[]} items Those to draw, in their given order.
 * @property {string} [caption] The position of a tile.
 */

export const PAPER_SIZES = { a4: { w: 595, h: 842 }, letter: { w: 612, h: 792 } };
export const TILE_MARGIN = 28;
export const MAX_TILE_COUNT = 500;
const CONTENT_MARGIN = 32;
const FITTED_SIDE = { min: 144, max: 2400 };
/** Content is shrunk down to this scale if that fits it in one column of tiles. */
const MIN_TILE_SCALE = 0.66;

function createPageTransform(area, scale, margin = 0) {
  return { scaleX: scale, scaleY: scale, dx: margin - area.x * scale, dy: margin - area.y * scale };
}

function createUnscaledLayout({ w, h }, items) {
  const area = { x: 0, y: 0, w, h };
  return { size: { w: Math.ceil(w), h: Math.ceil(h) }, area, transform: createPageTransform(area, 1), items };
}

function createFittedLayout(items, contentBounds) {
  const bounds = expandBounds(contentBounds, CONTENT_MARGIN);
  const scale = Math.min(1, FITTED_SIDE.max / Math.max(bounds.w, bounds.h));
  const [w, h] = [bounds.w, bounds.h].map((length) => Math.max(FITTED_SIDE.min, Math.round(length * scale)));
  const center = getCenter(bounds);
  const area = { x: center.x - w / scale / 2, y: center.y - h / scale / 2, w: w / scale, h: h / scale };
  return { size: { w, h }, area, transform: createPageTransform(area, scale), items };
}

function assertTileCount(tileCount) {
  if (tileCount > MAX_TILE_COUNT)
    throw new AppError('export-too-many-tiles', `tileCount (${tileCount}) exceeds ${MAX_TILE_COUNT}`);
}

/** Returns `{row, column, area}` for each tile under `bounds`, in the grid that starts with `firstArea`. */
function listTiles(bounds, firstArea) {
  const getColumn = (x) => (x - firstArea.x) / firstArea.w;
  const getRow = (y) => (y - firstArea.y) / firstArea.h;
  assertTileCount(Math.max(bounds.w / firstArea.w, bounds.h / firstArea.h));
  const tiles = [];
  for (let row = Math.floor(getRow(bounds.y)); row < getRow(bounds.y + bounds.h); row += 1) {
    for (let column = Math.floor(getColumn(bounds.x)); column < getColumn(bounds.x + bounds.w); column += 1) {
      const area = {
        ...firstArea,
        x: firstArea.x + column * firstArea.w,
        y: firstArea.y + row * firstArea.h,
      };
      tiles.push({ row, column, area });
    }
  }
  return tiles;
}

/** A diagonal line draws nothing on most of the tiles under its bounds. */
function mayDrawInArea(item, area, getRecord) {
  const { isHit, paintMargin } = getRecordType(item.type);
  const center = getCenter(area);
  return isHit(
    item,
    { start: center, end: center, radius: Math.hypot(area.w, area.h) / 2 + paintMargin },
    getRecord,
  );
}

function createTiledLayouts(items, contentBounds, { size, getRecord }) {
  const [w, h] = [size.w, size.h].map((length) => length - 2 * TILE_MARGIN);
  const contentWidth = Math.ceil(contentBounds.w) + 1;
  const scale = w / contentWidth >= MIN_TILE_SCALE ? Math.min(1, w / contentWidth) : 1;
  const firstArea = { x: contentBounds.x, y: contentBounds.y, w: w / scale, h: h / scale };
  const tilesByKey = new Map();
  for (const item of items) {
    const bounds = getPaintBounds(item, getRecord);
    const exceedsTile = bounds.w > firstArea.w || bounds.h > firstArea.h;
    for (const tile of listTiles(bounds, firstArea)) {
      if (exceedsTile && !mayDrawInArea(item, tile.area, getRecord)) continue;
      const key = `${tile.row} ${tile.column}`;
      if (!tilesByKey.has(key)) tilesByKey.set(key, { ...tile, items: [] });
      tilesByKey.get(key).items.push(item);
    }
    assertTileCount(tilesByKey.size);
  }
  return [...tilesByKey.values()]
    .sort((first, second) => first.row - second.row || first.column - second.column)
    .map(({ row, column, ...tile }) => ({
      ...tile,
      size,
      transform: createPageTransform(tile.area, scale, TILE_MARGIN),
      caption: tilesByKey.size > 1 ? `Row ${row + 1}, column ${column + 1}` : undefined,
    }));
}

/**
 * Returns the `PageLayout`s of `surface`. For an unbounded one, `canvasLayout` is 'fit' for one page as large
 * as the content, or a key of `PAPER_SIZES` for tiles. Throws `export-too-many-tiles`.
 */
export function planPageLayouts({ surface, items, canvasLayout, getRecord }) {
  if (!surface.isUnbounded) return [createUnscaledLayout(getSurfaceBounds(surface), items)];
  const size = PAPER_SIZES[canvasLayout];
  const contentBounds = uniteBounds(items.map((item) => getPaintBounds(item, getRecord)));
  if (!contentBounds) return [createUnscaledLayout(size ?? PAPER_SIZES.a4, items)];
  return size
    ? createTiledLayouts(items, contentBounds, { size, getRecord })
    : [createFittedLayout(items, contentBounds)];
}
