import { Skia } from '@shopify/react-native-skia';

import { FONT_ASSETS } from '../../theme/fontAssets';

/** Returns a Skia font provider with the bundled fonts. The system's fonts cover other scripts. */
export async function loadSkiaFonts(assets) {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, assetModule]) => {
      const data = Skia.Data.fromBytes(await assets.readBytes(assetModule));
      fontProvider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), family);
    }),
  );
  return fontProvider;
}
