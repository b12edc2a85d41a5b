import { ActivityIndicator } from 'react-native';

import { useTheme } from '../context/ThemeContext';

/** `color` is a key of the color palette. Without a `label`, screen readers skip it for the text beside it. */
export function Spinner({ color = 'secondaryText', label, ...indicatorProps }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      color={colors[color]}
      {...indicatorProps}
    />
  );
}
