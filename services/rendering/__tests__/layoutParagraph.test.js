import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';

const SIZE = 80;
let renderer;

beforeAll(async () => {
  renderer = await createTestRenderer();
});

function renderAlphas(text) {
  const command = { kind: 'text', text, x: 0, y: 0, width: SIZE, fontSize: 16 };
  const { getAlpha } = rasterizeDrawing((canvas) => renderer.drawCommands(canvas, [command]), SIZE);
  return Array.from({ length: SIZE * SIZE }, (_, index) => getAlpha(index % SIZE, Math.floor(index / SIZE)));
}

test.each([
  ['a tab', 'a\tb', 'a b'],
  ['a null character', 'a\0b', 'a b'],
  ['a Windows line break', 'a\r\nb', 'a\nb'],
  ['a line separator', 'a\u2028b', 'a\nb'],
  ['a vertical tab', 'a\vb', 'a\nb'],
])('%s in pasted text is drawn as plain white space', (_, text, expectedText) => {
  expect(renderAlphas(text)).toEqual(renderAlphas(expectedText));
});
