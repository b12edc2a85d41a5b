import { toByteArray } from 'base64-js';

import { createId } from '../../utils/createId';

const EXTENSIONS_BY_MIME_TYPE = { 'image/jpeg': 'jpg', 'image/png': 'png' };

/** Resolves to the `RecognizedText` of an image in memory, which `textRecognizer` can read only from a file. */
export async function recognizeImage({ cacheStore, textRecognizer }, { mimeType, base64 }) {
  const imagePath = `recognition/${createId()}.${EXTENSIONS_BY_MIME_TYPE[mimeType]}`;
  try {
    await cacheStore.write(imagePath, toByteArray(base64));
    return await textRecognizer.recognizeText(await cacheStore.getUri(imagePath));
  } finally {
    await cacheStore.remove(imagePath);
  }
}
