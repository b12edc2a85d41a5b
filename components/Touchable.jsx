import { Pressable, StyleSheet } from 'react-native';

import { usePressGuard } from './hooks/usePressGuard';

/** The base of everything tappable: a button role, pressed and disabled states, and a double-tap guard. */
export function Touchable({ style, disabled, onPress, ...pressableProps }) {
  const handlePress = usePressGuard(onPress);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
