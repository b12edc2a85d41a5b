// `context` is `{session, services, overlays}`, such as an editor.
import { PromptDialog } from '../../components/PromptDialog';
import { formatTime } from '../../model/recording/formatTime';
import { getTranscriptFields } from '../../model/recording/transcript';
import { createDraftChange } from '../../model/records/createDraftChange';

/** Not an undo step: undoing it later would also revert what a job has added to the transcript since. */
export function saveTranscriptEdit({ session, services }, baseRecord, fields) {
  const presentRecord = session.getRecord(baseRecord.id);
  services.store.applyChange(createDraftChange({ baseRecord, presentRecord, fields }));
}

/** Lets the user correct the text of the segment at `index`. */
export async function correctSegment(context, recording, index) {
  const { services, overlays } = context;
  const { startSec, text: savedText } = recording.segments[index];
  const { notebookId } = recording;
  const draft = services.textDrafts.openDraft({
    kind: 'segment',
    notebookId,
    baseRecord: recording,
    key: index,
    savedText,
  });
  services.player.pausePlayback();
  const text = await overlays.showOverlay(PromptDialog, {
    title: 'Correct the transcript',
    label: `Words at ${formatTime(startSec)}`,
    initialValue: draft.savedText,
    draft,
    inputProps: { multiline: true, selectTextOnFocus: false, submitBehavior: 'blurAndSubmit' },
  });
  if (text) {
    const segments = draft.baseRecord.segments.map((segment, segmentIndex) =>
      segmentIndex === index ? { ...segment, text } : segment,
    );
    saveTranscriptEdit(context, draft.baseRecord, getTranscriptFields(segments));
  }
  draft.close();
}
