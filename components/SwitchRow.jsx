import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { useAdapters } from '../context/AdaptersContext';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import { DURATIONS_MS, RADII, SHADOWS } from '../theme/metrics';

const THUMB_TRAVEL = 20;
const TIMING = { duration: DURATIONS_MS.short };

/** A `ListRow` that is a switch as a whole. `children` precede the switch. */
export function SwitchRow({ value, onChange, children, ...rowProps }) {
  const { haptics } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles();
  const trackColor = value ? colors.accent : colors.control;
  const trackStyle = useAnimatedStyle(() => ({ backgroundColor: withTiming(trackColor, TIMING) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, TIMING) }],
  }));

  function toggleValue() {
    haptics.playSelection();
    return onChange(!value);
  }

  return (
    <ListRow {...rowProps} role="switch" aria-checked={value} onPress={toggleValue}>
      {children}
      <Animated.View style={[styles.track, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </ListRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 50, padding: 2, borderRadius: RADII.pill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    backgroundColor: colors.onAccent,
    boxShadow: SHADOWS.card,
  },
}));
