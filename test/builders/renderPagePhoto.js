import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { buildPolylinePath } from '../../model/geometry/pathData';
import { beginBitmap } from '../../services/rendering/skiaCanvas';

export const PHOTO_SIZE = { w: 300, h: 400 };
export const PAGE_CORNERS = [
  { x: 70, y: 50 },
  { x: 250, y: 70 },
  { x: 270, y: 360 },
  { x: 30, y: 330 },
];

/** Returns a JPEG of `PHOTO_SIZE`: a page on a desk, with a black disc near the page's top left corner. */
export function renderPagePhoto({
  corners = PAGE_CORNERS,
  deskColor = '#6B4A2F',
  paperColor = '#D8D2C4',
  bottomShadowOpacity = 0,
} = {}) {
  const { canvas, finish } = beginBitmap({ x: 0, y: 0, ...PHOTO_SIZE }, 1);
  const paint = Skia.Paint();
  canvas.clear(Skia.Color(deskColor));
  paint.setColor(Skia.Color(paperColor));
  canvas.drawPath(Skia.Path.MakeFromCmds(buildPolylinePath(corners)), paint);
  paint.setColor(Skia.Color('black'));
  for (let rowIndex = 0; rowIndex < PHOTO_SIZE.h; rowIndex += 1) {
    paint.setAlphaf((bottomShadowOpacity * rowIndex) / PHOTO_SIZE.h);
    canvas.drawRect({ x: 0, y: rowIndex, width: PHOTO_SIZE.w, height: 1 }, paint);
  }
  const [x, y] = ['x', 'y'].map((axis) => 0.8 * corners[0][axis] + 0.2 * corners[2][axis]);
  canvas.drawCircle(x, y, 18, Skia.Paint());
  return finish().encodeToBytes(ImageFormat.JPEG, 90);
}
