import { FilterMode, MipmapMode } from '@shopify/react-native-skia';

/** Draws all of `image` in `bounds`. `drawImageRectOptions` ignores mipmaps, which makes small print illegible. */
export function drawImageInBounds(canvas, image, { x, y, w, h }, paint) {
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(w / image.width(), h / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  canvas.restore();
}
