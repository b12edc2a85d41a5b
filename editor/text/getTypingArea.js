import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

/** The width of the typing bar when it stands beside the text. */
export const SIDE_BAR_WIDTH = 360;
export const BAR_MARGIN = SPACING.md;

/**
 * Returns the part of `area` that neither the keyboard nor the typing bar covers. `bottomInset` is the height
 * of the keyboard or the safe area at the bottom of a view of `viewSize`.
 */
export function getTypingArea(area, { viewSize, bottomInset, barHeight, isBarBeside }) {
  const right = isBarBeside ? viewSize.w - SPACING.sm - SIDE_BAR_WIDTH - BAR_MARGIN : area.x + area.w;
  const bottom = viewSize.h - bottomInset - BAR_MARGIN - (isBarBeside ? 0 : barHeight + BAR_MARGIN);
  return {
    ...area,
    w: Math.max(right - area.x, MIN_TOUCH_SIZE),
    h: Math.max(bottom - area.y, MIN_TOUCH_SIZE),
  };
}
