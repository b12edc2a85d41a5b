import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { KEYS_BY_LANGUAGE } from './codeKeys';
import { CODE_TEXT_STYLE } from './codeTextStyle';
import { RunOutput } from './RunOutput';
import { SourceField } from './SourceField';
import { useCodeInput, VERBATIM_INPUT_PROPS } from './useCodeInput';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CloudButton } from '../../components/cloud/CloudButton';
import { CloudStatus } from '../../components/cloud/CloudStatus';
import { useCloudAction } from '../../components/cloud/hooks/useCloudAction';
import { confirmDiscard } from '../../components/confirmDiscard';
import { KeyRow } from '../../components/KeyRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useOverlays } from '../../context/OverlaysContext';
import { undoSmartPunctuation } from '../../model/code/codeEdits';
import { createCodeRun, isRunStale } from '../../model/code/codeRuns';
import { LANGUAGES } from '../../model/code/languages';
import { MAX_CODE_LENGTH } from '../../model/items/codeBlock';
import { formatLengthLimit } from '../../utils/formatting';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name }));
const LENGTH_ERROR = formatLengthLimit(MAX_CODE_LENGTH);
const SAVE_DELAY_MS = 600;
const MAX_SAVE_DELAY_MS = 5000;

/**
 * Edits and runs `block`. While the user works, and before it closes, the sheet passes
 * `{language, source, stdin, lastRun}` to `onSave`. With `startsRun`, it opens by running the code.
 */
export function CodeSheet({ block, startsRun, onSave, onClose }) {
  const overlays = useOverlays();
  const [language, setLanguage] = useState(block.language);
  const { text: source, inputProps, pressKey, advanceCursor } = useCodeInput(block.source, language);
  const [stdin, setStdin] = useState(block.stdin);
  const [lastRun, setLastRun] = useState(block.lastRun);
  const action = useCloudAction('runCode', (reply, program) => setLastRun(createCodeRun(reply, program)));
  const scheduleSave = useDebouncedCallback(onSave, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });

  const program = { language, source, stdin };
  const [isSourceTooLong, isStdinTooLong] = [source, stdin].map((text) => text.length > MAX_CODE_LENGTH);
  const isSavable = !isSourceTooLong && !isStdinTooLong;
  const runProgram = () => action.run(program);

  useEffect(() => {
    if (isSavable) scheduleSave({ language, source, stdin, lastRun });
  }, [scheduleSave, isSavable, language, source, stdin, lastRun]);

  // Timers stop in the background, where the system may kill the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
    return () => subscription.remove();
  }, [scheduleSave]);

  const runOnOpen = useEffectEvent(runProgram);
  useEffect(() => {
    if (startsRun) runOnOpen();
  }, [startsRun]);

  // The error was about the program before this edit.
  const clearError = useEffectEvent(() => action.error && action.cancel());
  useEffect(() => {
    clearError();
  }, [language, source, stdin]);

  async function requestClose() {
    if (!isSavable && !(await confirmDiscard(overlays, { message: 'It is too long to save.' }))) return;
    scheduleSave.flush();
    onClose();
  }

  return (
    <Sheet
      title="Code"
      isContentDraggable={false}
      onRequestClose={requestClose}
      endKey={action.status === 'idle' ? lastRun !== block.lastRun && lastRun : action.status}
      secondaryAction={<Button variant="secondary" label="Done" onPress={requestClose} />}
      action={
        <CloudButton
          feature="runCode"
          label="Run"
          disabled={action.isBusy || !isSavable || source.trim() === ''}
          onPress={runProgram}
        />
      }
    >
      <SegmentedControl options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      <SourceField
        {...inputProps}
        autoFocus={block.source === ''}
        language={language}
        isInvalid={isSourceTooLong}
      />
      {isSourceTooLong && (
        <AppText role="alert" variant="caption" color="danger">
          {LENGTH_ERROR}
        </AppText>
      )}
      <KeyRow
        label="Code keys"
        keys={KEYS_BY_LANGUAGE[language]}
        onPressKey={pressKey}
        pinnedKey={{ label: 'Move right', icon: 'arrow-right', onPress: advanceCursor }}
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Input (optional)"
        placeholder="What the program reads"
        error={isStdinTooLong && LENGTH_ERROR}
        value={stdin}
        onChangeText={(typedText) => setStdin(undoSmartPunctuation(stdin, typedText).text)}
        style={styles.stdin}
      />
      {lastRun && !action.isBusy && <RunOutput run={lastRun} isStale={isRunStale(lastRun, program)} />}
      {/* The code may have been edited while it ran, so Retry sends it as it is now. */}
      <CloudStatus action={{ ...action, retry: runProgram }} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ stdin: { ...CODE_TEXT_STYLE, minHeight: 44, maxHeight: 88 } });
