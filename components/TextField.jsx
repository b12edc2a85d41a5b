import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from './AppText';
import { ErrorLayoutContext } from './hooks/useFocusedFieldScroll';
import { IsInSheetContext } from './Sheet';
import { createStylesHook, useTheme } from '../context/ThemeContext';
import { RADII, SPACING } from '../theme/metrics';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../theme/typography';
import { formatLengthLimit } from '../utils/formatting';

/** Returns the message for `text` that exceeds `lengthLimit`, or null if it fits. */
export function getLengthError(text, lengthLimit) {
  return text.trim().length > lengthLimit ? formatLengthLimit(lengthLimit) : null;
}

/**
 * A labeled input with its error beside it. Text over `lengthLimit` is kept and reported, never cut.
 * The counter shows near the limit, or always with `showsCounter`.
 */
export function TextField({ label, value, error, lengthLimit, showsCounter, style, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const onErrorLayout = use(ErrorLayoutContext);
  const lengthError = getLengthError(value, lengthLimit);
  const message = lengthError ?? error;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        {(showsCounter || value.length > lengthLimit * 0.8) && (
          <AppText variant="caption" color={lengthError ? 'danger' : 'secondaryText'}>
            {value.trim().length} / {lengthLimit}
          </AppText>
        )}
      </View>
      <Input
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        {...inputProps}
        value={value}
        style={[styles.input, inputProps.multiline && styles.multiline, message && styles.invalid, style]}
      />
      {Boolean(message) && (
        <AppText role="alert" variant="caption" color="danger" onLayout={onErrorLayout}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', gap: SPACING.sm },
  label: { flex: 1 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceInset,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 200, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
