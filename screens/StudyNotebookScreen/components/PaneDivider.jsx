import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAdjustableProps } from '../../../components/getAdjustableProps';
import { createStylesHook } from '../../../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '../../../theme/metrics';
import { clampNumber } from '../../../utils/clampNumber';

const HANDLE_HEIGHT = 88;
const STEP_LENGTH = 60;

/** The handle between the panes. A guide line follows the drag, and the panes resize once, on release. */
export function PaneDivider({ x, minX, maxX, onChange }) {
  const styles = useStyles();
  const guideX = useSharedValue(null);
  const guideStyle = useAnimatedStyle(() => ({
    opacity: guideX.get() === null ? 0 : 1,
    transform: [{ translateX: guideX.get() ?? 0 }],
  }));
  const gesture = Gesture.Pan()
    .minDistance(1)
    .onUpdate(({ absoluteX }) => guideX.set(clampNumber(absoluteX, minX, maxX)))
    .onEnd(({ absoluteX }) => scheduleOnRN(onChange, clampNumber(absoluteX, minX, maxX)))
    .onFinalize(() => guideX.set(null));
  const adjustableProps = getAdjustableProps({
    label: 'PDF width',
    minimum: minX,
    maximum: Math.ceil(maxX),
    value: Math.round(x),
    onStep: (direction) => onChange(clampNumber(x + direction * STEP_LENGTH, minX, maxX)),
  });

  return (
    <>
      <Animated.View style={[styles.guide, guideStyle]} />
      <GestureDetector gesture={gesture}>
        <View
          {...adjustableProps}
          collapsable={false}
          style={[styles.handle, { left: x - MIN_TOUCH_SIZE / 2 }]}
        >
          <View style={styles.grip} />
        </View>
      </GestureDetector>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  guide: {
    position: 'absolute',
    zIndex: 2,
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    zIndex: 2,
    top: '50%',
    width: MIN_TOUCH_SIZE,
    height: HANDLE_HEIGHT,
    marginTop: -HANDLE_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 5,
    height: 48,
    borderRadius: RADII.pill,
    backgroundColor: colors.secondaryText,
    opacity: 0.6,
  },
}));
