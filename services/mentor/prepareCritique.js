import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { fromByteArray } from 'base64-js';

import { loadCritiqueParts } from './loadCritiqueParts';
import { LIMITS } from '../../functions/contract/payloads';
import { getHotspotAreaCommands } from '../../model/items/hotspot';
import { createFlowDescriber, describeItems } from '../../model/mentor/describeStructure';
import { getTapMarkCommands } from '../../model/usability/tapMarks';
import { AppError } from '../../utils/AppError';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { PRINT_COLORS } from '../export/pdf/printColors';
import { withNotebookSession } from '../notebook/openNotebookSession';
import { drawItems } from '../rendering/drawSurface';
import { beginBitmap } from '../rendering/skiaCanvas';

/** The longer side of an image, by surface type. Notes have smaller writing than sketched screens. */
const MAX_PIXEL_SIDES = { frame: 1024, page: 1536 };
const MAX_SCALE = 2;
const JPEG_QUALITY = 80;

function getMarkCommands({ links = [], misses = [] }) {
  return [
    ...links.flatMap(({ bounds }) => getHotspotAreaCommands(bounds, PRINT_COLORS)),
    ...getTapMarkCommands({ misses: misses.flatMap(({ points }) => points) }, PRINT_COLORS),
  ];
}

async function renderPartImage({ surface, bounds, drawnItems }, markCommands, { renderer, session }) {
  const scale = Math.min(MAX_SCALE, MAX_PIXEL_SIDES[surface.type] / Math.max(bounds.w, bounds.h));
  const { canvas, finish } = beginBitmap(bounds, scale);
  canvas.drawColor(Skia.Color(PRINT_COLORS.pageBackground));
  await drawItems(canvas, {
    renderer,
    session,
    items: drawnItems,
    colors: PRINT_COLORS,
    pixelSize: 1 / scale,
  });
  renderer.drawCommands(canvas, markCommands);
  const image = finish();
  const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  return { mimeType: 'image/jpeg', base64: fromByteArray(bytes) };
}

function assertSendable(parts) {
  if (parts.every(({ drawnItems }) => drawnItems.length === 0))
    throw new AppError('scope-empty', 'no surface of the scope has content');
  if (parts.length > LIMITS.surfaceCount)
    throw new AppError('too-large', `partCount (${parts.length}) exceeds ${LIMITS.surfaceCount}`);
}

/**
 * Resolves to the `critique` payload for `surfaces`, which are frames or pages of the notebook. For
 * `visibleBounds`, see `loadCritiqueParts`. Rejects with `scope-empty`, `too-large` or `request-cancelled`.
 */
export function prepareCritique(
  { store, renderer },
  notebookId,
  { surfaces, visibleBounds, signal, onProgress },
) {
  // A private session releases the ink of the other surfaces afterwards.
  return withNotebookSession(store, notebookId, async (session) => {
    const partLists = await Promise.all(
      surfaces.map((surface) => loadCritiqueParts(session, surface, visibleBounds)),
    );
    const parts = partLists.flat();
    assertSendable(parts);

    const [{ type }] = surfaces;
    const describeFlow = createFlowDescriber(session);
    const yieldIfDue = createTimeSlicer();
    const preparedParts = [];
    for (const part of parts) {
      if (signal?.aborted) throw new AppError('request-cancelled', 'signal was aborted during preparation');
      const { id, name, bounds, surface, describedItems } = part;
      const structure = { ...describeItems(describedItems), ...(type === 'frame' && describeFlow(surface)) };
      const image = await renderPartImage(part, getMarkCommands(structure), { renderer, session });
      preparedParts.push({ id, name, bounds, image, ...structure });
      onProgress?.(preparedParts.length / parts.length);
      await yieldIfDue();
    }
    return { scope: type === 'frame' ? 'frames' : 'notes', surfaces: preparedParts };
  });
}
