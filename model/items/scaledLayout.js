// For items whose content has a natural size, the layout `{w, h}`, and is scaled to fit their bounds.
import { constrainBounds } from '../geometry/bounds';

export function getLayoutScale(bounds, layout) {
  return Math.min(bounds.w / layout.w, bounds.h / layout.h);
}

/** Returns the bounds for `layout` that keep the scale and position of `bounds` as far as `pageBounds`, if any, allow. */
export function resizeToLayout(bounds, { previousLayout, layout, pageBounds }) {
  const scale = Math.min(
    getLayoutScale(bounds, previousLayout),
    pageBounds ? getLayoutScale(pageBounds, layout) : Infinity,
  );
  const resizedBounds = { ...bounds, w: layout.w * scale, h: layout.h * scale };
  return pageBounds ? constrainBounds(resizedBounds, pageBounds) : resizedBounds;
}
