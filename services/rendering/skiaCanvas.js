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

/** Returns the PNG bytes of what the async `drawContent(canvas)` draws within `bounds`. */
export async function renderPng(bounds, scale, drawContent) {
  const bitmap = beginBitmap(bounds, scale);
  try {
    await drawContent(bitmap.canvas);
  } catch (error) {
    bitmap.finish().dispose();
    throw error;
  }
  const image = bitmap.finish();
  const bytes = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  return bytes;
}
