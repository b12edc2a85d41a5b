import { NavigationContext } from '@react-navigation/native';
import { use, useRef } from 'react';

import { IsLayerInFrontContext } from '../../context/OverlaysContext';

/** Bounds the time for which a pending handler blocks its button, so that no button can stay blocked. */
export const REPEATED_PRESS_TIMEOUT_MS = 1000;

/**
 * Returns `onPress` guarded against the second tap of a double tap. Taps queue up while JavaScript is busy, so
 * one can arrive after the first has left the screen, opened or closed an overlay, or started an async task.
 */
export function usePressGuard(onPress) {
  const navigation = use(NavigationContext);
  const isLayerInFront = use(IsLayerInFrontContext);
  const blockedUntilRef = useRef(0);

  return function handlePress() {
    const isScreenInFront = navigation?.isFocused() ?? true;
    if (!isScreenInFront || !isLayerInFront() || performance.now() < blockedUntilRef.current) return;
    const result = onPress();
    if (!result?.finally) return;
    blockedUntilRef.current = performance.now() + REPEATED_PRESS_TIMEOUT_MS;
    result.finally(() => (blockedUntilRef.current = 0));
  };
}
