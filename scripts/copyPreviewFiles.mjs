// Copies the files that the browser preview loads by URL into `dev/public`.
import { cpSync } from 'node:fs';

const SOURCES_BY_TARGET = {
  canvaskit: 'canvaskit-wasm/bin/full',
  'mediabunny/aac-encoder.js': '@mediabunny/aac-encoder/dist/bundles/mediabunny-aac-encoder.min.js',
  'mediabunny/mediabunny.js': 'mediabunny/dist/bundles/mediabunny.min.cjs',
  'tesseract/core.wasm.js': 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract/eng.traineddata.gz': '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'tesseract/tesseract.min.js': 'tesseract.js/dist/tesseract.min.js',
  'tesseract/worker.min.js': 'tesseract.js/dist/worker.min.js',
};

for (const [target, source] of Object.entries(SOURCES_BY_TARGET)) {
  cpSync(`node_modules/${source}`, `dev/public/${target}`, { recursive: true });
}
