import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from './useLayout';
import { MAX_READABLE_WIDTH, MAX_SHEET_WIDTH } from '../../theme/metrics';

/** Returns the width of a `Sheet`. On a landscape phone it is wider, because its actions share the title's row. */
export function useSheetWidth() {
  const { width, isLandscapePhone } = useLayout();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - 2 * Math.max(left, right), isLandscapePhone ? MAX_READABLE_WIDTH : MAX_SHEET_WIDTH);
}
