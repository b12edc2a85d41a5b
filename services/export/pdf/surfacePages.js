import { loadScanTextCommands } from './loadScanTextCommands';
import { isItemExported } from '../../../model/export/itemBlocks';
import { planPageLayouts, TILE_MARGIN } from '../../../model/export/pageLayouts';
import { buildRectanglePath } from '../../../model/geometry/pathData';
import { transformBounds } from '../../../model/geometry/transform';
import { getItemBounds, getItemCommands, sortItems } from '../../../model/items/items';
import { getPaperCommands } from '../../../model/items/paper';
import { getRecordType } from '../../../model/records/recordTypes';
import { PRINT_COLORS } from '../../../theme/printColors';
import { withNotebookSession } from '../../notebook/openNotebookSession';

/**
 * @typedef {object} PrintPage
 * @property {{w: number, h: number}} size In whole points.
 * @property {Iterable<DrawCommand>} commands
 * @property {{bounds: object, target: LinkTarget | {kind: 'url', url: string}}[]} links Bottom first.
 * @property {string} [title] Its entry in the outline.
 * @property {string} [surfaceId]
 * @property {string[]} [route] For a repeated frame; see `planRepeatedFrames`.
 */

/** Resolves to the exported items of `surface` in drawing order. Its own session releases the ink at once. */
export async function loadExportedItems({ store, options }, surface) {
  const items = await withNotebookSession(store, surface.notebookId, (session) =>
    session.loadItems(surface.id),
  );
  return sortItems(items.filter((item) => isItemExported(item, options.optionalTypes)));
}

/**
 * Yields the commands of the paper and `items`, so that only one ink outline is in memory at a time.
 * `hiddenCommandsById` maps an item's id to the commands that it covers.
 */
export function* generateSurfaceCommands({ renderer, session, options }, surface, items, hiddenCommandsById) {
  const drawContext = renderer.createDrawContext(session, PRINT_COLORS);
  if (!surface.isUnbounded) yield* getPaperCommands(surface, PRINT_COLORS);
  for (const item of items) {
    const isDrawn = options.showsLinkAreas || item.type !== 'hotspot';
    // Sync may have deleted a referenced record since the items were loaded.
    if (!isDrawn || !session.isVisible(item)) continue;
    yield* hiddenCommandsById?.get(item.id) ?? [];
    yield* getItemCommands(item, drawContext);
  }
}

function listLinks({ items, transform }, session) {
  return items.flatMap((item) => {
    const target = getRecordType(item.type).getLinkTarget(item);
    return target
      ? [{ target, bounds: transformBounds(getItemBounds(item, session.getRecord), transform) }]
      : [];
  });
}

function getCaptionCommand({ caption, size }) {
  return {
    kind: 'text',
    text: caption,
    x: 0,
    y: size.h - TILE_MARGIN + 3,
    width: size.w,
    align: 'center',
    font: 'medium',
    fontSize: 8,
    color: PRINT_COLORS.secondaryText,
  };
}

/** Resolves to the `PrintPage`s of one frame, page or canvas. */
export async function loadSurfacePages(context, { surface, title }) {
  const { session, options } = context;
  const items = (await loadExportedItems(context, surface)).filter(session.isVisible);
  const hiddenCommandsById = new Map();
  for (const scan of items.filter(({ type }) => type === 'scan')) {
    hiddenCommandsById.set(scan.id, await loadScanTextCommands(context, scan));
  }
  const layouts = planPageLayouts({
    surface,
    items,
    canvasLayout: options.canvasLayout,
    getRecord: session.getRecord,
  });
  return layouts.map((layout) => {
    const { scaleX, scaleY, dx, dy } = layout.transform;
    const content = {
      kind: 'group',
      matrix: [scaleX, 0, 0, scaleY, dx, dy],
      clipPath: buildRectanglePath(layout.area),
      commands: generateSurfaceCommands(context, surface, layout.items, hiddenCommandsById),
    };
    return {
      size: layout.size,
      commands: layout.caption ? [content, getCaptionCommand(layout)] : [content],
      links: listLinks(layout, session),
      title: layout.caption ?? title,
      surfaceId: surface.id,
    };
  });
}
