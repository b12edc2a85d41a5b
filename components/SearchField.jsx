import { TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';

/** A search input with a button that clears it. `label` is read by screen readers. */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="secondaryText"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
}));
