import { useState } from 'react';
import { View } from 'react-native';

import { useScanState } from './useScanState';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { confirmDiscard } from '../../components/confirmDiscard';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { TextField } from '../../components/TextField';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useRecord, useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { RADII, SPACING } from '../../theme/metrics';

const NOTICES_BY_STATE = {
  remote: {
    icon: 'clock-outline',
    color: 'secondaryText',
    title: 'Not read yet',
    message:
      'This page was scanned on another device. Its text appears when that device has read it and synced.',
    retryLabel: 'Read it here',
  },
  failed: {
    title: 'Couldn’t read the text',
    message: 'The scan is saved. Try again, or type the text yourself.',
    retryLabel: 'Retry',
  },
  empty: {
    icon: 'text-recognition',
    color: 'secondaryText',
    title: 'No text found',
    message:
      'Upright print in the Latin alphabet reads best. Scan again in good light, or type the text yourself.',
  },
};

function ScanText({ scan, onEdit }) {
  const { clipboard } = useAdapters();
  const { recognitionQueue } = useServices();
  const { showToast } = useOverlays();
  const styles = useStyles();
  const state = useScanState(scan);

  async function copyText() {
    await clipboard.copyText(scan.recognizedText);
    showToast('Text copied');
  }

  if (state === 'pending') {
    return (
      <View style={[styles.card, styles.progress]}>
        <Spinner color="accent" />
        <AppText color="secondaryText">Reading the text on this device…</AppText>
      </View>
    );
  }
  if (state === 'done') {
    return (
      <>
        <ButtonRow>
          <Button variant="secondary" icon="pencil-outline" label="Correct" onPress={onEdit} />
          <Button icon="content-copy" label="Copy text" onPress={copyText} />
        </ButtonRow>
        <View style={styles.card}>
          <AppText selectable>{scan.recognizedText}</AppText>
        </View>
      </>
    );
  }
  const { retryLabel, ...notice } = NOTICES_BY_STATE[state];
  return (
    <>
      <Banner {...notice} />
      <ButtonRow>
        <Button variant="secondary" label="Type the text" onPress={onEdit} />
        {retryLabel && <Button label={retryLabel} onPress={() => recognitionQueue.retryScan(scan)} />}
      </ButtonRow>
    </>
  );
}

function openCorrection(textDrafts, scan) {
  const { notebookId, recognizedText: savedText } = scan;
  const draft = textDrafts.openDraft({ kind: 'scanText', notebookId, baseRecord: scan, savedText });
  return { ...draft, text: draft.initialText };
}

/** Shows the text of a scan, or why it has none, and lets the user copy and correct it. */
export function ScanTextSheet({ session, initialScan, startsEditing, onClose }) {
  const { textDrafts } = useServices();
  const overlays = useOverlays();
  const styles = useStyles();
  // If another device deletes the scan meanwhile, saving a correction brings it back.
  const scan = useRecord(session, initialScan.id) ?? initialScan;
  const [draft, setDraft] = useState(() => (startsEditing ? openCorrection(textDrafts, scan) : null));
  const isEditing = draft !== null;
  const isChanged = isEditing && draft.text !== draft.savedText;
  const stopEditing = () => setDraft(null);

  function changeText(text) {
    setDraft({ ...draft, text });
    draft.saveText(text);
  }

  async function discardDraft(onDiscard) {
    const isConfirmed =
      !isChanged ||
      (await confirmDiscard(overlays, {
        title: 'Discard your changes?',
        message: 'The text goes back to how it was.',
      }));
    if (!isConfirmed) return;
    draft.close();
    onDiscard();
  }

  function saveDraft() {
    if (isChanged) session.saveDraft(draft.baseRecord, { recognizedText: draft.text, status: 'done' });
    draft.close();
    stopEditing();
  }

  return (
    <Sheet
      title="Scanned text"
      isContentDraggable={!isEditing}
      onRequestClose={isEditing ? () => discardDraft(onClose) : undefined}
    >
      {isEditing ? (
        <>
          <TextField
            autoFocus
            multiline
            label="Text of this scan"
            value={draft.text}
            onChangeText={changeText}
            style={styles.input}
          />
          <ButtonRow>
            <Button variant="secondary" label="Cancel" onPress={() => discardDraft(stopEditing)} />
            <Button label="Save" onPress={saveDraft} />
          </ButtonRow>
        </>
      ) : (
        <ScanText scan={scan} onEdit={() => setDraft(openCorrection(textDrafts, scan))} />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.card, backgroundColor: colors.surfaceInset },
  progress: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xxl },
  input: { height: 200 },
}));
