import { reportAudioFailure } from './audioMessages';
import { RecordingSheet } from './RecordingSheet';
import { MessageDialog } from '../../components/MessageDialog';
import { PermissionDialog } from '../../components/PermissionDialog';
import { CARD_SIZE, findCardPart } from '../../model/recording/card';
import { getAudioTimeSec } from '../../model/recording/timeAnchors';

/** A note page is shown below full size, so its card is larger. */
const NOTE_PAGE_CARD_SCALE = 1.4;

const PERMISSION_NOTICES = {
  'microphone-denied': {
    title: 'Allow the microphone',
    message: 'Nibfolio needs the microphone to record. It listens only after you tap Record.',
  },
  'notifications-denied': {
    title: 'Allow notifications',
    message: 'Recording continues with the screen locked only while Nibfolio can show a notification.',
  },
};
const START_FAILURE = {
  title: 'Couldn’t start recording',
  message: 'A call or another app may be using the microphone, or storage may be full.',
};

async function startRecording(editor) {
  const { services, overlays } = editor;
  const { id: pageId, notebookId, isUnbounded } = editor.getSurface();
  const scale = isUnbounded ? 1 : NOTE_PAGE_CARD_SCALE;
  const bounds = editor.getInsertionBounds({ w: CARD_SIZE.w * scale, h: CARD_SIZE.h * scale });
  try {
    await services.recorder.startRecording({ notebookId, pageId, bounds });
  } catch (error) {
    const notice = PERMISSION_NOTICES[error.code];
    if (!notice) console.warn('cannot start recording', error);
    overlays.showOverlay(notice ? PermissionDialog : MessageDialog, notice ?? START_FAILURE);
  }
}

export function showRecording({ overlays, session }, recording) {
  overlays.showOverlay(RecordingSheet, { session, initialRecording: recording });
}

function handleCardTap(editor, recording, point) {
  const { player } = editor.services;
  const { part, timeSec } = findCardPart(recording, point);
  if (part === 'button') reportAudioFailure(editor.overlays, player.togglePlayback(recording));
  else if (part === 'waveform') reportAudioFailure(editor.overlays, player.playFrom(recording, timeSec));
  else showRecording(editor, recording);
}

/** Returns `{recording, timeSec}` if `stroke` was written during the recording that is in the player. */
function findStrokeMoment({ services, session }, stroke) {
  const recording = session.getRecord(services.player.state.getState().recordingId);
  const timeSec = recording ? getAudioTimeSec(recording, stroke.createdAt) : null;
  return timeSec === null ? null : { recording, timeSec };
}

const isSelecting = (editor) => editor.getTool().id === 'lasso';
const isDrawing = (editor) => !editor.getTool().capturesItemTaps;

export const recordAction = {
  label: 'Record',
  icon: 'microphone-outline',
  isAvailable: (editor) => editor.getSurface()?.type === 'page',
  run(editor) {
    if (editor.services.recorder.state.getState().phase === 'idle') startRecording(editor);
    else editor.overlays.showToast('A recording is already in progress');
  },
};

export const recordingBehavior = {
  takesTap: (editor, recording, point) =>
    isDrawing(editor) || (isSelecting(editor) && findCardPart(recording, point).part === 'button'),
  onTap: handleCardTap,
  onOpen: showRecording,
  onReveal(editor, recording, { timeSec }) {
    if (Number.isFinite(timeSec))
      reportAudioFailure(editor.overlays, editor.services.player.seekTo(recording, timeSec));
  },
  actions: [
    {
      label: 'Open',
      icon: 'text-box-outline',
      run: (editor) => showRecording(editor, editor.getSelectedItems()[0]),
    },
  ],
};

export const timedInkBehavior = {
  takesTap: (editor, stroke) =>
    (isDrawing(editor) || isSelecting(editor)) && findStrokeMoment(editor, stroke) !== null,
  onTap(editor, stroke) {
    const { recording, timeSec } = findStrokeMoment(editor, stroke);
    reportAudioFailure(editor.overlays, editor.services.player.playFrom(recording, timeSec));
  },
};
