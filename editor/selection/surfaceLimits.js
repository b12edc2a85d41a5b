// A frame or page clips what lies outside it, where no gesture could select it again.
import { getCenter, getCorners, getPointsBounds } from '../../model/geometry/bounds';
import { createScaling, createTranslation, transformBounds } from '../../model/geometry/transform';
import { getItemBounds } from '../../model/items/items';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { clampNumber } from '../../utils/clampNumber';

/**
 * Returns the bounds of what must stay on `surface` when `items` move: each item's center, and all of a link, which
 * would otherwise be pushed off the button under it.
 */
export function getAnchorBounds(items, surface, getRecord) {
  const points = items.flatMap((item) => {
    const bounds = getItemBounds(item, getRecord);
    return item.type === 'hotspot' ? getCorners(bounds) : [getCenter(bounds)];
  });
  const surfaceBounds = getSurfaceBounds(surface);
  if (!surfaceBounds) return getPointsBounds(points);
  // A stroke that runs off the edge may have its center outside already.
  return getPointsBounds(
    points.map(({ x, y }) => ({
      x: clampNumber(x, 0, surfaceBounds.w),
      y: clampNumber(y, 0, surfaceBounds.h),
    })),
  );
}

/** Returns the translation by `offset`, limited so that `anchorBounds` stays on `surface`. */
export function getMoveTransform(anchorBounds, offset, surface) {
  const surfaceBounds = getSurfaceBounds(surface);
  if (!surfaceBounds) return createTranslation(offset.x, offset.y);
  const { x, y, w, h } = anchorBounds;
  return createTranslation(
    clampNumber(offset.x, -x, surfaceBounds.w - x - w),
    clampNumber(offset.y, -y, surfaceBounds.h - y - h),
  );
}

/** Like `getMoveTransform`, but shrinks `bounds` to fit if `anchorBounds` is larger than `surface`. */
export function getPasteTransform({ bounds, anchorBounds }, offset, surface) {
  const surfaceBounds = getSurfaceBounds(surface);
  if (!surfaceBounds || (anchorBounds.w <= surfaceBounds.w && anchorBounds.h <= surfaceBounds.h))
    return getMoveTransform(anchorBounds, offset, surface);
  const scale = Math.min(surfaceBounds.w / bounds.w, surfaceBounds.h / bounds.h);
  const scaling = createScaling(getCenter(bounds), scale, scale);
  const { dx, dy } = getMoveTransform(transformBounds(bounds, scaling), offset, surface);
  return { ...scaling, dx: scaling.dx + dx, dy: scaling.dy + dy };
}

/** Returns the largest scale about `origin` that keeps the range from `start` to `end` between 0 and `length`. */
function getMaxAxisScale(origin, start, end, length) {
  return Math.min(
    start < origin ? origin / (origin - start) : Infinity,
    end > origin ? (length - origin) / (end - origin) : Infinity,
  );
}

/** Returns the largest `{x, y}` scales about `origin` that keep `anchorBounds` on `surface`. */
export function getMaxScales({ x, y, w, h }, origin, surface) {
  const surfaceBounds = getSurfaceBounds(surface);
  if (!surfaceBounds) return { x: Infinity, y: Infinity };
  return {
    x: getMaxAxisScale(origin.x, x, x + w, surfaceBounds.w),
    y: getMaxAxisScale(origin.y, y, y + h, surfaceBounds.h),
  };
}
