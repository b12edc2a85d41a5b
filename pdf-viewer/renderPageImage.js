import { toViewportBounds } from './pageGeometry';

const MAX_SCALE = 6;
const JPEG_QUALITY = 0.9;

/**
 * Renders `bounds` (PDF user space; by default the whole page) at most `maxSide` pixels long.
 * Resolves to `{base64, width, height, scale}`, where `scale` is pixels per point.
 */
export async function renderPageImage(pdfDocument, { pdfPage, bounds, maxSide, mimeType }) {
  const page = await pdfDocument.getPage(pdfPage);
  const unitViewport = page.getViewport({ scale: 1 });
  const region = bounds
    ? toViewportBounds(unitViewport, bounds)
    : { x: 0, y: 0, w: unitViewport.width, h: unitViewport.height };
  const scale = Math.min(MAX_SCALE, maxSide / Math.max(region.w, region.h));
  const size = { width: Math.ceil(region.w * scale), height: Math.ceil(region.h * scale) };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const viewport = page.getViewport({ scale, offsetX: -region.x * scale, offsetY: -region.y * scale });

  // The print intent does not wait for animation frames, which a hidden WebView may not get.
  await page.render({ canvas, viewport, intent: 'print' }).promise;
  const [, base64] = canvas.toDataURL(mimeType, JPEG_QUALITY).split(',');
  // Safari frees a canvas's memory only when it is resized.
  canvas.width = 0;
  return { base64, ...size, scale };
}
