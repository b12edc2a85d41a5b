import { loadScript } from './loadScript';

let workerPromise;

async function createWorker() {
  await loadScript('/tesseract/tesseract.min.js');
  const { createWorker: createTesseractWorker, OEM, PSM } = globalThis.Tesseract;
  // Each of the three paths defaults to a CDN.
  const worker = await createTesseractWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/tesseract/worker.min.js',
    corePath: '/tesseract/core.wasm.js',
    langPath: '/tesseract',
    cacheMethod: 'none',
    // Without a handler, a failed job throws globally as well as rejecting.
    errorHandler: console.warn,
  });
  // The default mode assumes one block of text, so it drops headings and mixes columns.
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
  return worker;
}

function getLineWords(line, lineIndex) {
  return line.words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
    text,
    bounds: { x: x0, y: y0, w: x1 - x0, h: y1 - y0 },
    lineIndex,
  }));
}

/** Converts the `data` of a Tesseract result to `RecognizedText`. */
export function toRecognizedText(data) {
  const lines = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines);
  return { text: data.text.trim(), words: lines.flatMap(getLineWords) };
}

/** Tesseract, served from `dev/public`, stands for Vision and ML Kit. It reads English only. */
export const textRecognizer = {
  async recognizeText(imageUri) {
    workerPromise ??= createWorker().catch((error) => {
      workerPromise = undefined;
      throw error;
    });
    const { data } = await (await workerPromise).recognize(imageUri, {}, { blocks: true });
    return toRecognizedText(data);
  },
};
