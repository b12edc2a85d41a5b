import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { getLengthError, TextField } from './TextField';

/**
 * Asks for one non-empty line of text and closes with it, trimmed.
 * `getError(text)` may return a message that blocks saving.
 */
export function PromptDialog({
  title,
  message,
  label,
  initialValue = '',
  lengthLimit,
  confirmLabel = 'Save',
  getError,
  inputProps,
  onClose,
}) {
  const [value, setValue] = useState(initialValue);
  const text = value.trim();
  const error = text === '' ? null : (getLengthError(text, lengthLimit) ?? getError?.(text));
  const canSubmit = text !== '' && !error;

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
        onChangeText={setValue}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button label={confirmLabel} disabled={!canSubmit} onPress={submitText} />
      </ButtonRow>
    </Dialog>
  );
}
