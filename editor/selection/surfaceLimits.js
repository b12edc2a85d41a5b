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

/** Returns the `[minimum, maximum]` scale about `origin` that keeps `start` to `end` between 0 and `length`. */
function getAxisScaleRange(origin, start, end, length) {
  if (origin < 0) return [origin / (origin - start), (length - origin) / (end - origin)];
  if (origin > length) return [(length - origin) / (end - origin), origin / (origin - start)];
  const maximum = Math.min(
    start < origin ? origin / (origin - start) : Infinity,
    end > origin ? (length - origin) / (end - origin) : Infinity,
  );
  return [0, maximum];
}

/** Returns functions that limit a scale about `origin`, on one axis each, so that `anchorBounds` stays on `surface`. */
export function createScaleLimits({ x, y, w, h }, origin, surface) {
  const surfaceBounds = getSurfaceBounds(surface);
  if (!surfaceBounds) return { limitScaleX: (scale) => scale, limitScaleY: (scale) => scale };
  return {
    limitScaleX: (scale) => clampNumber(scale, ...getAxisScaleRange(origin.x, x, x + w, surfaceBounds.w)),
    limitScaleY: (scale) => clampNumber(scale, ...getAxisScaleRange(origin.y, y, y + h, surfaceBounds.h)),
  };
}
