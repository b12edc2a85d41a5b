import { toByteArray } from 'base64-js';

import { createId } from '../../utils/createId';

/** The cache directory of images that are being recognized. It is emptied at launch. */
export const RECOGNITION_DIRECTORY = 'recognition';
const EXTENSIONS_BY_MIME_TYPE = { 'image/jpeg': 'jpg', 'image/png': 'png' };

/** Resolves to the `RecognizedText` of an image in memory, which `textRecognizer` can read only from a file. */
export async function recognizeImageBytes({ cacheStore, textRecognizer }, { mimeType, bytes }) {
  const imagePath = `${RECOGNITION_DIRECTORY}/${createId()}.${EXTENSIONS_BY_MIME_TYPE[mimeType]}`;
  try {
    await cacheStore.write(imagePath, bytes);
    return await textRecognizer.recognizeText(await cacheStore.getUri(imagePath));
  } finally {
    await cacheStore.remove(imagePath);
  }
}

export function recognizeImage(adapters, { mimeType, base64 }) {
  return recognizeImageBytes(adapters, { mimeType, bytes: toByteArray(base64) });
}
