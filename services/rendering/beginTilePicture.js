import { ClipOp, FilterMode, MipmapMode } from '@shopify/react-native-skia';

import { beginBitmap, beginPicture, recordPicture, toSkiaRect, withImage } from './skiaCanvas';

/** Clips without antialiasing, which leaves no seam between tiles. */
export function clipToTile(canvas, bounds) {
  canvas.clipRect(toSkiaRect(bounds), ClipOp.Intersect, false);
}

function recordImage(image, bounds) {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  return recordPicture((canvas) =>
    canvas.drawImageRectOptions(image, source, toSkiaRect(bounds), FilterMode.Linear, MipmapMode.None),
  );
}

/** Like `beginPicture`, but limited to `bounds`. With a `bitmapScale`, the picture holds pixels, not vectors. */
export function beginTilePicture(bounds, bitmapScale) {
  if (bitmapScale) {
    const bitmap = beginBitmap(bounds, bitmapScale);
    return {
      canvas: bitmap.canvas,
      finish: () => withImage(bitmap.finish(), (image) => recordImage(image, bounds)),
    };
  }
  const recording = beginPicture();
  clipToTile(recording.canvas, bounds);
  return recording;
}
