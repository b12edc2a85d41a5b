import { Skia } from '@shopify/react-native-skia';

import { containsBounds, getPointsBounds } from '../../../model/geometry/bounds';
import { IMAGE_FILE_NAME } from '../../../test/builders/itemBuilders';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';
import { renderPng } from '../skiaCanvas';

const BITMAP_SIZE = 200;
const BOUNDS = { x: 20, y: 40, w: 160, h: 120 };
const OPAQUE_ALPHA = 255;
const WHITE = [255, 255, 255, 255];
const RED = [255, 0, 0, 255];

/** Returns `[{x, y, color}]` for the opaque pixels of the image in `bounds`. Its grey box is translucent. */
function listOpaquePixels(renderer, bounds = BOUNDS) {
  const { getPixel } = rasterizeDrawing(
    (canvas) => renderer.drawCommands(canvas, [{ kind: 'image', fileName: IMAGE_FILE_NAME, bounds }]),
    BITMAP_SIZE,
  );
  return Array.from({ length: BITMAP_SIZE ** 2 }, (_, index) => {
    const [x, y] = [index % BITMAP_SIZE, Math.floor(index / BITMAP_SIZE)];
    return { x, y, color: getPixel(x, y) };
  }).filter(({ color }) => color[3] === OPAQUE_ALPHA);
}

async function createLoadedRenderer(adapters) {
  const renderer = await createTestRenderer(adapters);
  await renderer.imageCache.loadImage(IMAGE_FILE_NAME);
  return renderer;
}

async function createAdaptersWithRedImage() {
  const adapters = createTestAdapters();
  const bytes = await renderPng(BOUNDS, 1, (canvas) => canvas.drawColor(Skia.Color('#FF0000')));
  await adapters.fileStore.write(IMAGE_FILE_NAME, bytes);
  return adapters;
}

test('an image without its file has a label in white text', async () => {
  const renderer = await createLoadedRenderer();

  expect(listOpaquePixels(renderer).map(({ color }) => color)).toContainEqual(WHITE);
});

test.each([
  ['narrow', { x: 80, y: 10, w: 40, h: 180 }],
  ['short', { x: 10, y: 90, w: 180, h: 16 }],
])('the label stays inside a %s image', async (description, bounds) => {
  const pixels = listOpaquePixels(await createLoadedRenderer(), bounds);

  expect(containsBounds(bounds, getPointsBounds(pixels))).toBe(true);
});

test('an image whose file is still being read has no label', async () => {
  const renderer = await createTestRenderer(await createAdaptersWithRedImage());

  expect(listOpaquePixels(renderer)).toEqual([]);
});

test('a loaded image has no label', async () => {
  const renderer = await createLoadedRenderer(await createAdaptersWithRedImage());

  expect(new Set(listOpaquePixels(renderer).map(({ color }) => color.join()))).toEqual(new Set([RED.join()]));
});
