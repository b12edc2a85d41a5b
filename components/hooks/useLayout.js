import { useWindowDimensions } from 'react-native';

import { MIN_TABLET_SIDE } from '../../theme/metrics';

/** Describes the window. Layout follows its size, never the device type. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isLandscape = width > height;
  return { width, height, isTablet, isLandscape, isLandscapePhone: isLandscape && !isTablet };
}
