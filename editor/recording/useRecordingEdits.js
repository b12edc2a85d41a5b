import { reportAudioFailure } from './audioMessages';
import { showLanguageMenu } from './showLanguageMenu';
import { correctSegment, saveTranscriptEdit } from './transcriptEdits';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { MenuSheet } from '../../components/MenuSheet';
import { PromptDialog } from '../../components/PromptDialog';
import { useAdapters } from '../../context/AdaptersContext';
import { useOverlays } from '../../context/OverlaysContext';
import { useServices } from '../../context/ServicesContext';
import { MAX_RECORDING_TITLE_LENGTH } from '../../model/items/recording';
import { getLanguageName } from '../../model/recording/languages';
import { EMPTY_TRANSCRIPT_FIELDS, isTranscriptPending } from '../../model/recording/transcript';
import { shareAudio } from '../../services/recording/shareAudio';

/** Returns `{showOptions, copyTranscript, correctSegment}` for `recording`. */
export function useRecordingEdits(session, recording) {
  const adapters = useAdapters();
  const overlays = useOverlays();
  const context = { session, overlays, services: useServices() };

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
    if (isConfirmed) saveTranscriptEdit(context, recording, { ...EMPTY_TRANSCRIPT_FIELDS, language });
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
    correctSegment: (index) => correctSegment(context, recording, index),

    async copyTranscript(segments) {
      await adapters.clipboard.copyText(segments.map((segment) => segment.text).join('\n'));
      overlays.showToast('Transcript copied');
    },
  };
}
