import {
  AudioModule,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { createAudioRecorder } from '../createAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: {},
  AudioQuality: {},
  IOSOutputFormat: {},
  requestNotificationPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));

const startCapture = (onEnd) => createAudioRecorder().startCapture({ onEnd });
let nativeRecorder;

beforeEach(() => {
  jest.restoreAllMocks();
  const methodNames = ['addListener', 'getStatus', 'pause', 'prepareToRecordAsync', 'record'];
  nativeRecorder = {
    uri: 'file:///Documents/ExpoAudio/recording-1.aac',
    ...Object.fromEntries(methodNames.map((name) => [name, jest.fn()])),
  };
  Object.assign(AudioModule, { AudioRecorder: jest.fn(() => nativeRecorder) });
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a capture is named relative to the capture directory', async () => {
  expect((await startCapture()).fileName).toBe('recording-1.aac');
});

test('a denied microphone rejects with its code', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(startCapture()).rejects.toMatchObject({ code: 'microphone-denied' });
});

test('Android 13 does not record without the notification permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  requestNotificationPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(startCapture()).rejects.toMatchObject({ code: 'notifications-denied' });
});

test('a pause by iOS that expo-audio missed is passed on to it', async () => {
  const capture = await startCapture();
  nativeRecorder.getStatus.mockReturnValue({ isRecording: true });
  nativeRecorder.isRecording = false;

  capture.getStatus();

  expect(nativeRecorder.pause).toHaveBeenCalled();
});

test('a stop by the system is reported', async () => {
  const onEnd = jest.fn();
  await startCapture(onEnd);

  nativeRecorder.addListener.mock.lastCall[1]({ isFinished: true, hasError: true });

  expect(onEnd).toHaveBeenCalled();
});
