// Hermes counts each live image at its decoded size and each live paragraph as 1 MB, up to a 3 GB heap.
import { Skia } from '@shopify/react-native-skia';

import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';
import { createDrawableCache, MAX_DRAWABLE_COUNT } from '../createDrawableCache';
import { MAX_IMAGE_COUNT } from '../createImageCache';
import { layoutParagraph } from '../layoutParagraph';
import { renderPng } from '../skiaCanvas';

const TEXT_COMMAND = { kind: 'text', text: 'I', x: 0, y: 0, width: 200, fontSize: 140, align: 'center' };

/** Returns an image cache that has handed out `imageCount` images of 4 × 4 pixels. */
async function openImageCache(imageCount) {
  const adapters = createTestAdapters();
  const { imageCache } = await createTestRenderer(adapters);
  const bytes = await renderPng({ x: 0, y: 0, w: 4, h: 4 }, 1, (canvas) => canvas.clear(Skia.Color('red')));
  const disposalSpies = [];
  for (let index = 0; index < imageCount; index += 1) {
    const fileName = `media/${index}.png`;
    await adapters.fileStore.write(fileName, bytes);
    await imageCache.loadImage(fileName);
    disposalSpies.push(jest.spyOn(imageCache.getImage(fileName), 'dispose'));
  }
  return { imageCache, disposalSpies };
}

test('at most MAX_IMAGE_COUNT images stay undisposed', async () => {
  const { disposalSpies } = await openImageCache(MAX_IMAGE_COUNT + 10);

  expect(disposalSpies.filter((spy) => spy.mock.calls.length === 0)).toHaveLength(MAX_IMAGE_COUNT);
});

test('a disposed image is available again without loading its file', async () => {
  const { imageCache } = await openImageCache(MAX_IMAGE_COUNT + 1);

  expect(imageCache.getImage('media/0.png').width()).toBe(4);
});

test('compiled text holds no paragraph', async () => {
  const renderer = await createTestRenderer();
  const paragraphPrototype = Object.getPrototypeOf(layoutParagraph(TEXT_COMMAND, renderer.fontProvider));
  const disposeParagraph = jest.spyOn(paragraphPrototype, 'dispose');

  renderer.compileCommands([TEXT_COMMAND]);

  expect(disposeParagraph).toHaveBeenCalledTimes(1);
});

test('compiled text draws its glyphs', async () => {
  const drawable = (await createTestRenderer()).compileCommands([TEXT_COMMAND]);

  expect(rasterizeDrawing(drawable.draw).getAlpha(100, 100)).toBe(255);
});

test('at most MAX_DRAWABLE_COUNT drawables stay undisposed', () => {
  const disposeDrawable = jest.fn();
  const renderer = { compileCommands: () => ({ dispose: disposeDrawable }) };
  const drawableCache = createDrawableCache({ renderer, getOpacity: () => 0 });

  for (let id = 0; id < MAX_DRAWABLE_COUNT + 10; id += 1) drawableCache.getDrawable({ id });

  expect(disposeDrawable).toHaveBeenCalledTimes(10);
});
