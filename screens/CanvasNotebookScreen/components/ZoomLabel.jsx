import { TextInput } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';

import { createStylesHook } from '../../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '../../../theme/typography';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The header's subtitle. It is a read-only input because only that can change its text on the UI thread. */
export function ZoomLabel({ viewport }) {
  const styles = useStyles();
  const text = useDerivedValue(() => `Canvas · ${Math.round(viewport.get().scale * 100)}%`);
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      readOnly
      accessible={false}
      testID="zoom-label"
      tabIndex={-1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      animatedProps={animatedProps}
      style={styles.label}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  label: {
    ...TEXT_STYLES.caption,
    width: '100%',
    padding: 0,
    color: colors.secondaryText,
    pointerEvents: 'none',
  },
}));
