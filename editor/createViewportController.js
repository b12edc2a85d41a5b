import { makeMutable, withTiming } from 'react-native-reanimated';

import { expandBounds, getCenter } from '../model/geometry/bounds';
import {
  constrainViewport,
  fitViewport,
  MIN_SCALE,
  moveViewport,
  toSurfaceBounds,
} from '../model/geometry/viewport';
import { getSurfaceBounds } from '../model/records/surfaceTypes';
import { DURATIONS_MS } from '../theme/metrics';

const CONTENT_MARGIN = 24;
const ORIGIN_VIEWPORT = { x: 0, y: 0, scale: 1 };

/**
 * Owns the viewport shared value and its limits, and positions it for each surface and view size.
 * `onJump(viewport)` reports such a move at once; the shared value follows on the UI thread.
 */
export function createViewportController(onJump) {
  const viewport = makeMutable(ORIGIN_VIEWPORT);
  const limits = makeMutable({ area: null, surfaceSize: null, minScale: MIN_SCALE });
  let area = null;
  let content = null;

  function getLimits() {
    const surfaceSize = getSurfaceBounds(content.surface);
    return { area, surfaceSize, minScale: surfaceSize ? fitViewport(surfaceSize, area).scale : MIN_SCALE };
  }

  /** A frame fits whole, a page fits its width, and an unbounded page fits its content. */
  function getFittedViewport() {
    const { surface, scene } = content;
    if (surface.type === 'frame') return fitViewport(getSurfaceBounds(surface), area);
    if (!surface.isUnbounded) return { x: area.x, y: area.y, scale: area.w / surface.width };
    const contentBounds = scene.getContentBounds();
    return contentBounds
      ? fitViewport(expandBounds(contentBounds, CONTENT_MARGIN), area, 1)
      : ORIGIN_VIEWPORT;
  }

  function jumpToViewport(target) {
    const constrainedViewport = constrainViewport(target, getLimits());
    limits.set(getLimits());
    viewport.set({ ...constrainedViewport });
    onJump(constrainedViewport);
  }

  function animateToViewport(target) {
    viewport.set(withTiming(constrainViewport(target, getLimits()), { duration: DURATIONS_MS.long }));
  }

  function getRevealingViewport(bounds) {
    const scale = content.surface.isUnbounded ? 1 : getFittedViewport().scale;
    return fitViewport(expandBounds(bounds, CONTENT_MARGIN), area, scale);
  }

  function showInitialViewport() {
    const { savedViewport, revealedBounds } = content;
    jumpToViewport(
      revealedBounds ? getRevealingViewport(revealedBounds) : (savedViewport ?? getFittedViewport()),
    );
  }

  return {
    viewport,
    limits,
    /** Returns a copy of the present viewport, or undefined before the view has a size. */
    getViewport: () => (area ? { ...viewport.get() } : undefined),

    /** Sets `{surface, scene, savedViewport?}`. */
    setContent(nextContent) {
      content = nextContent;
      if (area) showInitialViewport();
    },

    /** Sets the uncovered part of the view. A resize keeps the position and the zoom relative to fit. */
    setArea(nextArea) {
      const previous = area && content && { area, fittedScale: getFittedViewport().scale };
      area = nextArea;
      if (!previous) {
        if (content) showInitialViewport();
        return;
      }
      const scaleFactor = content.surface.isUnbounded ? 1 : getFittedViewport().scale / previous.fittedScale;
      jumpToViewport(
        moveViewport(viewport.get(), { from: previous.area, to: area, scaleFactor }, getLimits()),
      );
    },

    fitToScreen() {
      if (area && content) animateToViewport(getFittedViewport());
    },

    /** Zooms about the center of the view to `getScale(presentScale)`, within the limits. */
    changeZoom(getScale) {
      if (!area || !content) return;
      const { scale } = viewport.get();
      const movement = { from: getCenter(area), to: getCenter(area), scaleFactor: getScale(scale) / scale };
      animateToViewport(moveViewport(viewport.get(), movement, getLimits()));
    },

    /** Scrolls `bounds` (surface coordinates) to the center of the view. */
    revealBounds(bounds) {
      if (area) animateToViewport(getRevealingViewport(bounds));
      else content.revealedBounds = bounds;
    },

    /** Returns the uncovered part of the view in surface coordinates. */
    getVisibleBounds: () =>
      area
        ? toSurfaceBounds(viewport.get(), area)
        : { x: 0, y: 0, w: content.surface.width, h: content.surface.height },
  };
}
