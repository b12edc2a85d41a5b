import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '../context/ThemeContext';

/** A decorative Material Design icon. `color` is a key of the color palette. */
export function Icon({ name, size = 22, color = 'text', style }) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
