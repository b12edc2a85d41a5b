import { clipToTile } from './beginTilePicture';
import { createDrawableCache } from './createDrawableCache';
import { createTileGrid } from './createTileGrid';
import { recordPicture } from './skiaCanvas';
import { expandBounds, intersectsBounds } from '../../model/geometry/bounds';

/** Zoomed out, replaying thousands of paths per frame is too slow, so tiles become bitmaps. */
const DETAIL_LEVELS = [
  { minScale: 0.4, tileSize: 256 },
  { minScale: 0.2, tileSize: 512, bitmapScale: 0.75 },
  { minScale: 0, tileSize: 512, bitmapScale: 0.375 },
];
/** An unbuilt vector tile this close to the view, in surface units, first gets a draft. */
const DRAFT_DISTANCE = 128;
/** Tiles within this many tile sizes of the view stay cached. */
const RETAINED_TILE_DISTANCE = 6;

/** Returns how far apart two bounds are along the axis that separates them most; negative if they overlap. */
function getGap(first, second) {
  return Math.max(
    first.x - second.x - second.w,
    second.x - first.x - first.w,
    first.y - second.y - second.h,
    second.y - first.y - first.h,
  );
}

/**
 * Composes the picture of `scene` around the view from cached tiles. The owner calls `setView` as the
 * viewport moves, and `buildTiles` followed by `composePicture` after each `onInvalidate`.
 */
export function createSceneCompositor({ scene, renderer, drawContext, allowsBitmaps, onInvalidate }) {
  let opacitiesById = new Map();
  const getOpacity = (itemId) => opacitiesById.get(itemId) ?? 1;
  const drawableCaches = DETAIL_LEVELS.map(({ bitmapScale }) =>
    createDrawableCache({
      renderer,
      getOpacity,
      drawContext: { ...drawContext, pixelSize: bitmapScale && 1 / bitmapScale },
    }),
  );
  const grids = DETAIL_LEVELS.map((level, index) =>
    createTileGrid({ scene, ...level, drawableCache: drawableCaches[index] }),
  );
  /** Vector tiles with coarse ink. They cost a third as much, so they keep up with a fast pan over dense ink. */
  const draftGrid = createTileGrid({ scene, tileSize: grids[0].tileSize, drawableCache: drawableCaches[1] });
  const allGrids = [...grids, draftGrid];
  let activeGrid = grids[0];
  /** Tiles of the previous detail level. They fill in for tiles that are not built yet. */
  let fallbackTiles = [];
  let viewBounds = null;
  /** `{tile, gap}` for the stale tiles near the view, nearest first. Null after a move or an edit. */
  let buildQueue = null;
  let visibleTiles = [];
  let nearbyTiles = [];
  let isPictureStale = true;

  function invalidateItems({ itemIds, dirtyBounds }) {
    drawableCaches.forEach((cache) => itemIds.forEach(cache.evictItem));
    allGrids.forEach((grid) => dirtyBounds.forEach(grid.invalidateBounds));
    buildQueue = null;
    onInvalidate();
  }

  function drawFallbackTile(canvas, { bounds, picture }) {
    const missingTiles = activeGrid
      .getTiles(expandBounds(bounds, -1))
      .filter((tile) => !tile.isBuilt && !getDraftTiles([tile])[0]?.isBuilt);
    for (const tile of missingTiles) {
      canvas.save();
      clipToTile(canvas, tile.bounds);
      canvas.drawPicture(picture);
      canvas.restore();
    }
  }

  /** Returns the draft for each of `tiles` that is an unbuilt vector tile. */
  function getDraftTiles(tiles) {
    if (activeGrid !== grids[0]) return [];
    return tiles
      .filter((tile) => !tile.isBuilt)
      .flatMap((tile) => draftGrid.getTiles(expandBounds(tile.bounds, -1)));
  }

  function buildStaleTiles(tiles, deadline, grid = activeGrid) {
    for (const tile of tiles) {
      if (!tile.isStale) continue;
      if (performance.now() > deadline || !grid.buildTile(tile, deadline)) return false;
      isPictureStale = true;
    }
    return true;
  }

  function getQueuedTiles(maxGap = Infinity) {
    buildQueue ??= nearbyTiles
      .filter((tile) => tile.isStale)
      .map((tile) => ({ tile, gap: getGap(tile.bounds, viewBounds) }))
      .sort((first, second) => first.gap - second.gap);
    return buildQueue.filter(({ gap }) => gap < maxGap).map(({ tile }) => tile);
  }

  const unsubscribe = scene.subscribe(invalidateItems);

  return {
    /** Sets the visible surface `bounds` and the zoom `scale`. */
    setView(bounds, scale) {
      const grid = grids[allowsBitmaps ? DETAIL_LEVELS.findIndex((level) => scale >= level.minScale) : 0];
      if (grid !== activeGrid) fallbackTiles = nearbyTiles.filter((tile) => tile.picture);
      activeGrid = grid;
      const tiles = grid.getTiles(expandBounds(bounds, grid.tileSize));
      if (tiles[0] !== nearbyTiles[0] || tiles.at(-1) !== nearbyTiles.at(-1)) {
        isPictureStale = true;
        grid.evictTiles(expandBounds(bounds, RETAINED_TILE_DISTANCE * grid.tileSize));
        draftGrid.evictTiles(expandBounds(bounds, draftGrid.tileSize));
      }
      viewBounds = bounds;
      buildQueue = null;
      nearbyTiles = tiles;
      visibleTiles = tiles.filter((tile) => intersectsBounds(tile.bounds, bounds));
    },

    /** Rebuilds the visible tiles that an edit made stale, so that the edit shows in one step. */
    rebuildEditedTiles: () =>
      buildStaleTiles(
        visibleTiles.filter((tile) => tile.isBuilt),
        Infinity,
      ),

    /** Builds visible tiles for up to `budgetMs`, and returns whether all of them are up to date. */
    buildVisibleTiles: (budgetMs) => buildStaleTiles(visibleTiles, performance.now() + budgetMs),

    /**
     * Like `buildVisibleTiles`, and then builds the tiles that a pan would reveal, nearest first. While the view
     * `isMoving`, drafts come first.
     */
    buildTiles(budgetMs, { isMoving = false } = {}) {
      const deadline = performance.now() + budgetMs;
      const draftTiles = isMoving ? getDraftTiles(getQueuedTiles(DRAFT_DISTANCE)) : [];
      return buildStaleTiles(draftTiles, deadline, draftGrid) && buildStaleTiles(getQueuedTiles(), deadline);
    },

    /** Returns a new picture, which the caller disposes, or null if the last one is still current. */
    composePicture() {
      if (!isPictureStale) return null;
      isPictureStale = false;
      if (nearbyTiles.every((tile) => tile.isBuilt)) fallbackTiles = [];
      return recordPicture((canvas) => {
        [...nearbyTiles, ...getDraftTiles(nearbyTiles)].forEach(
          ({ picture }) => picture && canvas.drawPicture(picture),
        );
        fallbackTiles
          .filter((tile) => getGap(tile.bounds, viewBounds) < activeGrid.tileSize)
          .forEach((tile) => drawFallbackTile(canvas, tile));
      });
    },

    isViewComplete: () => visibleTiles.every((tile) => !tile.isStale),
    /** Whether every visible tile shows its items, if only as a draft. */
    isViewCovered: () => getDraftTiles(visibleTiles).every((tile) => tile.isBuilt),

    /** Draws `items` as the tiles show them, reusing their cached drawables. */
    drawItems(canvas, items) {
      const cache = drawableCaches[grids.indexOf(activeGrid)];
      cache.splitIntoBatches(items).forEach((batch) => cache.drawBatch(canvas, batch));
    },

    /** Dims or hides items without editing them. `opacities` maps item ids to values from 0 to 1. */
    setItemOpacities(opacities) {
      const itemIds = [...new Set([...opacitiesById.keys(), ...opacities.keys()])].filter(
        (id) => opacitiesById.get(id) !== opacities.get(id) && scene.getItem(id),
      );
      opacitiesById = opacities;
      if (itemIds.length > 0) invalidateItems({ itemIds, dirtyBounds: itemIds.map(scene.getPaintBounds) });
    },

    dispose() {
      unsubscribe();
      allGrids.forEach((grid) => grid.evictTiles());
      drawableCaches.forEach((cache) => cache.dispose());
    },
  };
}
