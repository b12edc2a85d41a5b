import { Text } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { MAX_FONT_SCALE, MAX_TITLE_FONT_SCALES, TEXT_STYLES } from '../theme/typography';

/** `variant` is a key of `TEXT_STYLES` and `color` a key of the color palette. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
