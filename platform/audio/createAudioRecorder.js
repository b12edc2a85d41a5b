import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { MAX_RECORDING_SEC } from '../../model/items/recording';
import { MIN_HEADER_LENGTH, SAMPLES_PER_FRAME } from '../../model/recording/adts';
import { AppError } from '../../utils/AppError';
import { createFileStore } from '../createFileStore';

/**
 * @typedef {object} AudioRecorder
 * @property {FileStore} captureStore Where captures are written, as ADTS files named `*.aac`. They survive a kill.
 * @property {(options: {onEnd: () => void}) => Promise<Capture>} startCapture Asks for permission if it still can,
 *   and rejects with `microphone-denied` or `notifications-denied`. `onEnd` reports a stop by the system or an error.
 *
 * @typedef {object} Capture
 * @property {string} fileName Its path in `captureStore`.
 * @property {() => {isRecording: boolean, elapsedSec: number, levelDb: number}} getStatus
 * @property {() => void} pause
 * @property {() => void} resume
 * @property {() => Promise<void>} stop Must be called once, also after `onEnd`.
 */

const SILENCE_DB = -160;
/** From Android 13, the foreground service that records with the screen locked needs this permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;
const FORMAT = { extension: '.aac', sampleRate: 16_000, numberOfChannels: 1, bitRate: 32_000 };
const BYTES_PER_SEC = FORMAT.bitRate / 8 + (MIN_HEADER_LENGTH * FORMAT.sampleRate) / SAMPLES_PER_FRAME;
const OPTIONS_BY_PLATFORM = {
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  // Android suspends JavaScript timers in the background, so there the size enforces the time limit.
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: MAX_RECORDING_SEC * BYTES_PER_SEC },
};
/** Where expo-audio records, inside the document directory. */
const DIRECTORIES_BY_PLATFORM = { ios: 'ExpoAudio', android: 'Audio' };
const RECORDING_MODE = {
  allowsRecording: true,
  allowsBackgroundRecording: true,
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Only a mixable session can be reactivated in the background after a call, and other apps' sound cannot stop it.
  interruptionMode: 'mixWithOthers',
};

async function requestPermissions() {
  if (!(await requestRecordingPermissionsAsync()).granted)
    throw new AppError('microphone-denied', 'the recording permission is not granted');
  const needsNotifications =
    Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;
  if (needsNotifications && !(await requestNotificationPermissionsAsync()).granted)
    throw new AppError('notifications-denied', 'POST_NOTIFICATIONS is not granted');
}

function readStatus(recorder) {
  const { isRecording: isMarkedAsRecording, metering = SILENCE_DB } = recorder.getStatus();
  const { isRecording, currentTime } = recorder;
  // iOS may pause for a call before expo-audio notices. The library resumes only what it has marked as paused.
  if (isMarkedAsRecording && !isRecording) recorder.pause();
  return { isRecording, elapsedSec: currentTime, levelDb: metering };
}

async function startCapture({ onEnd }) {
  await requestPermissions();
  await setAudioModeAsync(RECORDING_MODE);
  // `useAudioRecorder` would tie the recorder to a component, which Android remounts with its activity.
  const options = {
    ...FORMAT,
    ...OPTIONS_BY_PLATFORM[Platform.OS],
    directory: 'document',
    isMeteringEnabled: true,
  };
  const recorder = new AudioModule.AudioRecorder(options);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }
  const subscription = recorder.addListener(
    'recordingStatusUpdate',
    ({ isFinished }) => isFinished && onEnd(),
  );

  return {
    fileName: recorder.uri.split('/').at(-1),
    getStatus: () => readStatus(recorder),
    pause: () => recorder.pause(),
    resume: () => recorder.record(),
    stop() {
      subscription.remove();
      return recorder.stop().finally(() => recorder.release());
    },
  };
}

/** @returns {AudioRecorder} */
export function createAudioRecorder() {
  const captureStore = createFileStore(new Directory(Paths.document, DIRECTORIES_BY_PLATFORM[Platform.OS]));
  return { captureStore, startCapture };
}
