import { saveCapture } from './saveCapture';
import { findClosestLanguage } from '../../model/recording/languages';
import { EMPTY_LEVEL_TRACK } from '../../model/recording/waveform';
import { createId } from '../../utils/createId';
import { openPersistentState } from '../storage/openPersistentState';

const CAPTURE_EXTENSION = '.aac';

/**
 * Keeps a draft for each file that the recorder has written and that is not yet a recording: where it belongs, its
 * language, its time anchors and its levels. A normal stop and the recovery after a kill save it the same way.
 */
export async function openCaptureFiles(adapters, { store, library, media }) {
  const { audioRecorder, clock, fileStore, keyValueStore } = adapters;
  const { captureStore } = audioRecorder;
  const state = await openPersistentState(keyValueStore, 'recorder', {
    defaults: { language: findClosestLanguage(Intl.DateTimeFormat().resolvedOptions().locale), drafts: {} },
  });

  /** A file whose draft was lost gets one without a page. */
  function getDraft(fileName) {
    const { drafts, language } = state.getState();
    return (
      drafts[fileName] ?? {
        recordingId: createId(),
        startedAt: clock.now(),
        language,
        timeAnchors: [],
        levelTrack: EMPTY_LEVEL_TRACK,
      }
    );
  }

  function updateDraft(fileName, fields) {
    state.setState(({ drafts }) => ({
      drafts: { ...drafts, [fileName]: { ...getDraft(fileName), ...fields } },
    }));
  }

  function removeDraft(fileName) {
    const { [fileName]: removedDraft, ...drafts } = state.getState().drafts;
    state.setState({ drafts });
  }

  /** Resolves to `{outcome, recording?}`. `outcome` is 'saved', 'empty', 'unreadable' or, to retry later, 'unsaved'. */
  async function saveFile(fileName) {
    const draft = getDraft(fileName);
    updateDraft(fileName, draft);
    try {
      const capture = { fileStore: captureStore, path: fileName };
      const recording = await saveCapture({ store, library, media, fileStore }, capture, {
        draft,
        updateDraft: (fields) => updateDraft(fileName, fields),
      });
      await captureStore.remove(fileName);
      removeDraft(fileName);
      return { outcome: recording ? 'saved' : 'empty', recording };
    } catch (error) {
      console.warn(`cannot save capture ${fileName}`, error);
      if (error.code !== 'audio-unreadable') return { outcome: 'unsaved' };
      await captureStore.rename(fileName, `${fileName}.unreadable`);
      removeDraft(fileName);
      return { outcome: 'unreadable' };
    }
  }

  return {
    /** Zustand store of `{language, drafts}`. `language` is the user's last choice. */
    state,
    getDraft,
    updateDraft,
    saveFile,
    listFileNames: async () =>
      (await captureStore.list('')).filter((name) => name.endsWith(CAPTURE_EXTENSION)),
  };
}
