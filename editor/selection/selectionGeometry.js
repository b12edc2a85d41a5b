import { createScaleLimits } from './surfaceLimits';
import { containsPoint, expandBounds, getCenter, getCorners, getDistance } from '../../model/geometry/bounds';
import { createScaling } from '../../model/geometry/transform';
import { getRecordType } from '../../model/records/recordTypes';

// In view points.
export const SELECTION_PADDING = 6;
const HANDLE_TOUCH_RADIUS = 22;
/** In surface units. */
const MIN_RESIZED_LENGTH = 16;

export function getResizeMode({ items }) {
  const modes = items.map((item) => getRecordType(item.type).resizeMode);
  if (modes.every((mode) => mode === 'none')) return 'none';
  return items.length === 1 ? modes[0] : 'proportional';
}

/** Returns the index (see `getCorners`) of the resize handle under `sample`, or -1. */
export function findHandleIndex(selection, sample) {
  if (getResizeMode(selection) === 'none') return -1;
  // On a small selection the handles' touch areas cover it all, so the center must still win.
  const touchRadius = Math.min(
    HANDLE_TOUCH_RADIUS / sample.scale,
    getDistance(getCenter(selection.bounds), sample),
  );
  const corners = getCorners(expandBounds(selection.bounds, SELECTION_PADDING / sample.scale));
  return corners.findIndex((corner) => getDistance(corner, sample) < touchRadius);
}

/** Whether a drag from `sample` moves or resizes `selection`, which may be null. */
export function isOnSelection(selection, sample) {
  if (!selection || selection.items.length === 0) return false;
  const touchBounds = expandBounds(selection.bounds, (2 * SELECTION_PADDING) / sample.scale);
  return containsPoint(touchBounds, sample) || findHandleIndex(selection, sample) >= 0;
}

function getAxisScale(length, growth) {
  return length === 0 ? 1 : Math.max(length + growth, Math.min(length, MIN_RESIZED_LENGTH)) / length;
}

/**
 * Returns the scaling that moves the corner `handleIndex` by `offset` and keeps the opposite one, limited so that
 * `anchorBounds` stays on `surface`.
 */
export function getResizeTransform({ selection, handleIndex, anchorBounds, surface }, offset) {
  const { w, h } = selection.bounds;
  const corners = getCorners(selection.bounds);
  const origin = corners[(handleIndex + 2) % 4];
  const growthX = offset.x * Math.sign(corners[handleIndex].x - origin.x);
  const growthY = offset.y * Math.sign(corners[handleIndex].y - origin.y);
  const { limitScaleX, limitScaleY } = createScaleLimits(anchorBounds, origin, surface);
  if (getResizeMode(selection) === 'free')
    return createScaling(
      origin,
      limitScaleX(getAxisScale(w, growthX)),
      limitScaleY(getAxisScale(h, growthY)),
    );
  const diagonal = Math.hypot(w, h);
  const growth = (growthX * w + growthY * h) / diagonal;
  const scale = limitScaleX(limitScaleY(getAxisScale(diagonal, growth)));
  return createScaling(origin, scale, scale);
}
