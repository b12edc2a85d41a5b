import { createTestAdapters } from './fakes/createTestAdapters';
import { readPixels } from './readPixels';
import { createImageCache } from '../services/rendering/createImageCache';
import { createSkiaRenderer } from '../services/rendering/createSkiaRenderer';
import { loadSkiaFonts } from '../services/rendering/loadSkiaFonts';
import { beginBitmap, withImage } from '../services/rendering/skiaCanvas';
import { openMediaFiles } from '../services/storage/openMediaFiles';

export async function createTestRenderer({ assets, fileStore } = createTestAdapters()) {
  const imageCache = createImageCache({ fileStore, media: await openMediaFiles(fileStore) });
  return createSkiaRenderer({ fontProvider: await loadSkiaFonts(assets), imageCache });
}

/** Rasterizes `drawContent(canvas)` on a square of `size`, and returns a reader of `[r, g, b, a]` pixels. */
export function rasterizeDrawing(drawContent, size = 200) {
  const bitmap = beginBitmap({ x: 0, y: 0, w: size, h: size }, 1);
  drawContent(bitmap.canvas);
  const pixels = withImage(bitmap.finish(), readPixels);
  const getPixel = (x, y) => [...pixels.subarray((y * size + x) * 4, (y * size + x + 1) * 4)];
  return { getPixel, getAlpha: (x, y) => getPixel(x, y)[3] };
}
