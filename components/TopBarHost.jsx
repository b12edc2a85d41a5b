import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';

/** Shows `bar`, if there is one, on a dark strip above `children`. They move down, so it covers nothing. */
export function TopBarHost({ bar, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasBar = Boolean(bar);
  const screenInsets = useMemo(() => (hasBar ? { ...insets, top: 0 } : insets), [insets, hasBar]);

  return (
    <>
      {hasBar && (
        <View
          style={{
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            backgroundColor: colors.capsule,
          }}
        >
          <StatusBar style="light" />
          {bar}
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
