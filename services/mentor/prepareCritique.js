import { Skia } from '@shopify/react-native-skia';

import { loadCritiqueParts } from './loadCritiqueParts';
import { LIMITS } from '../../functions/contract/payloads';
import { buildRectanglePath } from '../../model/geometry/pathData';
import { createFlowDescriber, describeItems } from '../../model/mentor/describeStructure';
import { getTapMarkCommands } from '../../model/usability/tapMarks';
import { PRINT_COLORS } from '../../theme/printColors';
import { AppError } from '../../utils/AppError';
import { assertNotAborted } from '../../utils/assertNotAborted';
import { createTimeSlicer } from '../../utils/createTimeSlicer';
import { withNotebookSession } from '../notebook/openNotebookSession';
import { drawItems } from '../rendering/drawSurface';
import { renderBase64Image } from '../rendering/skiaCanvas';

/** In pixels per point. Below 1, ink is drawn as simplified lines, which is faster and suffices for a sketch. */
const FRAME_SCALE = 0.9;
/** Antialiasing is two thirds of the time to rasterize ink, so a larger critique does without it. */
const MAX_ANTIALIASED_ITEM_COUNT = 5000;
const MAX_PAGE_SCALE = 2;
const MAX_PAGE_PIXEL_SIDE = 1536;
/** Nobody draws while the sheet is open, so slices can be longer than a frame. */
const SLICE_MS = 50;
const JPEG_QUALITY = 80;
/** Dashed, so that it differs from blue ink, and unfilled, so that the mentor sees the sketch's own contrast. */
const LINK_STYLE = { stroke: PRINT_COLORS.link, strokeWidth: 2.25, dash: [10, 8], isAliased: true };

function getMarkCommands({ links = [], misses = [] }) {
  return [
    ...links.map(({ bounds }) => ({ kind: 'path', path: buildRectanglePath(bounds), ...LINK_STYLE })),
    ...getTapMarkCommands({ misses: misses.flatMap(({ points }) => points) }, PRINT_COLORS),
  ];
}

function getImageScale({ surface, bounds }) {
  if (surface.type === 'frame') return FRAME_SCALE;
  return Math.min(MAX_PAGE_SCALE, MAX_PAGE_PIXEL_SIDE / Math.max(bounds.w, bounds.h));
}

function renderPartImage(part, markCommands, drawOptions) {
  const { bounds, drawnItems } = part;
  const scale = getImageScale(part);
  return renderBase64Image(
    { bounds, scale, mimeType: 'image/jpeg', quality: JPEG_QUALITY },
    async (canvas) => {
      canvas.drawColor(Skia.Color(PRINT_COLORS.pageBackground));
      await drawItems(canvas, {
        ...drawOptions,
        items: drawnItems,
        colors: PRINT_COLORS,
        pixelSize: 1 / scale,
      });
      drawOptions.renderer.drawCommands(canvas, markCommands);
    },
  );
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
    const yieldIfDue = createTimeSlicer(SLICE_MS);
    const isAliased = parts.flatMap(({ drawnItems }) => drawnItems).length > MAX_ANTIALIASED_ITEM_COUNT;
    const drawOptions = { renderer, session, isAliased, yieldIfDue };
    const preparedParts = [];
    for (const part of parts) {
      assertNotAborted(signal, 'request-cancelled');
      const { id, name, bounds, surface, describedItems } = part;
      const structure = { ...describeItems(describedItems), ...(type === 'frame' && describeFlow(surface)) };
      const image = await renderPartImage(part, getMarkCommands(structure), drawOptions);
      preparedParts.push({ id, name, bounds, image, ...structure });
      onProgress?.(preparedParts.length / parts.length);
      await yieldIfDue();
    }
    return { scope: type === 'frame' ? 'frames' : 'notes', surfaces: preparedParts };
  });
}
