import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findNextArgumentIndex, FUNCTION_KEYS, GREEK_KEYS, STRUCTURE_KEYS } from './formulaKeys';
import { FormulaPreview } from './FormulaPreview';
import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/confirmDiscard';
import { useSnippetInput } from '../../components/hooks/useSnippetInput';
import { KeyRow } from '../../components/KeyRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useOverlays } from '../../context/OverlaysContext';
import { MAX_LATEX_LENGTH } from '../../model/math/latex/convertLatex';
import { FONT_FAMILIES } from '../../theme/typography';

const KEY_SETS = [
  { label: 'Functions', text: 'sin', keys: FUNCTION_KEYS },
  { label: 'Greek letters', latex: '\\alpha\\beta', keys: GREEK_KEYS },
];

function FormulaKeys({ input }) {
  const [[shownSet, otherSet], setKeySets] = useState(KEY_SETS);
  const moveToNextArgument = () =>
    input.moveCursor(findNextArgumentIndex(input.text, input.getSelection().end));
  return (
    <View style={styles.keys}>
      <KeyRow
        label="Symbols"
        keys={STRUCTURE_KEYS}
        onPressKey={input.insertSnippet}
        pinnedKey={{ label: 'Next part', icon: 'keyboard-tab', onPress: moveToNextArgument }}
      />
      <KeyRow
        key={shownSet.label}
        label={shownSet.label}
        keys={shownSet.keys}
        onPressKey={input.insertSnippet}
        pinnedKey={{ ...otherSet, onPress: () => setKeySets([otherSet, shownSet]) }}
      />
    </View>
  );
}

/**
 * Closes with the LaTeX that the user confirms, which may be invalid. Closing it otherwise needs confirmation if
 * `draft` (a `TextDraft`) has unsaved text. `header` goes above the preview, and `children` below the keys.
 */
export function FormulaEditorSheet({
  title,
  confirmLabel,
  draft,
  autoFocus = true,
  header,
  onClose,
  children,
}) {
  const overlays = useOverlays();
  const input = useSnippetInput(draft.initialText);
  const latex = input.text.trim();
  useEffect(() => draft.saveText(input.text), [draft, input.text]);

  async function requestClose() {
    const isConfirmed =
      latex === draft.savedText.trim() ||
      (await confirmDiscard(overlays, {
        title: latex === draft.initialText ? 'Discard this formula?' : 'Discard what you typed?',
        message: draft.savedText
          ? 'The formula goes back to how it was.'
          : 'This formula isn’t on the page yet.',
      }));
    if (isConfirmed) onClose();
  }

  return (
    <Sheet
      title={title}
      isContentDraggable={false}
      onRequestClose={requestClose}
      action={
        <Button
          label={confirmLabel}
          disabled={!latex || latex.length > MAX_LATEX_LENGTH}
          onPress={() => onClose(latex)}
        />
      }
    >
      {header}
      <FormulaPreview source={latex} />
      <TextField
        {...input.inputProps}
        autoFocus={autoFocus}
        multiline
        label="LaTeX"
        placeholder="f(x) = x^3 - 3x"
        lengthLimit={MAX_LATEX_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        smartInsertDelete={false}
        style={styles.input}
      />
      <FormulaKeys input={input} />
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, maxHeight: 112, fontFamily: FONT_FAMILIES.monospace },
  keys: { gap: 6 },
});
