import { Text } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { TEXT_STYLES } from '../theme/typography';

/** `variant` is a key of `TEXT_STYLES` and `color` a key of the color palette. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
    />
  );
}
