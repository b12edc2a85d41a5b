import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME } from '../theme/colors';

const SchemeContext = createContext('light');

/** Follows the device's light or dark appearance. */
export function ThemeProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // The root view shows through during rotation and screen transitions.
  useEffect(() => {
    setBackgroundColorAsync(COLORS_BY_SCHEME[scheme].background);
  }, [scheme]);

  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

/** Gives `children` the dark palette whatever the device's appearance. */
export function DarkAppearance({ children }) {
  return <SchemeContext value="dark">{children}</SchemeContext>;
}

export function useTheme() {
  const scheme = use(SchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Returns a hook that gives the style sheet `getStyles(colors)` for the present appearance. */
export function createStylesHook(getStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(getStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(SchemeContext)];
  };
}
