import { Image } from 'expo-image';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStylesHook } from '../../../context/ThemeContext';
import { toViewPoint } from '../../../model/geometry/viewport';
import { RADII } from '../../../theme/metrics';
import { clampNumber } from '../../../utils/clampNumber';

const MAGNIFICATION = 2.5;
// In view points.
const RADIUS = 56;
const CORNER_DISTANCE = 104;
const CROSSHAIR_LENGTH = 28;

/** Magnifies the photo around the corner being dragged: above the finger, or beside it near the top edge. */
export function Loupe({ photo, corners, activeIndex, viewport }) {
  const styles = useStyles();
  const scale = viewport.scale * MAGNIFICATION;
  const viewWidth = 2 * viewport.x + photo.size.w * viewport.scale;

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(viewport, corners.get()[activeIndex.get() ?? 0]);
    const offsetY = Math.min(CORNER_DISTANCE, y - RADIUS);
    const offsetX = Math.sqrt(CORNER_DISTANCE ** 2 - offsetY ** 2) * (x < viewWidth / 2 ? 1 : -1);
    return {
      opacity: activeIndex.get() === null ? 0 : 1,
      transform: [
        { translateX: clampNumber(x + offsetX, RADIUS, viewWidth - RADIUS) - RADIUS },
        { translateY: y - offsetY - RADIUS },
      ],
    };
  });
  const photoStyle = useAnimatedStyle(() => {
    const { x, y } = corners.get()[activeIndex.get() ?? 0];
    return { transform: [{ translateX: RADIUS - x * scale }, { translateY: RADIUS - y * scale }] };
  });

  return (
    <Animated.View aria-hidden testID="loupe" style={[styles.loupe, positionStyle]}>
      <Animated.View style={[styles.photo, photoStyle]}>
        <Image
          source={{ uri: photo.uri }}
          contentFit="fill"
          cachePolicy="memory"
          style={{ width: photo.size.w * scale, height: photo.size.h * scale }}
        />
      </Animated.View>
      <View style={styles.rim} />
      <View style={[styles.crosshair, { width: CROSSHAIR_LENGTH }]} />
      <View style={[styles.crosshair, { height: CROSSHAIR_LENGTH }]} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  loupe: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', top: 0, left: 0 },
  rim: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: RADII.pill,
  },
  crosshair: { position: 'absolute', width: 2, height: 2, backgroundColor: colors.accent },
}));
