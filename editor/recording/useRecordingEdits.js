import { reportAudioFailure } from './audioMessages';
import { showLanguageMenu } from './showLanguageMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuSheet } from '../../components/MenuSheet';
import { PromptDialog } from '../../components/PromptDialog';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { MAX_RECORDING_TITLE_LENGTH } from '../../model/items/recording';
import { formatTime } from '../../model/recording/formatTime';
import { getLanguageName } from '../../model/recording/languages';
import {
  EMPTY_TRANSCRIPT_FIELDS,
  getTranscriptFields,
  isTranscriptPending,
} from '../../model/recording/transcript';
import { createDraftChange } from '../../model/records/createDraftChange';
import { shareAudio } from '../../services/recording/shareAudio';

/** Returns `{showOptions, copyTranscript, correctSegment}` for `recording`. */
export function useRecordingEdits(session, recording) {
  const adapters = useAdapters();
  const overlays = useOverlays();
  const { player, store } = useServices();

  /** Not an undo step: undoing it later would also revert what a job has added to the transcript since. */
  function saveTranscriptEdit(fields) {
    const presentRecord = session.getRecord(recording.id);
    store.applyChange(createDraftChange({ baseRecord: recording, presentRecord, fields }));
  }

  async function renameRecording() {
    const title = await overlays.showOverlay(PromptDialog, {
      title: 'Rename recording',
      label: 'Name',
      initialValue: recording.title,
      lengthLimit: MAX_RECORDING_TITLE_LENGTH,
    });
    if (title) session.saveDraft(recording, { title });
  }

  async function changeLanguage(language) {
    const isConfirmed =
      recording.segments.length === 0 ||
      (await overlays.showOverlay(ConfirmDialog, {
        title: `Change to ${getLanguageName(language)}?`,
        message: 'This removes the transcript and your corrections, so that you can transcribe again.',
        confirmLabel: 'Change',
        isDestructive: true,
      }));
    if (isConfirmed) saveTranscriptEdit({ ...EMPTY_TRANSCRIPT_FIELDS, language });
  }

  function deleteRecording() {
    overlays.showUndoToast('Recording deleted', session.commitChange({ deletions: [recording] }));
  }

  const actions = [
    { label: 'Rename', icon: 'pencil-outline', onPress: renameRecording },
    {
      label: 'Language',
      icon: 'translate',
      detail: getLanguageName(recording.language),
      disabled: isTranscriptPending(recording),
      onPress: () => showLanguageMenu(overlays, recording.language, changeLanguage),
    },
    {
      label: 'Share audio',
      icon: 'export-variant',
      onPress: () => reportAudioFailure(overlays, shareAudio(adapters, recording)),
    },
    { label: 'Delete', icon: 'delete-outline', isDestructive: true, onPress: deleteRecording },
  ];

  return {
    showOptions: () => overlays.showOverlay(MenuSheet, { title: recording.title, actions }),

    async copyTranscript(segments) {
      await adapters.clipboard.copyText(segments.map((segment) => segment.text).join('\n'));
      overlays.showToast('Transcript copied');
    },

    async correctSegment(index) {
      const { startSec, text: initialValue } = recording.segments[index];
      player.pausePlayback();
      const text = await overlays.showOverlay(PromptDialog, {
        title: 'Correct the transcript',
        label: `Words at ${formatTime(startSec)}`,
        initialValue,
        inputProps: { multiline: true, selectTextOnFocus: false, submitBehavior: 'blurAndSubmit' },
      });
      if (!text) return;
      const segments = recording.segments.map((segment, segmentIndex) =>
        segmentIndex === index ? { ...segment, text } : segment,
      );
      saveTranscriptEdit(getTranscriptFields(segments));
    },
  };
}
