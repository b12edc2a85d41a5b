import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS } from '../theme/metrics';

/** Fades in when mounted, and out while `isVisible` is false. */
export function FadeView({ isVisible = true, style, ...viewProps }) {
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withTiming(isVisible ? 1 : 0, { duration: DURATIONS_MS.short })),
    [isVisible, opacity],
  );
  return <Animated.View {...viewProps} style={[style, opacityStyle]} />;
}
