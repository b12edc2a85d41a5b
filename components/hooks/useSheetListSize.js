import { useLayout } from './useLayout';
import { MAX_SHEET_WIDTH, SPACING } from '../../theme/metrics';

/** Returns `{width, maxHeight}` for a list that scrolls inside a `Sheet`, in `heightFraction` of the window. */
export function useSheetListSize(heightFraction) {
  const { width, height } = useLayout();
  return { width: Math.min(width, MAX_SHEET_WIDTH) - 2 * SPACING.xl, maxHeight: height * heightFraction };
}
