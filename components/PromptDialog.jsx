import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { getLengthError, TextField } from './TextField';

/**
 * Asks for one non-empty line of text and closes with it, trimmed.
 * `getError(text)` may return a message that blocks saving. A `draft` (see `TextDraft`) keeps the text through a kill.
 */
export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  draft,
  lengthLimit,
  confirmLabel = 'Save',
  getError,
  inputProps,
  onClose,
}) {
  const [value, setValue] = useState(draft?.initialText ?? initialValue);
  const text = value.trim();
  const error = text === '' ? null : (getLengthError(text, lengthLimit) ?? getError?.(text));
  const canSubmit = text !== '' && !error;

  function changeValue(nextValue) {
    setValue(nextValue);
    draft?.saveText(nextValue);
  }

  function submitText() {
    if (canSubmit) onClose(text);
  }

  return (
    <Dialog
      title={title}
      message={message}
      onRequestClose={value === initialValue ? undefined : Keyboard.dismiss}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        {...inputProps}
        label={label}
        value={value}
        error={error}
        lengthLimit={lengthLimit}
        onChangeText={changeValue}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button label={confirmLabel} disabled={!canSubmit} onPress={submitText} />
      </ButtonRow>
    </Dialog>
  );
}
