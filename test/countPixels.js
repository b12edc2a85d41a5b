import { Skia } from '@shopify/react-native-skia';

import { readPixels } from './readPixels';
import { withImage } from '../services/rendering/skiaCanvas';

/** Returns how many pixels of the payload `image` satisfy `isMatch([r, g, b])`. */
export function countPixels({ base64 }, isMatch) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  const pixels = withImage(image, readPixels);
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4)
    matchCount += Number(isMatch([pixels[offset], pixels[offset + 1], pixels[offset + 2]]));
  return matchCount;
}
