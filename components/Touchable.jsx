import { Pressable, StyleSheet } from 'react-native';

/** The base of everything tappable: a button role, a pressed state and a disabled state. */
export function Touchable({ style, disabled, onPress, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
