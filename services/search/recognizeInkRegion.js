import { Skia } from '@shopify/react-native-skia';

import { expandBounds } from '../../model/geometry/bounds';
import { LIGHT_COLORS } from '../../theme/colors';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { drawItems } from '../rendering/drawSurface';
import { renderPng } from '../rendering/skiaCanvas';
import { recognizeImageBytes } from '../scan/recognizeImage';

const MARGIN = 24;
const PIXELS_PER_POINT = 2;
const RECOGNITION_TIMEOUT = {
  timeoutMs: 60_000,
  code: 'recognition-timeout',
  description: 'ink recognition',
};

function toSurfaceBounds({ x, y, w, h }, imageBounds) {
  return {
    x: imageBounds.x + Math.floor(x / PIXELS_PER_POINT),
    y: imageBounds.y + Math.floor(y / PIXELS_PER_POINT),
    w: Math.ceil(w / PIXELS_PER_POINT),
    h: Math.ceil(h / PIXELS_PER_POINT),
  };
}

/**
 * Resolves to the `[{text, bounds}]` of the words in a `region` from `splitInkRegions`, in surface
 * coordinates. The recognizer sees the ink in black on white, without the paper or any other item.
 */
export async function recognizeInkRegion(region, { cacheStore, textRecognizer, renderer, session, job }) {
  const imageBounds = expandBounds(region.bounds, MARGIN);
  const items = region.strokes.map((stroke) => ({ ...stroke, color: 'black', conflict: undefined }));
  const bytes = await renderPng(imageBounds, PIXELS_PER_POINT, async (canvas) => {
    canvas.drawColor(Skia.Color(LIGHT_COLORS.background));
    await drawItems(canvas, { renderer, session, items, colors: LIGHT_COLORS });
    // Encoding blocks the thread, so it must not start once a notebook has been opened.
    assertNotAborted(job.signal);
  });

  const recognition = recognizeImageBytes({ cacheStore, textRecognizer }, { mimeType: 'image/png', bytes });
  const { words } = await runWithTimeout(recognition, RECOGNITION_TIMEOUT);
  return words.map(({ text, bounds }) => ({ text, bounds: toSurfaceBounds(bounds, imageBounds) }));
}
