import { ClipOp, FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { beginBitmap, recordPicture, toSkiaRect } from './skiaCanvas';
import { intersectsBounds } from '../../model/geometry/bounds';
import { sortItems } from '../../model/items/items';

/** Draws `drawContent` clipped to `bounds`. Clips without antialiasing leave no seam between tiles. */
export function drawClipped(canvas, bounds, drawContent) {
  canvas.save();
  canvas.clipRect(toSkiaRect(bounds), ClipOp.Intersect, false);
  drawContent(canvas);
  canvas.restore();
}

function recordBitmapTile(bounds, bitmapScale, drawContent) {
  const bitmap = beginBitmap(bounds, bitmapScale);
  drawContent(bitmap.canvas);
  const image = bitmap.finish();
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const picture = recordPicture((canvas) =>
    canvas.drawImageRectOptions(image, source, toSkiaRect(bounds), FilterMode.Linear, MipmapMode.None),
  );
  image.dispose();
  return picture;
}

/**
 * Caches one Skia picture for each square of `tileSize` surface units: vectors, or a bitmap of
 * `bitmapScale` pixels per unit.
 */
export function createTileGrid({ scene, tileSize, bitmapScale, drawableCache }) {
  const tiles = new Map();

  function forEachCell({ x, y, w, h }, callback) {
    for (let row = Math.floor(y / tileSize); row * tileSize <= y + h; row += 1) {
      for (let column = Math.floor(x / tileSize); column * tileSize <= x + w; column += 1) {
        callback(column + ',' + row, column, row);
      }
    }
  }

  function recordTile(bounds, drawables) {
    const drawContent = (canvas) => drawables.forEach((drawable) => drawable.draw(canvas));
    if (bitmapScale) return recordBitmapTile(bounds, bitmapScale, drawContent);
    return recordPicture((canvas) => drawClipped(canvas, bounds, drawContent));
  }

  return {
    tileSize,

    /** Returns the tiles, `{bounds, picture, isBuilt, isStale}`, that cover `bounds`. */
    getTiles(bounds) {
      const coveringTiles = [];
      forEachCell(bounds, (key, column, row) => {
        if (!tiles.has(key)) {
          const tileBounds = { x: column * tileSize, y: row * tileSize, w: tileSize, h: tileSize };
          tiles.set(key, { bounds: tileBounds, picture: null, isBuilt: false, isStale: true });
        }
        coveringTiles.push(tiles.get(key));
      });
      return coveringTiles;
    },

    invalidateBounds(bounds) {
      forEachCell(bounds, (key) => {
        if (tiles.has(key)) tiles.get(key).isStale = true;
      });
    },

    /** Rebuilds `tile`, or returns false at `deadline`. Drawables are cached, so a later call resumes. */
    buildTile(tile, deadline) {
      const items = scene.findItemsInBounds(tile.bounds);
      if (!drawableCache.compileItems(items, deadline)) return false;
      const drawables = sortItems(items).map(drawableCache.getDrawable);
      tile.picture?.dispose();
      const picture = drawables.length === 0 ? null : recordTile(tile.bounds, drawables);
      Object.assign(tile, { picture, isBuilt: true, isStale: false });
      return true;
    },

    /** Disposes the tiles outside `keptBounds`, or all tiles if that is undefined. */
    evictTiles(keptBounds) {
      for (const [key, tile] of tiles) {
        if (keptBounds && intersectsBounds(tile.bounds, keptBounds)) continue;
        tile.picture?.dispose();
        tiles.delete(key);
      }
    },
  };
}
