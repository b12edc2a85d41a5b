import { Skia } from '@shopify/react-native-skia';

import { CLOSE, CUBIC_TO, LINE_TO, MOVE_TO } from '../../../model/geometry/pathData';
import { createTestRenderer } from '../../../test/pixels';
import { createSvgRenderer } from '../createSvgRenderer';

const TEXT = { kind: 'text', x: 0, y: 0, width: 120, fontSize: 16, lineHeight: 20, color: '#000000' };
let skiaRenderer;

beforeAll(async () => {
  skiaRenderer = await createTestRenderer();
});

function renderSvg(command, loadImageUri) {
  return createSvgRenderer({ fontProvider: skiaRenderer.fontProvider, loadImageUri }).renderSvg([command], {
    w: 200,
    h: 200,
  });
}

async function renderLines(fields) {
  return [...(await renderSvg({ ...TEXT, ...fields })).matchAll(/<text[^>]*>([^<]*)/g)].map(
    ([, text]) => text,
  );
}

test('writes a path of segments with the same geometry', async () => {
  const path = [
    [MOVE_TO, -10.5, 4],
    [CUBIC_TO, 0, 0, 8.25, 2, 20, 30],
    [CLOSE],
    [MOVE_TO, 50, 60],
    [LINE_TO, 40, -7.75],
  ];

  const [, scale, pathData] = (await renderSvg({ kind: 'path', path })).match(/scale\((.*?)\)" d="(.*?)"/);

  const segments = Skia.Path.MakeFromSVGString(pathData).toCmds();
  expect(segments.map(([verb, ...values]) => [verb, ...values.map((value) => value * scale)])).toEqual(path);
});

test.each([
  'Check the sign on both sides of the root',
  'Übergrößenträger café naïve 😀😀 Ελληνικά και русский текст',
  '線形代数の固有値と固有ベクトルを復習して演習問題を解くこと',
  'راجع النهايات قبل الامتحان ثم حل التمارين كلها',
  'First\nSecond line\nThird',
])('breaks %j into as many lines as Skia, and loses no character', async (text) => {
  const { height } = skiaRenderer.measureText({ ...TEXT, text });

  const lines = await renderLines({ text });

  expect(lines).toHaveLength(height / TEXT.lineHeight);
  expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
});

test('ends truncated text with an ellipsis', async () => {
  const lines = await renderLines({ text: 'The total entropy of an isolated system', maxLines: 1 });

  expect(lines).toEqual([expect.stringMatching(/^The total e\w*…$/)]);
});

test('keeps markup in text as text', async () => {
  expect(await renderLines({ text: '</text><b>&amp;', width: 400 })).toEqual([
    '&lt;/text&gt;&lt;b&gt;&amp;amp;',
  ]);
});

test('starts right-to-left text at the right edge', async () => {
  const [, x] = (await renderSvg({ ...TEXT, text: 'שלום' })).match(/direction="rtl".* x="(.*?)"/);

  expect(Number(x)).toBeCloseTo(TEXT.width);
});

test('labels an image that is not on this device', async () => {
  const command = { kind: 'image', fileName: 'media/a.png', bounds: { x: 0, y: 0, w: 200, h: 100 } };

  expect(await renderSvg(command, async () => null)).toContain('Image not downloaded');
});
