import { ClipOp, Skia } from '@shopify/react-native-skia';

import { renderPng, toSkiaRect } from './skiaCanvas';
import { expandBounds } from '../../model/geometry/bounds';
import { mergeLineCommands, splitIntoBatches } from '../../model/ink/inkBatches';
import { getItemCommands, getItemsBounds, sortItems } from '../../model/items/items';
import { getPaperCommands } from '../../model/items/paper';
import { getMediaFileNames, getRecordType } from '../../model/records/recordTypes';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';
import { createTimeSlicer } from '../../utils/createTimeSlicer';

const CONTENT_MARGIN = 32;

/** Returns the user's content on `surface` in drawing order, without editor-only items such as hotspots. */
export async function loadContentItems(session, surface) {
  const items = await session.loadItems(surface.id);
  return sortItems(items.filter((item) => !getRecordType(item.type).isEditorOnly));
}

/** Returns the area that a picture of `surface` shows: all of it, or the content of an unbounded page. */
export async function loadPictureBounds(session, surface) {
  if (!surface.isUnbounded) return getSurfaceBounds(surface);
  const contentBounds = getItemsBounds(await loadContentItems(session, surface), session.getRecord);
  return contentBounds
    ? expandBounds(contentBounds, CONTENT_MARGIN)
    : { x: 0, y: 0, w: surface.width, h: surface.height };
}

/** Draws `items` on `canvas` in the given order, waiting for their images and yielding between them. */
export async function drawItems(
  canvas,
  { renderer, session, items, colors, pixelSize, isAliased, yieldIfDue = createTimeSlicer() },
) {
  const drawContext = { ...renderer.createDrawContext(session, colors), pixelSize, isAliased };
  for (const batch of splitIntoBatches(items, pixelSize)) {
    for (const fileName of getMediaFileNames(batch[0]).filter(isImageFile))
      await renderer.imageCache.loadImage(fileName);
    // A referenced record may have been deleted while this loop was suspended.
    const commands = batch.filter(session.isVisible).flatMap((item) => getItemCommands(item, drawContext));
    renderer.drawCommands(canvas, mergeLineCommands(commands));
    await yieldIfDue();
  }
}

/** Draws the paper and content of `surface` within `bounds` on `canvas`, yielding between items. */
export async function drawSurface(canvas, { renderer, session, surface, bounds, colors, pixelSize }) {
  const items = await loadContentItems(session, surface);

  canvas.save();
  canvas.clipRect(toSkiaRect(bounds), ClipOp.Intersect, true);
  canvas.drawColor(Skia.Color(colors.pageBackground));
  if (!surface.isUnbounded) renderer.drawCommands(canvas, getPaperCommands(surface, colors));
  await drawItems(canvas, { renderer, session, items, colors, pixelSize });
  canvas.restore();
}

function isImageFile(fileName) {
  return /\.(jpg|png)$/.test(fileName);
}

/** Returns `{bytes, bounds}`: a PNG of `surface` whose longer side has `maxSide` pixels, and the area it shows. */
export async function renderSurfacePng({ renderer, session, surface, colors, maxSide }) {
  const bounds = await loadPictureBounds(session, surface);
  const pixelSize = Math.max(bounds.w, bounds.h) / maxSide;
  const bytes = await renderPng(bounds, 1 / pixelSize, (canvas) =>
    drawSurface(canvas, { renderer, session, surface, bounds, colors, pixelSize }),
  );
  return { bytes, bounds };
}
