import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { countDraftPages } from '../../services/scan/openScanDrafts';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { formatCount } from '../../utils/formatting';
import { resumeFormula } from '../formulas/formulaActions';
import { editReply } from '../mentor/noteActions';
import { promptUsabilityTest } from '../prototype/promptUsabilityTest';
import { correctSegment } from '../recording/transcriptEdits';
import { openScanner, resumeScanText } from '../scan/scanActions';

/** By `DraftTarget.kind`. A question is absent because its subject is not kept: the next Ask sheet shows it. */
const SHEETS_BY_KIND = {
  formula: { noun: 'formula', resume: resumeFormula },
  reply: { noun: 'reply', resume: (editor, { baseRecord }) => editReply(editor, baseRecord) },
  scanText: { noun: 'scan text', resume: resumeScanText },
  segment: {
    noun: 'correction',
    resume: (editor, { baseRecord, key }) => correctSegment(editor, baseRecord, key),
  },
  testTask: { noun: 'test task', resume: promptUsabilityTest },
};

function useResumeButton(editor) {
  const { scanDrafts, textDrafts } = editor.services;
  const { notebookId } = editor.session;
  const pageCount = useStore(scanDrafts.state, (drafts) => countDraftPages(drafts[notebookId]));
  const textDraft = useStore(textDrafts.state, (drafts) =>
    Object.values(drafts).find((draft) => draft?.notebookId === notebookId && draft.kind in SHEETS_BY_KIND),
  );
  // The draft of a sheet that is open needs no resuming.
  const isResumable = useStore(
    editor.overlays.state,
    ({ entries }) => Boolean(textDraft) && entries.length === 0,
  );

  if (isResumable) {
    const { noun, resume } = SHEETS_BY_KIND[textDraft.kind];
    return {
      icon: 'pencil-outline',
      label: `Resume unsaved ${noun}`,
      onPress: () => resume(editor, textDraft),
    };
  }
  if (pageCount === 0) return null;
  const label = `Review ${formatCount(pageCount, 'unsaved scan')}`;
  return { icon: 'line-scan', label, onPress: () => openScanner(editor) };
}

/** Leads back, one at a time, to the text and scans that were neither saved nor discarded, as after a kill. */
export function DraftsOverlay({ editor, area }) {
  const buttonProps = useResumeButton(editor);
  if (!buttonProps) return null;

  return (
    <View style={[styles.row, { top: area.y + area.h - MIN_TOUCH_SIZE }]}>
      <Button isCompact {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});
