import { ImageFormat } from '@shopify/react-native-skia';

import { getCorners } from '../../../model/geometry/bounds';
import { buildItem } from '../../../test/builders/itemBuilders';
import { countPixels } from '../../../test/countPixels';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { createTestAdapters } from '../../../test/fakes/createTestAdapters';
import { createTestRenderer } from '../../../test/pixels';
import { createId } from '../../../utils/createId';
import { beginBitmap } from '../../rendering/skiaCanvas';
import { renderRegionImage } from '../renderRegionImage';

const PHOTO_BOUNDS = { x: 0, y: 0, w: 200, h: 200 };
const isRed = ([red, green]) => red - green > 100;
const isBlue = ([red, , blue]) => blue - red > 100;

async function openRenderContext() {
  const { fileStore, session, surface } = await openTestNotebook();
  return {
    fileStore,
    session,
    surface,
    renderer: await createTestRenderer(createTestAdapters({ fileStore })),
  };
}

/** Adds a photograph that is blue above its rising diagonal and red below it. */
async function addPhoto({ fileStore, renderer, session, surface }) {
  const bitmap = beginBitmap(PHOTO_BOUNDS, 1);
  renderer.drawCommands(bitmap.canvas, [
    { kind: 'path', path: 'M0 0H200L0 200Z', fill: '#0000FF' },
    { kind: 'path', path: 'M200 200H0L200 0Z', fill: '#FF0000' },
  ]);
  const imageUri = `media/${createId()}.jpg`;
  await fileStore.write(imageUri, bitmap.finish().encodeToBytes(ImageFormat.JPEG, 90));
  const photo = buildItem('imageItem', surface, { imageUri, bounds: PHOTO_BOUNDS });
  session.commitChange({ upserts: [photo] });
  return photo;
}

test('renders only the circled part of a photograph, as a JPEG', async () => {
  const context = await openRenderContext();
  const items = [await addPhoto(context)];
  const polygon = [
    { x: 10, y: 10 },
    { x: 160, y: 10 },
    { x: 10, y: 160 },
  ];

  const image = await renderRegionImage(context, { surface: context.surface, items, polygon });

  expect(image.mimeType).toBe('image/jpeg');
  expect(countPixels(image, isBlue)).toBeGreaterThan(0);
  expect(countPixels(image, isRed)).toBe(0);
});

test('omits ink beyond the edge of the frame, which the user cannot see', async () => {
  const { surface, ...context } = await openRenderContext();
  const items = [
    buildItem('stroke', surface, {
      color: 'red',
      positions: [
        [-60, 20],
        [-20, 20],
      ],
    }),
    buildItem('stroke', surface, { color: 'blue' }),
  ];
  context.session.commitChange({ upserts: items });
  const polygon = getCorners({ x: -80, y: 0, w: 240, h: 40 });

  const image = await renderRegionImage(context, { surface, items, polygon });

  expect(countPixels(image, isBlue)).toBeGreaterThan(0);
  expect(countPixels(image, isRed)).toBe(0);
});
