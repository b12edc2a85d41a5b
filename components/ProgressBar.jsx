import { View } from 'react-native';

import { createStylesHook } from '../context/ThemeContext';
import { RADII } from '../theme/metrics';
import { clampNumber } from '../utils/clampNumber';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const percentage = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
