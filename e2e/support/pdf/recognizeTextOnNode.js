import path from 'node:path';
import { createWorker, OEM, PSM } from 'tesseract.js';

import { toRecognizedText } from '../../../dev/preview/textRecognizer';

const LANGUAGE_DIRECTORY = path.resolve('node_modules/@tesseract.js-data/eng/4.0.0_best_int');

/** Resolves to the `RecognizedText` of the image `bytes`. */
export async function recognizeTextOnNode(bytes) {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: 'none',
  });
  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
    return toRecognizedText((await worker.recognize(Buffer.from(bytes), {}, { blocks: true })).data);
  } finally {
    await worker.terminate();
  }
}
