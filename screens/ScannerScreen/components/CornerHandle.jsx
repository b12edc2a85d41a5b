import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStylesHook } from '../../../context/ThemeContext';
import { toViewPoint } from '../../../model/geometry/viewport';
import { isConvexQuad } from '../../../model/scan/perspective';
import { RADII } from '../../../theme/metrics';
import { clampNumber } from '../../../utils/clampNumber';

// In view points.
const TOUCH_SIZE = 56;
const RING_SIZE = 26;
const CONVEXITY_MARGIN = 6;
const ACCESSIBILITY_STEP = 8;

const DIRECTIONS = { left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] };
const ACCESSIBILITY_ACTIONS = Object.keys(DIRECTIONS).map((name) => ({ name, label: `Move ${name}` }));

/** Drags `corners[index]`, keeping it inside the photo and the outline convex. */
export function CornerHandle({ label, index, photo, corners, activeIndex, viewport }) {
  const styles = useStyles();
  const dragStart = useSharedValue(null);
  const { w, h } = photo.size;

  /** Sets the corner to `origin` (photo pixels) plus an offset in view points. */
  const moveCorner = (origin, dx, dy) => {
    'worklet';
    const nextCorners = corners.get().slice();
    nextCorners[index] = {
      x: clampNumber(origin.x + dx / viewport.scale, 0, w),
      y: clampNumber(origin.y + dy / viewport.scale, 0, h),
    };
    if (isConvexQuad(nextCorners, CONVEXITY_MARGIN / viewport.scale)) corners.set(nextCorners);
  };

  const gesture = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      dragStart.set({ corner: corners.get()[index], absoluteX, absoluteY });
      activeIndex.set(index);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const start = dragStart.get();
      moveCorner(start.corner, absoluteX - start.absoluteX, absoluteY - start.absoluteY);
    })
    .onFinalize(() => activeIndex.set(null));

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = toViewPoint(viewport, corners.get()[index]);
    return { transform: [{ translateX: x - TOUCH_SIZE / 2 }, { translateY: y - TOUCH_SIZE / 2 }] };
  });

  function handleAccessibilityAction({ nativeEvent }) {
    const [dx, dy] = DIRECTIONS[nativeEvent.actionName];
    moveCorner(corners.get()[index], dx * ACCESSIBILITY_STEP, dy * ACCESSIBILITY_STEP);
  }

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.handle, positionStyle]}
      >
        <View style={styles.ring} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  handle: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 3,
    borderColor: colors.onAccent,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
