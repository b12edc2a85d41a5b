import { expandBounds, constrainBounds } from '../../model/geometry/bounds';
import { getMediaFileNames } from '../../model/records/recordTypes';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { createSceneCompositor } from '../../services/rendering/createSceneCompositor';

const MOVING_VIEW_BUDGET_MS = 2.25;
const STILL_VIEW_BUDGET_MS = 7;
/** A surface of ordinary size appears whole instead of tile by tile. */
const FIRST_PAINT_BUDGET_MS = 120;

/** Keeps `slot` showing the finished items of `scene`, building missing tiles a few milliseconds per frame. */
export function startSceneLayer({ session, surface, scene, renderer, drawContext, slot }) {
  const surfaceBounds = getSurfaceBounds(surface);
  const compositor = createSceneCompositor({
    scene,
    renderer,
    drawContext,
    allowsBitmaps: !surfaceBounds,
    onInvalidate: scheduleEdits,
  });
  let frameRequest = null;
  let hasPendingEdits = false;
  let hasPainted = false;
  let hasViewMoved = false;

  function presentPicture() {
    const picture = compositor.composePicture();
    if (picture) slot.setPicture(picture);
  }

  function requestFrame() {
    frameRequest ??= requestAnimationFrame(() => {
      frameRequest = null;
      const budgetMs = hasViewMoved ? MOVING_VIEW_BUDGET_MS : STILL_VIEW_BUDGET_MS;
      const isComplete = compositor.buildTiles(budgetMs, { isMoving: hasViewMoved });
      hasViewMoved = false;
      presentPicture();
      if (!isComplete) requestFrame();
    });
  }

  function presentEdits() {
    if (!hasPendingEdits) return;
    hasPendingEdits = false;
    compositor.rebuildEditedTiles();
    presentPicture();
    requestFrame();
  }

  function scheduleEdits() {
    if (!hasPendingEdits) queueMicrotask(presentEdits);
    hasPendingEdits = true;
  }

  const unsubscribeFromImages = renderer.imageCache.subscribe((fileName) => {
    const items = session
      .getNonInkItems(surface.id)
      .filter((item) => getMediaFileNames(item).includes(fileName));
    scene.invalidateItems(items.map((item) => item.id));
  });

  return {
    /** Redraws pending edits now instead of at the end of the present task. */
    presentEdits,
    setItemOpacities: compositor.setItemOpacities,
    drawItems: compositor.drawItems,
    isViewComplete: compositor.isViewComplete,
    isViewCovered: compositor.isViewCovered,

    setView(visibleBounds, scale) {
      compositor.setView(
        surfaceBounds ? constrainBounds(visibleBounds, expandBounds(surfaceBounds, -1)) : visibleBounds,
        scale,
      );
      hasViewMoved = true;
      if (!hasPainted) {
        hasPainted = true;
        compositor.buildVisibleTiles(FIRST_PAINT_BUDGET_MS);
        presentPicture();
      }
      requestFrame();
    },

    stop() {
      hasPendingEdits = false;
      if (frameRequest !== null) cancelAnimationFrame(frameRequest);
      unsubscribeFromImages();
      compositor.dispose();
    },
  };
}
