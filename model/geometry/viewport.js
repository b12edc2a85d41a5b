// A viewport is `{x, y, scale}`, where view point = surface point × scale + (x, y).
// `area` is the part of the view, in view coordinates, that no toolbar covers.
import { clampNumber } from '../../utils/clampNumber';

export const MIN_SCALE = 0.1;
export const MAX_SCALE = 8;
const EDGE_OVERSCROLL = 48;
const FLING_TRAVEL_SECONDS = 0.16;

export function toSurfacePoint(viewport, point) {
  'worklet';
  return { x: (point.x - viewport.x) / viewport.scale, y: (point.y - viewport.y) / viewport.scale };
}

export function toViewPoint(viewport, point) {
  'worklet';
  return { x: point.x * viewport.scale + viewport.x, y: point.y * viewport.scale + viewport.y };
}

export function toSurfaceBounds(viewport, bounds) {
  const { x, y } = toSurfacePoint(viewport, bounds);
  return { x, y, w: bounds.w / viewport.scale, h: bounds.h / viewport.scale };
}

export function toViewBounds(viewport, bounds) {
  'worklet';
  const { x, y } = toViewPoint(viewport, bounds);
  return { x, y, w: bounds.w * viewport.scale, h: bounds.h * viewport.scale };
}

/** Returns `viewport` as the `transform` of a view or a Skia group. */
export function toViewTransform({ x, y, scale }) {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { scale }];
}

/** Returns the viewport that centers `bounds` in `area` at the largest scale up to `maxScale`. */
export function fitViewport(bounds, area, maxScale = MAX_SCALE) {
  const scale = clampNumber(Math.min(area.w / bounds.w, area.h / bounds.h), MIN_SCALE, maxScale);
  return {
    x: area.x + (area.w - bounds.w * scale) / 2 - bounds.x * scale,
    y: area.y + (area.h - bounds.h * scale) / 2 - bounds.y * scale,
    scale,
  };
}

function constrainOffset(offset, contentLength, areaStart, areaLength) {
  'worklet';
  const freeLength = areaLength - contentLength;
  if (freeLength > -1) return areaStart + freeLength / 2;
  return clampNumber(offset, areaStart + freeLength - EDGE_OVERSCROLL, areaStart + EDGE_OVERSCROLL);
}

/**
 * Returns `viewport` with a bounded surface kept in view.
 * `limits` is `{area, surfaceSize, minScale}`; `surfaceSize` is null for an unbounded page.
 */
export function constrainViewport(viewport, { area, surfaceSize }) {
  'worklet';
  if (!surfaceSize) return viewport;
  return {
    x: constrainOffset(viewport.x, surfaceSize.w * viewport.scale, area.x, area.w),
    y: constrainOffset(viewport.y, surfaceSize.h * viewport.scale, area.y, area.h),
    scale: viewport.scale,
  };
}

/** Returns `viewport` zoomed by `scaleFactor`, with the content under view point `from` moved to `to`. */
export function moveViewport(viewport, { from, to, scaleFactor }, limits) {
  'worklet';
  const scale = clampNumber(viewport.scale * scaleFactor, limits.minScale, MAX_SCALE);
  const anchor = toSurfacePoint(viewport, from);
  return constrainViewport({ x: to.x - anchor.x * scale, y: to.y - anchor.y * scale, scale }, limits);
}

/** Returns the viewport at which a pan that ends at the given velocity, in view points a second, stops. */
export function getFlingTarget(viewport, { velocityX, velocityY }, limits) {
  'worklet';
  const to = { x: velocityX * FLING_TRAVEL_SECONDS, y: velocityY * FLING_TRAVEL_SECONDS };
  return moveViewport(viewport, { from: { x: 0, y: 0 }, to, scaleFactor: 1 }, limits);
}
