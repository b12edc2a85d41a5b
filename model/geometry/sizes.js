// A size is `{w, h}`.
import { getCenter } from './bounds';

/** Rounds to 0.01, so that a side which is scaled to a container's length equals it exactly. */
function scaleSize({ w, h }, scale) {
  return { w: Math.round(w * scale * 100) / 100, h: Math.round(h * scale * 100) / 100 };
}

/** Returns `size` in whole pixels, scaled down if its longer side exceeds `maxSide`. */
export function limitSize(size, maxSide) {
  const { w, h } = scaleSize(size, Math.min(1, maxSide / Math.max(size.w, size.h)));
  return { w: Math.max(1, Math.round(w)), h: Math.max(1, Math.round(h)) };
}

/** Returns the bounds of the given size whose center is the point `center`. */
export function centerSize({ w, h }, center) {
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}

/** Returns the largest size with the proportions of `size` that fits in `maxSize`. */
export function fitSize(size, maxSize) {
  return scaleSize(size, Math.min(maxSize.w / size.w, maxSize.h / size.h));
}

/** Returns the largest bounds with the proportions of `size` that fit in `container`, centered. */
export function getContainedBounds(size, container) {
  return centerSize(fitSize(size, container), getCenter(container));
}

/** Returns the smallest bounds with the proportions of `size` that cover `container`, centered. */
export function getCoveringBounds(size, container) {
  return centerSize(
    scaleSize(size, Math.max(container.w / size.w, container.h / size.h)),
    getCenter(container),
  );
}
