// SFSpeechRecognizer and Android's on-device SpeechRecognizer, through expo-speech-recognition. On iOS its
// `installedLocales` and `requiresOnDeviceRecognition` mean what they say only with the patch in `patches/`.
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { AppError } from '../../utils/AppError';

const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];
const CODES_BY_ERROR = { 'not-allowed': 'speech-denied', 'service-not-allowed': 'speech-unavailable' };

/** Resolves to 'installed', 'downloadable' or 'unsupported'. Android lists no locale before version 13. */
export async function getLanguageState(language) {
  const { locales, installedLocales } = await recognizer.getSupportedLocales({}).catch((error) => {
    // Not every Android recognizer can list its languages.
    console.warn('getSupportedLocales failed', error);
    return { locales: [], installedLocales: [] };
  });
  if (installedLocales.includes(language)) return 'installed';
  // On iOS, the other `locales` are those that need Apple's servers.
  return Platform.OS === 'android' && locales.includes(language) ? 'downloadable' : 'unsupported';
}

async function prepareRecognizer(language) {
  if ((await getLanguageState(language)) === 'downloadable')
    await recognizer.androidTriggerOfflineModelDownload({ locale: language });
  if ((await getLanguageState(language)) !== 'installed')
    throw new AppError('language-not-installed', `language ${language} has no on-device model`);
  if (!(await recognizer.requestMicrophonePermissionsAsync()).granted)
    throw new AppError('speech-denied', 'the recognizer needs the microphone permission, even for a file');
}

/** Android lists words from version 14 on, with times of 0 if the recognizer does not measure them. */
function convertToPhrase({ transcript, segments }) {
  const text = transcript.trim();
  if (segments.every(({ endTimeMillis }) => endTimeMillis <= 0)) return { text };
  return { text, startSec: segments[0].startTimeMillis / 1000, endSec: segments.at(-1).endTimeMillis / 1000 };
}

function mergePhrases(phrases) {
  if (phrases.some((phrase) => phrase.startSec === undefined))
    return [{ text: phrases.map((phrase) => phrase.text).join(' ') }];
  if (Platform.OS === 'android') return phrases;
  // iOS may report an utterance again in its final result.
  return phrases.filter(({ startSec }, index) =>
    phrases.slice(index + 1).every((later) => later.startSec > startSec),
  );
}

/** Resolves to the phrases in the audio file at `uri`. The recognizer starts only for an installed language. */
export async function recognizeFile(uri, language) {
  await prepareRecognizer(language);
  const phrases = [];
  let subscriptions;
  await new Promise((resolve, reject) => {
    let hasStarted = false;
    const listeners = {
      audiostart: () => (hasStarted = true),
      // Before iOS 18, an utterance that ends at a pause is not final, but unlike a partial one it has a confidence.
      result({ isFinal, results: [result] }) {
        const isComplete = isFinal || (Platform.OS === 'ios' && result?.confidence > 0);
        if (isComplete && result?.transcript.trim()) phrases.push(convertToPhrase(result));
      },
      error({ error, message }) {
        if (!SILENCE_ERRORS.includes(error))
          reject(new AppError(CODES_BY_ERROR[error] ?? 'speech-failed', `${error}: ${message}`));
      },
      // An earlier run that failed may still report its end.
      end: () => hasStarted && resolve(),
    };
    subscriptions = Object.entries(listeners).map(([name, listener]) =>
      recognizer.addListener(name, listener),
    );
    recognizer.start({
      lang: language,
      requiresOnDeviceRecognition: true,
      audioSource: { uri },
      addsPunctuation: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
    });
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  return mergePhrases(phrases);
}
