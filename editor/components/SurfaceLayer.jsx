import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toViewTransform } from '../../model/geometry/viewport';

/** Pans and zooms with the surface, so that `children` can be positioned in surface coordinates. */
export function SurfaceLayer({ editor, children }) {
  const { viewport } = editor.view;
  const transformStyle = useAnimatedStyle(() => ({ transform: toViewTransform(viewport.get()) }));
  return <Animated.View style={[styles.layer, transformStyle]}>{children}</Animated.View>;
}

/** Returns the style that positions a child of `SurfaceLayer` at `bounds`. */
export function getBoundsStyle({ x, y, w, h }) {
  return { position: 'absolute', left: x, top: y, width: w, height: h };
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    transformOrigin: 'top left',
    pointerEvents: 'box-none',
  },
});
