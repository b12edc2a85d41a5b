import { useLayout } from '../../../components/hooks/useLayout';

/** Returns whether the window is too low for controls below the picture: a phone in landscape. */
export function useHasSidePanel() {
  const { isLandscape, isTablet } = useLayout();
  return isLandscape && !isTablet;
}
