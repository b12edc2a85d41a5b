import { recognizeText } from 'expo-mlkit-ocr';

import { textRecognizer } from '../textRecognizer';

jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));

const BOUNDING_BOX = { x: 1, y: 2, width: 30, height: 10 };

function buildBlock(text, boundingBox = BOUNDING_BOX) {
  return { lines: [{ elements: [{ text, boundingBox }] }] };
}

test('numbers lines across blocks and converts each word box to bounds', async () => {
  recognizeText.mockResolvedValue({ text: 'Cell\nwall', blocks: [buildBlock('Cell'), buildBlock('wall')] });

  const bounds = { x: 1, y: 2, w: 30, h: 10 };
  expect(await textRecognizer.recognizeText('file:///page.jpg')).toEqual({
    text: 'Cell\nwall',
    words: [
      { text: 'Cell', bounds, lineIndex: 0 },
      { text: 'wall', bounds, lineIndex: 1 },
    ],
  });
});

test('omits a word that has no position', async () => {
  recognizeText.mockResolvedValue({ text: 'Cell', blocks: [buildBlock('Cell', {})] });

  expect(await textRecognizer.recognizeText('file:///page.jpg')).toEqual({ text: 'Cell', words: [] });
});

test('rejects if the native call never settles', async () => {
  jest.useFakeTimers();
  recognizeText.mockReturnValue(new Promise(() => {}));

  const recognition = textRecognizer.recognizeText('file:///page.jpg');
  jest.runAllTimers();

  await expect(recognition).rejects.toMatchObject({ code: 'recognition-timeout' });
});
