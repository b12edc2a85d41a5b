import { AlphaType, BlendMode, ColorType, ImageFormat, Skia, TileMode } from '@shopify/react-native-skia';

import { limitSize } from '../../model/geometry/sizes';
import { detectPageCorners } from '../../model/scan/detectPageCorners';
import { getHomography, invertMatrix } from '../../model/scan/perspective';
import { AppError } from '../../utils/AppError';
import { drawImageInBounds } from '../rendering/drawImageInBounds';
import { beginBitmap, withImage } from '../rendering/skiaCanvas';

const DETECTION_SIDE = 200;
const LIGHTING_SIDE = 48;
const JPEG_QUALITY = 85;
/** Areas darker than this are content, not paper in shadow, and are not brightened to white. */
const DARKEST_PAPER_COLOR = '#707070';
const CONTRAST_GAIN = 1.35;
const CONTRAST_OFFSET = -0.27;

function getImageSize(image) {
  return { w: image.width(), h: image.height() };
}

function decodeImage(bytes) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new AppError('image-unreadable', `Skia cannot decode an image of ${bytes.length} bytes`);
  return image;
}

/** Returns the image of `size` that `drawContent(canvas)` draws on white. */
function renderImage(size, drawContent) {
  const bitmap = beginBitmap({ x: 0, y: 0, ...size }, 1);
  bitmap.canvas.clear(Skia.Color('white'));
  drawContent(bitmap.canvas);
  return bitmap.finish();
}

function drawImage(canvas, image, size, paint = Skia.Paint()) {
  drawImageInBounds(canvas, image, { x: 0, y: 0, ...size }, paint);
  paint.dispose();
}

/** Returns a paint that maps each color channel to `channel × gain + offset`. */
function createLevelsPaint(gain, offset) {
  const rows = [
    [gain, 0, 0, 0, offset],
    [0, gain, 0, 0, offset],
    [0, 0, gain, 0, offset],
    [0, 0, 0, 1, 0],
  ];
  const filter = Skia.ColorFilter.MakeMatrix(rows.flat());
  const paint = Skia.Paint();
  paint.setColorFilter(filter);
  filter.dispose();
  return paint;
}

/** Returns a small image of the paper alone: dilating the bright pixels removes the print. */
function estimateLighting(page) {
  const size = limitSize(getImageSize(page), LIGHTING_SIDE);
  const dilation = Skia.ImageFilter.MakeDilate(2, 2);
  const blur = Skia.ImageFilter.MakeBlur(0.7, 0.7, TileMode.Decal, dilation);
  const paint = Skia.Paint();
  paint.setImageFilter(blur);
  [dilation, blur].forEach((filter) => filter.dispose());
  const thumbnail = renderImage(size, (canvas) => drawImage(canvas, page, size));
  return withImage(thumbnail, () =>
    renderImage(size, (canvas) => {
      drawImage(canvas, thumbnail, size, paint);
      canvas.drawColor(Skia.Color(DARKEST_PAPER_COLOR), BlendMode.Lighten);
    }),
  );
}

/** Divides `page` by its lighting, which removes shadows and color casts, and raises the contrast. */
function whitenPage(page) {
  const size = getImageSize(page);
  return withImage(estimateLighting(page), (lighting) =>
    renderImage(size, (canvas) => {
      const contrastPaint = createLevelsPaint(CONTRAST_GAIN, CONTRAST_OFFSET);
      canvas.saveLayer(contrastPaint);
      drawImage(canvas, page, size);
      // ColorDodge computes destination / (1 - source), so an inverted source divides.
      const divisionPaint = createLevelsPaint(-1, 1);
      divisionPaint.setBlendMode(BlendMode.ColorDodge);
      drawImage(canvas, lighting, size, divisionPaint);
      canvas.restore();
      contrastPaint.dispose();
    }),
  );
}

export function readImageSize(imageBytes) {
  return withImage(decodeImage(imageBytes), getImageSize);
}

/** Returns the corners of the page in the encoded photo, in its pixels, or null if none is found. */
export function findPageCorners(photoBytes) {
  return withImage(decodeImage(photoBytes), (photo) => {
    const { w, h } = limitSize(getImageSize(photo), DETECTION_SIDE);
    const pixels = withImage(
      renderImage({ w, h }, (canvas) => drawImage(canvas, photo, { w, h })),
      (thumbnail) =>
        thumbnail.readPixels(0, 0, {
          width: w,
          height: h,
          colorType: ColorType.RGBA_8888,
          alphaType: AlphaType.Unpremul,
        }),
    );
    // The darkest channel is high only for white, which separates paper from a bright, colored desk.
    const values = new Uint8Array(w * h).map((_, index) =>
      Math.min(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2]),
    );
    const corners = detectPageCorners({ values, w, h });
    return (
      corners && corners.map(({ x, y }) => ({ x: (x * photo.width()) / w, y: (y * photo.height()) / h }))
    );
  });
}

/** Returns the JPEG bytes of the area within `corners` of the encoded photo, mapped to a rectangle of `size`. */
export function renderCorrectedPage(photoBytes, { corners, size, isWhitened }) {
  const page = withImage(decodeImage(photoBytes), (photo) =>
    renderImage(size, (canvas) => {
      canvas.scale(size.w, size.h);
      canvas.concat(invertMatrix(getHomography(corners)));
      drawImage(canvas, photo, getImageSize(photo));
    }),
  );
  const output = isWhitened ? withImage(page, whitenPage) : page;
  return withImage(output, () => output.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY));
}
