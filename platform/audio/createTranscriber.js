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
/** The recognizers' names for some tags of `LANGUAGE_NAMES`. */
const SYSTEM_TAGS_BY_PLATFORM = {
  ios: { 'no-NO': 'nb-NO' },
  android: { 'no-NO': 'nb-NO', 'zh-CN': 'cmn-Hans-CN', 'zh-TW': 'cmn-Hant-TW' },
};

function toSystemTag(language) {
  return SYSTEM_TAGS_BY_PLATFORM[Platform.OS][language] ?? language;
}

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
      (await getLanguageState(toSystemTag(language))) !== 'unsupported' ||
      (await prepareSpeechAnalyzer(toSystemTag(language))) !== null,

    async transcribeAudio({ m4aBytes, language }) {
      const systemTag = toSystemTag(language);
      const speechAnalyzer = await prepareSpeechAnalyzer(systemTag);
      if (speechAnalyzer) return analyzeSpeech(speechAnalyzer, { m4aBytes, language: systemTag });
      await cacheStore.write(INPUT_PATH, m4aBytes);
      try {
        return await recognizeFile(await cacheStore.getUri(INPUT_PATH), systemTag);
      } finally {
        await cacheStore.remove(INPUT_PATH);
      }
    },
  };
}
