import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { CODE_TEXT_STYLE } from './codeTextStyle';
import { useSheetListSize } from '../../components/hooks/useSheetListSize';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { highlightCode } from '../../model/code/highlightCode';
import { RADII, SPACING } from '../../theme/metrics';

/** Leaves room for the keys and the keyboard. */
const HEIGHT_FRACTION = 0.27;
const PLACEHOLDERS = { python: 'print("Hello")', javascript: 'console.log("Hello");' };
/** The input and the text under it must wrap alike. Android's default strategy differs between the two. */
const WRAPPING_PROPS = { textBreakStrategy: 'simple', maxFontSizeMultiplier: 2 };

const HighlightedText = memo(function HighlightedText({ source, language }) {
  const { colors } = useTheme();
  return (
    <Text aria-hidden {...WRAPPING_PROPS} style={useStyles().code}>
      {highlightCode(source, language).map(({ text, color }, index) =>
        color === 'text' ? (
          text
        ) : (
          <Text key={index} style={{ color: colors[color] }}>
            {text}
          </Text>
        ),
      )}
      {/* Gives an empty last line its height. */}
      {'\u200b'}
    </Text>
  );
});

/** A transparent input over the highlighted source, which sets the height of both. Other props go to the input. */
export function SourceField({ language, isInvalid, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const { maxHeight } = useSheetListSize(HEIGHT_FRACTION);

  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={[styles.field, isInvalid && styles.invalid, { maxHeight }]}
    >
      <View style={styles.content}>
        <HighlightedText source={inputProps.value} language={language} />
        <BottomSheetTextInput
          aria-label="Code"
          {...WRAPPING_PROPS}
          {...inputProps}
          scrollEnabled={false}
          keyboardAppearance={scheme}
          placeholder={PLACEHOLDERS[language]}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          style={[StyleSheet.absoluteFill, styles.code, styles.input]}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  content: { minHeight: 120 },
  code: { ...CODE_TEXT_STYLE, padding: SPACING.md, paddingTop: SPACING.md, color: colors.text },
  // Android treats fully transparent black as no color, and would draw the text in its default one.
  input: { color: '#FFFFFF00', textAlignVertical: 'top' },
}));
