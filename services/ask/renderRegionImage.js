import { ClipOp, Skia } from '@shopify/react-native-skia';

import { constrainPoint, expandBounds, getCorners, getPointsBounds } from '../../model/geometry/bounds';
import { buildPolylinePath } from '../../model/geometry/pathData';
import { getItemsBounds, sortItems } from '../../model/items/items';
import { getMediaFileNames } from '../../model/records/recordTypes';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { LIGHT_COLORS } from '../../theme/colors';
import { drawItems } from '../rendering/drawSurface';
import { renderBase64Image, toSkiaRect } from '../rendering/skiaCanvas';

const MARGIN = 8;
const MAX_SIDE_PIXELS = 1600;
const MAX_SCALE = 4;
const JPEG_QUALITY = 88;

/** Returns the bounds of `items`, cut to those of `polygon`, so that a loose loop does not shrink its content. */
function getContentBounds({ items, polygon }, getRecord) {
  const itemsBounds = getItemsBounds(items, getRecord);
  const container = polygon ? getPointsBounds(polygon) : itemsBounds;
  const corners = getCorners(itemsBounds).map((corner) => constrainPoint(corner, container));
  return expandBounds(getPointsBounds(corners), MARGIN);
}

function clipToPolygon(canvas, polygon) {
  const path = Skia.Path.MakeFromCmds(buildPolylinePath(polygon));
  canvas.clipPath(path, ClipOp.Intersect, true);
  path.dispose();
}

/**
 * Resolves to `{mimeType, base64}`, a picture of `items` on white. With a `polygon`, every pixel outside it is
 * white. Photographs make it a JPEG, which uploads much faster.
 */
export async function renderRegionImage({ renderer, session }, { surface, items, polygon }) {
  const bounds = getContentBounds({ items, polygon }, session.getRecord);
  const scale = Math.min(MAX_SCALE, MAX_SIDE_PIXELS / Math.max(bounds.w, bounds.h));
  const hasPhotograph = items.some((item) => getMediaFileNames(item).some((name) => name.endsWith('.jpg')));
  const mimeType = hasPhotograph ? 'image/jpeg' : 'image/png';

  return renderBase64Image({ bounds, scale, mimeType, quality: JPEG_QUALITY }, async (canvas) => {
    canvas.drawColor(Skia.Color(LIGHT_COLORS.background));
    canvas.clipRect(toSkiaRect(getSurfaceBounds(surface) ?? bounds), ClipOp.Intersect, false);
    if (polygon) clipToPolygon(canvas, polygon);
    await drawItems(canvas, {
      renderer,
      session,
      items: sortItems(items),
      colors: LIGHT_COLORS,
      pixelSize: 1 / scale,
    });
  });
}
