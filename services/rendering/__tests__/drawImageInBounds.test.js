import { Skia } from '@shopify/react-native-skia';

import { rasterizeDrawing } from '../../../test/pixels';
import { drawImageInBounds } from '../drawImageInBounds';
import { beginBitmap } from '../skiaCanvas';

test('a line one pixel wide stays visible in an image drawn at an eighth of its size', () => {
  const bitmap = beginBitmap({ x: 0, y: 0, w: 64, h: 64 }, 1);
  bitmap.canvas.drawRect({ x: 33, y: 0, width: 1, height: 64 }, Skia.Paint());
  const image = bitmap.finish();

  const { getAlpha } = rasterizeDrawing((canvas) =>
    drawImageInBounds(canvas, image, { x: 0, y: 0, w: 8, h: 8 }, Skia.Paint()),
  );

  expect(getAlpha(4, 4)).toBeGreaterThan(15);
});
