import { useLayout } from './useLayout';
import { useSheetWidth } from './useSheetWidth';
import { SPACING } from '../../theme/metrics';

/** Returns `{width, maxHeight}` for a list that scrolls inside a `Sheet`, in `heightFraction` of the window. */
export function useSheetListSize(heightFraction) {
  const { height } = useLayout();
  return { width: useSheetWidth() - 2 * SPACING.xl, maxHeight: height * heightFraction };
}
