import { useRef, useState } from 'react';

/** Holds the text of a field, which takes `inputProps`, and edits it at the cursor for a `KeyRow`. */
export function useSnippetInput(initialText) {
  const [text, setText] = useState(initialText);
  // The field controls its own selection, except from a key press until it reports the next change.
  const [requestedSelection, setRequestedSelection] = useState(undefined);
  const inputRef = useRef(null);
  const selectionRef = useRef(null);
  const getSelection = () => selectionRef.current ?? { start: text.length, end: text.length };

  function moveCursor(index) {
    selectionRef.current = { start: index, end: index };
    setRequestedSelection(selectionRef.current);
    inputRef.current?.focus();
  }

  /** Replaces the selection with `before`, or wraps it if the snippet has an `after`, and stops before that. */
  function insertSnippet({ before, after = '' }) {
    const { start, end } = getSelection();
    const head = text.slice(0, start) + before + (after ? text.slice(start, end) : '');
    setText(head + after + text.slice(end));
    moveCursor(head.length);
  }

  function handleChangeText(nextText) {
    setText(nextText);
    setRequestedSelection(undefined);
  }

  function handleSelectionChange(event) {
    selectionRef.current = event.nativeEvent.selection;
    setRequestedSelection(undefined);
  }

  return {
    text,
    getSelection,
    moveCursor,
    insertSnippet,
    inputProps: {
      ref: inputRef,
      value: text,
      selection: requestedSelection,
      onChangeText: handleChangeText,
      onSelectionChange: handleSelectionChange,
    },
  };
}
