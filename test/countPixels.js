import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** Returns how many pixels of the payload `image` satisfy `isMatch([r, g, b])`. */
export function countPixels({ base64 }, isMatch) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  const info = {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const pixels = image.readPixels(0, 0, info);
  image.dispose();
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4)
    matchCount += Number(isMatch([pixels[offset], pixels[offset + 1], pixels[offset + 2]]));
  return matchCount;
}
