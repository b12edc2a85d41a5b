import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { openCaptureFiles } from './openCaptureFiles';
import { MAX_RECORDING_SEC } from '../../model/items/recording';
import { updateTimeAnchors } from '../../model/recording/timeAnchors';
import { addLevelSample, convertToLevel } from '../../model/recording/waveform';

const POLL_INTERVAL_MS = 100;
const METER_LENGTH = 14;
const IDLE_STATE = { phase: 'idle', elapsedSec: 0, meterLevels: Array(METER_LENGTH).fill(0) };

/**
 * Records one capture at a time, whichever screen is open, and at launch recovers what an earlier run left.
 * `onSaved(recording)` is called for each new record.
 */
export async function openRecorder(adapters, { store, library, media, onSaved }) {
  const { audioRecorder, clock } = adapters;
  const captureFiles = await openCaptureFiles(adapters, { store, library, media });
  const state = createStore(() => ({ ...IDLE_STATE, hasUnsavedAudio: false, notice: null }));
  let capture = null;
  let pollTimer = null;
  let wasPaused = false;

  /** `causesByFileName` says why a capture just stopped: 'user', 'limit' or 'system'. The others are a 'recovery'. */
  async function saveFiles(causesByFileName = {}) {
    state.setState({ phase: 'saving', hasUnsavedAudio: false });
    try {
      for (const fileName of await captureFiles.listFileNames()) {
        const { outcome, recording } = await captureFiles.saveFile(fileName);
        const cause = causesByFileName[fileName] ?? 'recovery';
        // A start that failed leaves an empty file, and has already been reported.
        if (outcome !== 'empty' || cause !== 'recovery')
          state.setState({ notice: { outcome, cause, recording } });
        if (outcome === 'unsaved') state.setState({ hasUnsavedAudio: true });
        if (recording) onSaved(recording);
      }
    } finally {
      state.setState(IDLE_STATE);
    }
  }

  async function retrySaving() {
    const { phase, hasUnsavedAudio } = state.getState();
    if (phase === 'idle' && hasUnsavedAudio) await saveFiles();
  }

  async function finishCapture(cause) {
    if (!capture) return;
    const { fileName, stop: stopCapture } = capture;
    capture = null;
    clearInterval(pollTimer);
    state.setState({ phase: 'saving' });
    await stopCapture().catch((error) => console.warn('the recorder did not stop cleanly', error));
    await saveFiles({ [fileName]: cause });
  }

  function updateDraft(elapsedSec, level) {
    const draft = captureFiles.getDraft(capture.fileName);
    const timeAnchors = updateTimeAnchors(draft.timeAnchors, { now: clock.now(), elapsedSec, wasPaused });
    wasPaused = false;
    const levelTrack = addLevelSample(draft.levelTrack, elapsedSec, level);
    if (timeAnchors !== draft.timeAnchors || levelTrack !== draft.levelTrack)
      captureFiles.updateDraft(capture.fileName, { timeAnchors, levelTrack });
  }

  function pollCapture() {
    const { isRecording, elapsedSec, levelDb } = capture.getStatus();
    const { phase, meterLevels } = state.getState();
    if (phase === 'paused') {
      // After a phone call, iOS resumes every recorder, even one that the user had paused.
      if (isRecording) capture.pause();
    } else if (isRecording) {
      const level = convertToLevel(levelDb);
      state.setState({ phase: 'recording', elapsedSec, meterLevels: [...meterLevels.slice(1), level] });
      updateDraft(elapsedSec, level);
      if (elapsedSec >= MAX_RECORDING_SEC) finishCapture('limit');
    } else {
      state.setState({ phase: 'interrupted' });
    }
  }

  /** `destination` is `{notebookId, pageId, bounds}`. Rejects like `audioRecorder.startCapture`. */
  async function startRecording(destination) {
    if (state.getState().phase !== 'idle') return;
    state.setState({ phase: 'starting' });
    try {
      capture = await audioRecorder.startCapture({ onEnd: () => finishCapture('system') });
    } catch (error) {
      state.setState(IDLE_STATE);
      throw error;
    }
    captureFiles.updateDraft(capture.fileName, destination);
    pollTimer = setInterval(pollCapture, POLL_INTERVAL_MS);
    pollCapture();
  }

  AppState.addEventListener('change', (appState) => appState === 'active' && retrySaving());
  if ((await captureFiles.listFileNames()).length > 0) saveFiles();

  return {
    /**
     * Zustand store of `{phase, elapsedSec, meterLevels, hasUnsavedAudio, notice}`. `phase` is 'idle', 'starting',
     * 'recording', 'paused', 'interrupted' or 'saving'. `notice` is the last `{outcome, cause, recording}`.
     */
    state,
    /** Zustand store with the `language` of this and later recordings. */
    preferences: captureFiles.state,
    startRecording,
    stopRecording: () => finishCapture('user'),
    retrySaving,
    clearNotice: () => state.setState({ notice: null }),

    pauseRecording() {
      if (!capture) return;
      capture.pause();
      wasPaused = true;
      state.setState({ phase: 'paused' });
    },

    resumeRecording() {
      if (!capture) return;
      capture.resume();
      state.setState({ phase: 'recording' });
      pollCapture();
    },

    setLanguage(language) {
      captureFiles.state.setState({ language });
      if (capture) captureFiles.updateDraft(capture.fileName, { language });
    },
  };
}
