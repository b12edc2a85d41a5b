import { useSnippetInput } from '../../components/hooks/useSnippetInput';
import { applyTyping } from '../../model/code/codeEdits';

/** Props that keep the keyboard from changing what is typed. */
export const VERBATIM_INPUT_PROPS = {
  multiline: true,
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
};

/** Holds the `text` of a source field, which takes `inputProps`, and edits it for the keys of `codeKeys.js`. */
export function useCodeInput(initialText, language) {
  const { text, getSelection, moveCursor, insertSnippet, inputProps } = useSnippetInput(initialText);

  function applyEdit(getEdit) {
    const edit = getEdit({ text, selection: getSelection(), language });
    inputProps.onChangeText(edit.text);
    if (edit.cursorIndex !== undefined) moveCursor(edit.cursorIndex);
  }

  return {
    text,
    inputProps: {
      ...VERBATIM_INPUT_PROPS,
      ...inputProps,
      onChangeText: (typedText) => applyEdit((state) => applyTyping(state, typedText)),
    },
    pressKey: (key) => (key.getEdit ? applyEdit(key.getEdit) : insertSnippet(key)),
    advanceCursor: () => moveCursor(Math.min(text.length, getSelection().end + 1)),
  };
}
