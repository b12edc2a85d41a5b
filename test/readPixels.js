import { AlphaType, ColorType } from '@shopify/react-native-skia';

/** Returns the RGBA bytes of the Skia `image`, row by row. */
export function readPixels(image) {
  return image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
}
