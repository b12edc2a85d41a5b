import { AppleTranscription } from '@react-native-ai/apple';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createMemoryFileStore } from '../../../test/fakes/createMemoryFileStore';
import { createTranscriber } from '../createTranscriber';

jest.mock('@react-native-ai/apple', () => ({ AppleTranscription: {} }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const transcriber = createTranscriber(createMemoryFileStore());
const transcribeIn = (language) => transcriber.transcribeAudio({ m4aBytes: new Uint8Array(8), language });

/** Makes the recognizer emit `events` (`[name, body]`) between its start and its end. */
function setRecognizerEvents(events) {
  const listeners = new Map();
  recognizer.addListener = (name, listener) => {
    listeners.set(name, listener);
    return { remove: () => listeners.delete(name) };
  };
  recognizer.start = jest.fn(() =>
    [['audiostart'], ...events, ['end']].forEach(([name, body]) => listeners.get(name)(body)),
  );
}

function buildResultEvent(transcript, { startSec, isFinal = true, confidence = 0.9 } = {}) {
  const segments =
    startSec === undefined
      ? []
      : [{ startTimeMillis: startSec * 1000, endTimeMillis: startSec * 1000 + 500 }];
  return ['result', { isFinal, results: [{ transcript, confidence, segments }] }];
}

beforeEach(() => {
  jest.restoreAllMocks();
  AppleTranscription.isAvailable = jest.fn(() => false);
  recognizer.getSupportedLocales = async () => ({ locales: ['en-GB', 'el-GR'], installedLocales: ['en-GB'] });
  recognizer.requestMicrophonePermissionsAsync = async () => ({ granted: true });
  recognizer.androidTriggerOfflineModelDownload = jest.fn();
  setRecognizerEvents([]);
});

test('on iOS, a language that needs Apple’s servers is not supported', async () => {
  expect(await transcriber.supportsLanguage('el-GR')).toBe(false);
});

test.each(['ios', 'android'])(
  'on %s, a language without an on-device model never reaches the recognizer',
  async (platformName) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    await expect(transcribeIn('el-GR')).rejects.toMatchObject({ code: 'language-not-installed' });

    expect(recognizer.start).not.toHaveBeenCalled();
  },
);

test('the recognizer is always told to stay on the device', async () => {
  await transcribeIn('en-GB');

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
  );
});

test('iOS utterances are kept once each, without partial results', async () => {
  setRecognizerEvents([
    buildResultEvent('Good', { startSec: 0, isFinal: false, confidence: 0 }),
    buildResultEvent('Good morning.', { startSec: 1, isFinal: false }),
    buildResultEvent('Sit down', { startSec: 9, isFinal: false }),
    buildResultEvent(' Sit down.', { startSec: 9 }),
  ]);

  expect(await transcribeIn('en-GB')).toEqual([
    { text: 'Good morning.', startSec: 1, endSec: 1.5 },
    { text: 'Sit down.', startSec: 9, endSec: 9.5 },
  ]);
});

test('results without word times become one untimed phrase', async () => {
  setRecognizerEvents([buildResultEvent('Good morning.'), buildResultEvent('Sit down.')]);

  expect(await transcribeIn('en-GB')).toEqual([{ text: 'Good morning. Sit down.' }]);
});

test('Android results whose word times are all 0 keep their text', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const segments = [{ startTimeMillis: 0, endTimeMillis: 0 }];
  setRecognizerEvents(
    ['Good morning.', 'Sit down.'].map((transcript) => [
      'result',
      { isFinal: true, results: [{ transcript, segments }] },
    ]),
  );

  expect(await transcribeIn('en-GB')).toEqual([{ text: 'Good morning. Sit down.' }]);
});

test('an empty result does not cost the others their times', async () => {
  setRecognizerEvents([buildResultEvent('Good morning.', { startSec: 1 }), buildResultEvent('')]);

  expect(await transcribeIn('en-GB')).toEqual([{ text: 'Good morning.', startSec: 1, endSec: 1.5 }]);
});

test.each([
  ['ios', 'no-NO', 'nb-NO'],
  ['android', 'zh-CN', 'cmn-Hans-CN'],
])('on %s, %s uses the model named %s', async (platformName, language, systemTag) => {
  jest.replaceProperty(Platform, 'OS', platformName);
  recognizer.getSupportedLocales = async () => ({ locales: [systemTag], installedLocales: [systemTag] });

  await transcribeIn(language);

  expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang: systemTag }));
});

test('a silent minute has no phrases and is no failure', async () => {
  setRecognizerEvents([['error', { error: 'no-speech' }]]);

  expect(await transcribeIn('en-GB')).toEqual([]);
});

test('iOS 26 uses SpeechAnalyzer', async () => {
  AppleTranscription.isAvailable = () => true;
  AppleTranscription.prepare = async () => {};
  AppleTranscription.transcribe = async () => ({
    segments: [{ text: 'Hello.', startSecond: 2, endSecond: 3 }],
  });

  expect(await transcribeIn('en-GB')).toEqual([{ text: 'Hello.', startSec: 2, endSec: 3 }]);
});

test('Android never uses the Apple library', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await transcribeIn('en-GB');

  expect(AppleTranscription.isAvailable).not.toHaveBeenCalled();
});
