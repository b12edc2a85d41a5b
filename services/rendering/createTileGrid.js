import { beginTilePicture } from './beginTilePicture';
import { intersectsBounds } from '../../model/geometry/bounds';
import { sortItems } from '../../model/items/items';

/**
 * Caches one Skia picture for each square of `tileSize` surface units: vectors, or a bitmap of
 * `bitmapScale` pixels per unit.
 */
export function createTileGrid({ scene, tileSize, bitmapScale, drawableCache }) {
  const tiles = new Map();
  /** `{tile, batches, drawnCount, recording}` of the tile that `buildTile` left unfinished. */
  let pendingBuild = null;

  function forEachCell({ x, y, w, h }, callback) {
    for (let row = Math.floor(y / tileSize); row * tileSize <= y + h; row += 1) {
      for (let column = Math.floor(x / tileSize); column * tileSize <= x + w; column += 1) {
        callback(column + ',' + row, column, row);
      }
    }
  }

  function cancelBuild() {
    pendingBuild?.recording?.finish().dispose();
    pendingBuild = null;
  }

  function startBuild(tile) {
    cancelBuild();
    const items = sortItems(scene.findItemsInBounds(tile.bounds));
    const recording = items.length === 0 ? null : beginTilePicture(tile.bounds, bitmapScale);
    pendingBuild = { tile, batches: drawableCache.splitIntoBatches(items), drawnCount: 0, recording };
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
        const tile = tiles.get(key);
        if (!tile) return;
        tile.isStale = true;
        if (pendingBuild?.tile === tile) cancelBuild();
      });
    },

    /** Rebuilds `tile`, or returns false at `deadline`. The next call for the same tile resumes. */
    buildTile(tile, deadline) {
      if (pendingBuild?.tile !== tile) startBuild(tile);
      const { batches, recording } = pendingBuild;
      while (pendingBuild.drawnCount < batches.length) {
        drawableCache.drawBatch(recording.canvas, batches[pendingBuild.drawnCount]);
        pendingBuild.drawnCount += 1;
        if (performance.now() > deadline) return false;
      }
      pendingBuild = null;
      tile.picture?.dispose();
      Object.assign(tile, { picture: recording?.finish() ?? null, isBuilt: true, isStale: false });
      return true;
    },

    /** Disposes the tiles outside `keptBounds`, or all tiles if that is undefined. */
    evictTiles(keptBounds) {
      for (const [key, tile] of tiles) {
        if (keptBounds && intersectsBounds(tile.bounds, keptBounds)) continue;
        if (pendingBuild?.tile === tile) cancelBuild();
        tile.picture?.dispose();
        tiles.delete(key);
      }
    },
  };
}
