import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from '../Dialog';
import { TextField } from '../TextField';

/** Closes with the password exactly as typed. `isRetry` says that the previous one was wrong. */
export function PdfPasswordDialog({ name, isRetry, onClose }) {
  const [password, setPassword] = useState('');
  const isEmpty = password === '';

  function submitPassword() {
    if (!isEmpty) onClose(password);
  }

  return (
    <Dialog
      title="This PDF has a password"
      message={`Enter the password for “${name}”. It stays on this device.`}
      onRequestClose={isEmpty ? undefined : Keyboard.dismiss}
    >
      <TextField
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        label="Password"
        value={password}
        error={isRetry && isEmpty && 'That password is wrong. Try again.'}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <ButtonRow>
        <Button variant="secondary" label="Cancel" onPress={onClose} />
        <Button label="Unlock" disabled={isEmpty} onPress={submitPassword} />
      </ButtonRow>
    </Dialog>
  );
}
