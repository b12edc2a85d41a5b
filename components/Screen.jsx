import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../context/ThemeContext';

/** Fills the window inside the top and side safe areas. Content may scroll under the bottom one. */
export function Screen({ background = 'background', children }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors[background],
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {children}
    </View>
  );
}
