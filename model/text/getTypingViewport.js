import { clampNumber } from '../../utils/clampNumber';
import { constrainBounds } from '../geometry/bounds';
import { MAX_SCALE, MIN_SCALE, toViewBounds } from '../geometry/viewport';

/** In view points. */
const MIN_LEGIBLE_FONT_SIZE = 14;

/**
 * Returns the viewport nearest to `viewport` that shows text of `fontSize` legibly, with `bounds` inside
 * `area`. Bounds that are too tall start at the top of `area`.
 */
export function getTypingViewport(viewport, { bounds, fontSize }, area) {
  const legibleScale = Math.max(viewport.scale, MIN_LEGIBLE_FONT_SIZE / fontSize);
  const scale = clampNumber(Math.min(legibleScale, area.w / bounds.w), MIN_SCALE, MAX_SCALE);
  const { x, y } = constrainBounds(
    { ...toViewBounds(viewport, bounds), w: bounds.w * scale, h: bounds.h * scale },
    area,
  );
  return { x: x - bounds.x * scale, y: y - bounds.y * scale, scale };
}
