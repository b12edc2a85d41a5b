import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { useTheme } from '../context/ThemeContext';

export function NavigationRoot({ children }) {
  const { scheme, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
      text: colors.text,
    },
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
