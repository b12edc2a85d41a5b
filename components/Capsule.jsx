import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '../context/ThemeContext';
import { RADII, SHADOWS } from '../theme/metrics';

/** The floating dark row behind the tab bar, the toolbar, toasts and action bars. */
export function Capsule({ style, ...viewProps }) {
  return <View {...viewProps} style={[useStyles().capsule, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.capsuleBorder,
    backgroundColor: colors.capsule,
    boxShadow: SHADOWS.floating,
  },
}));
