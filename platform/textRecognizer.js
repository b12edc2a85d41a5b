import { runWithTimeout } from '../utils/runWithTimeout';

const TIMEOUT = { timeoutMs: 60_000, code: 'recognition-timeout', description: 'text recognition' };

/**
 * @typedef {object} RecognizedText
 * @property {string} text Lines separated by line feeds; empty if the image has no text.
 * @property {{text: string, bounds: {x: number, y: number, w: number, h: number}, lineIndex: number}[]} words
 *   In reading order. `bounds` is in image pixels from the top left corner.
 */

function getLineWords(line, lineIndex) {
  // On Android, `boundingBox` is an empty object when ML Kit has no position for a word.
  return line.elements
    .filter(({ boundingBox }) => boundingBox.width > 0)
    .map(({ text, boundingBox: { x, y, width, height } }) => ({
      text,
      bounds: { x, y, w: width, h: height },
      lineIndex,
    }));
}

/** Recognizes printed text on the device: Vision on iOS, and ML Kit's bundled Latin model on Android. */
export const textRecognizer = {
  /**
   * @param {string} imageUri From `FileStore.getUri`. The image must be upright, with no EXIF rotation.
   * @returns {Promise<RecognizedText>}
   */
  async recognizeText(imageUri) {
    const { text, blocks } = await runWithTimeout(require('expo-mlkit-ocr').recognizeText(imageUri), TIMEOUT);
    return { text, words: blocks.flatMap((block) => block.lines).flatMap(getLineWords) };
  },
};
