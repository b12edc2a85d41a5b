import { Platform } from 'react-native';

import { getLanguageState, recognizeFile } from './speechRecognizer';
import { AppError } from '../../utils/AppError';

/**
 * Speech to text without a network. No audio leaves the device, whatever the language.
 *
 * @typedef {object} Transcriber
 * @property {(language: string) => Promise<boolean>} supportsLanguage May first download the language's model.
 * @property {(input: {m4aBytes: Uint8Array, language: string}) => Promise<Phrase[]>} transcribeAudio For about a
 *   minute of 16 kHz mono audio, one call at a time.
 *
 * @typedef {{text: string, startSec?: number, endSec?: number}} Phrase Without times, it spans the whole input.
 */

const INPUT_PATH = 'transcription/input.m4a';

/** Resolves to iOS 26's SpeechAnalyzer, with the model of `language` installed, or to null. */
async function prepareSpeechAnalyzer(language) {
  if (Platform.OS !== 'ios') return null;
  // Importing this library throws on Android.
  const { AppleTranscription } = require('@react-native-ai/apple');
  if (!AppleTranscription.isAvailable(language)) return null;
  // `isAvailable` ignores the language; `prepare` rejects one that is unsupported or cannot be downloaded now.
  return AppleTranscription.prepare(language).then(
    () => AppleTranscription,
    () => null,
  );
}

async function analyzeSpeech(speechAnalyzer, { m4aBytes, language }) {
  const { segments } = await speechAnalyzer.transcribe(m4aBytes.slice().buffer, language).catch((message) => {
    throw new AppError('speech-failed', `SpeechAnalyzer failed for language ${language}: ${message}`);
  });
  return segments.map(({ text, startSecond, endSecond }) => ({
    text,
    startSec: startSecond,
    endSec: endSecond,
  }));
}

/** @returns {Transcriber} */
export function createTranscriber(cacheStore) {
  return {
    supportsLanguage: async (language) =>
      (await getLanguageState(language)) !== 'unsupported' ||
      (await prepareSpeechAnalyzer(language)) !== null,

    async transcribeAudio(input) {
      const speechAnalyzer = await prepareSpeechAnalyzer(input.language);
      if (speechAnalyzer) return analyzeSpeech(speechAnalyzer, input);
      await cacheStore.write(INPUT_PATH, input.m4aBytes);
      try {
        return await recognizeFile(await cacheStore.getUri(INPUT_PATH), input.language);
      } finally {
        await cacheStore.remove(INPUT_PATH);
      }
    },
  };
}
