import { View } from 'react-native';

import { createStylesHook } from '../../../context/ThemeContext';
import { RADII, SPACING } from '../../../theme/metrics';

/** Clockwise from the top left. */
const BRACKET_POSITIONS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corner brackets over the camera picture. */
export function FramingGuide() {
  const styles = useStyles();
  return (
    <View style={styles.guide}>
      {BRACKET_POSITIONS.map((position, index) => (
        <View
          key={index}
          style={[styles.bracket, position, { transform: [{ rotate: `${90 * index}deg` }] }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  guide: { flex: 1, margin: SPACING.xl, pointerEvents: 'none' },
  bracket: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: RADII.card,
    borderColor: colors.capsuleText,
  },
}));
