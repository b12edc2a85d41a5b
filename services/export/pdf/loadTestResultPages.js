import { createAppendix } from './createAppendix';
import { generateSurfaceCommands, loadExportedItems } from './surfacePages';
import { getTaskResultBlocks } from '../../../model/export/usabilityBlocks';
import { buildRectanglePath } from '../../../model/geometry/pathData';
import { getSurfaceBounds } from '../../../model/records/surfaceTypes';
import { formatFrameName } from '../../../model/usability/resultText';
import { getTapMarkCommands } from '../../../model/usability/tapMarks';
import { PRINT_COLORS } from '../../../theme/printColors';
import { formatCount } from '../../../utils/formatting';
import { listTaskResults } from '../listTaskResults';

const MAPS_PER_ROW = 4;
const MAP_GAP = 14;
const FRAME_CORNER_RADIUS = 32;
const CAPTION_STYLE = { kind: 'text', fontSize: 9, lineHeight: 13, maxLines: 1, align: 'center' };
const LEGEND = { kind: 'note', text: 'A dot is a tap on a link, and a cross is a missed tap.' };

async function loadFrameCommands(context, frame) {
  if (frame.isDeleted) return [];
  const contextWithoutLinks = { ...context, options: { ...context.options, showsLinkAreas: false } };
  return generateSurfaceCommands(contextWithoutLinks, frame, await loadExportedItems(context, frame));
}

/** Resolves to `{height, commands}`: a reduced frame with its taps marked, above its name and miss count. */
async function loadTapMap(context, { frame, hits, misses }, { x, width }) {
  const scale = width / frame.width;
  const outline = buildRectanglePath(getSurfaceBounds(frame), FRAME_CORNER_RADIUS);
  const captionTop = frame.height * scale + 4;
  const caption = { ...CAPTION_STYLE, x, width };
  const frameCommands = [
    { kind: 'group', clipPath: outline, commands: await loadFrameCommands(context, frame) },
    { kind: 'path', path: outline, stroke: PRINT_COLORS.frameBorder, strokeWidth: 0.75 / scale },
    ...getTapMarkCommands({ hits, misses }, PRINT_COLORS),
  ];
  return {
    height: captionTop + 2 * caption.lineHeight + MAP_GAP,
    commands: [
      { kind: 'group', matrix: [scale, 0, 0, scale, x, 0], commands: frameCommands },
      { ...caption, y: captionTop, text: formatFrameName(frame), font: 'semibold', color: PRINT_COLORS.text },
      {
        ...caption,
        y: captionTop + caption.lineHeight,
        text: formatCount(misses.length, 'missed tap'),
        color: PRINT_COLORS.secondaryText,
      },
    ],
  };
}

async function addTapMaps(context, appendix, frameTaps) {
  const width = (appendix.columnWidth + MAP_GAP) / MAPS_PER_ROW - MAP_GAP;
  for (let startIndex = 0; startIndex < frameTaps.length; startIndex += MAPS_PER_ROW) {
    const maps = await Promise.all(
      frameTaps
        .slice(startIndex, startIndex + MAPS_PER_ROW)
        .map((taps, index) => loadTapMap(context, taps, { x: index * (width + MAP_GAP), width })),
    );
    appendix.addRow({
      height: Math.max(...maps.map(({ height }) => height)),
      commands: maps.flatMap(({ commands }) => commands),
    });
  }
}

/** Resolves to the `PrintPage`s that report the usability tests of a design notebook, if any. */
export async function loadTestResultPages(context) {
  const appendix = createAppendix(context, 'Test results');
  for (const result of listTaskResults(context.session, context.options)) {
    await appendix.addSection([
      ...getTaskResultBlocks(result),
      ...(result.frameTaps.length > 0 ? [LEGEND] : []),
    ]);
    await addTapMaps(context, appendix, result.frameTaps);
  }
  return appendix.pages;
}
