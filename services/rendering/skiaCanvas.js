import { ImageFormat, Skia } from '@shopify/react-native-skia';

/** Cull rectangle of recorded pictures, large enough for any unbounded page. */
export const UNBOUNDED_AREA = { x: -1e7, y: -1e7, w: 2e7, h: 2e7 };

export function toSkiaRect({ x, y, w, h }) {
  return { x, y, width: w, height: h };
}

/** Returns `{canvas, finish}`; `finish()` returns the picture of everything drawn on `canvas`. */
export function beginPicture() {
  const recorder = Skia.PictureRecorder();
  return {
    canvas: recorder.beginRecording(toSkiaRect(UNBOUNDED_AREA)),
    finish() {
      const picture = recorder.finishRecordingAsPicture();
      recorder.dispose();
      return picture;
    },
  };
}

/** Returns the picture that `drawContent(canvas)` draws. The caller disposes it. */
export function recordPicture(drawContent) {
  const recording = beginPicture();
  drawContent(recording.canvas);
  return recording.finish();
}

/**
 * Returns `{canvas, finish}` for a bitmap that shows `bounds` at `scale` pixels per unit; `finish()`
 * returns it as an image. The bitmap is in main memory, so any thread can draw that image.
 */
export function beginBitmap(bounds, scale) {
  const [width, height] = [bounds.w, bounds.h].map((length) => Math.max(1, Math.round(length * scale)));
  const surface = Skia.Surface.Make(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(width / bounds.w, height / bounds.h);
  canvas.translate(-bounds.x, -bounds.y);
  return {
    canvas,
    finish() {
      const image = surface.makeImageSnapshot();
      surface.dispose();
      return image;
    },
  };
}

async function renderBitmap(bounds, scale, drawContent) {
  const bitmap = beginBitmap(bounds, scale);
  try {
    await drawContent(bitmap.canvas);
  } catch (error) {
    bitmap.finish().dispose();
    throw error;
  }
  return bitmap.finish();
}

/** Returns the result of `callback(image)` and disposes `image`. */
export function withImage(image, callback) {
  try {
    return callback(image);
  } finally {
    image.dispose();
  }
}

/** Resolves to the PNG bytes of what the async `drawContent(canvas)` draws within `bounds`. */
export async function renderPng(bounds, scale, drawContent) {
  const image = await renderBitmap(bounds, scale, drawContent);
  return withImage(image, () => image.encodeToBytes(ImageFormat.PNG));
}

/** Like `renderPng`, but resolves to `{mimeType, base64}`. `mimeType` is 'image/png' or 'image/jpeg'. */
export async function renderBase64Image({ bounds, scale, mimeType, quality }, drawContent) {
  const image = await renderBitmap(bounds, scale, drawContent);
  const format = mimeType === 'image/png' ? ImageFormat.PNG : ImageFormat.JPEG;
  return { mimeType, base64: withImage(image, () => image.encodeToBase64(format, quality)) };
}
