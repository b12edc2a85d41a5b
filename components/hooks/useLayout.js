import { useWindowDimensions } from 'react-native';

import { MIN_TABLET_SIDE } from '../../theme/metrics';

/** From this font scale on, text that normally shares a row takes the row's whole width. */
const MIN_LARGE_FONT_SCALE = 1.5;

/** Describes the window. Layout follows its size, never the device type. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const isLandscape = width > height;
  return {
    width,
    height,
    isTablet,
    isLandscape,
    isLandscapePhone: isLandscape && !isTablet,
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
