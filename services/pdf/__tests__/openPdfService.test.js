import { setImmediate } from 'node:timers/promises';

import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { openPdfService } from '../openPdfService';

const FILE_NAME = 'media/scan.pdf';
const RECOGNIZED_TEXT = {
  text: 'Heat',
  words: [{ text: 'Heat', bounds: { x: 0, y: 0, w: 40, h: 12 }, lineIndex: 0 }],
};

/** Returns the adapters of a device that has a protected PDF with one recognized page. */
async function prepareDevice() {
  const adapters = createTestAdapters({ textRecognizer: { recognizeText: async () => RECOGNIZED_TEXT } });
  await adapters.fileStore.write(FILE_NAME, '%PDF-');
  const { passwords, recognitions } = await openPdfService(adapters);
  await passwords.setPassword(FILE_NAME, 'secret');
  await recognitions.recognizePage(FILE_NAME, { pdfPage: 3, base64: 'AAAA', scale: 2 });
  return adapters;
}

async function readAfterRestart(adapters) {
  const { passwords, recognitions } = await openPdfService(adapters);
  await setImmediate();
  return {
    password: await passwords.getPassword(FILE_NAME),
    recognition: await recognitions.readRecognition(FILE_NAME, 3),
  };
}

test('a password and recognized text survive a restart', async () => {
  const adapters = await prepareDevice();

  expect(await readAfterRestart(adapters)).toEqual({
    password: 'secret',
    recognition: { ...RECOGNIZED_TEXT, scale: 2 },
  });
});

test('a password and recognized text are removed after their PDF', async () => {
  const adapters = await prepareDevice();

  await adapters.fileStore.remove(FILE_NAME);

  expect(await readAfterRestart(adapters)).toEqual({ password: null, recognition: null });
});
