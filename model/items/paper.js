import { buildRectanglePath } from '../geometry/pathData';
import { DEVICE_PRESETS } from '../prototype/frames';
import { getSurfaceBounds } from '../records/surfaceTypes';

export const PAPER_SPACING = 28;

export function getCornerRadius(surface) {
  return surface.type === 'frame' ? DEVICE_PRESETS[surface.device].cornerRadius : 2;
}

/** Returns the outline of a bounded `surface`, to which its items are clipped. */
function buildSurfacePath(surface) {
  return buildRectanglePath(getSurfaceBounds(surface), getCornerRadius(surface));
}

function listOffsets(length) {
  return Array.from(
    { length: Math.round(length / PAPER_SPACING) - 1 },
    (_, index) => (index + 1) * PAPER_SPACING,
  );
}

function getPatternCommands({ paper, width, height }, colors) {
  if (!paper || paper === 'blank') return [];
  if (paper === 'dotted') {
    const dots = listOffsets(height).flatMap((y) => listOffsets(width).map((x) => `M${x} ${y}h0.01`));
    return [{ kind: 'path', path: dots.join(''), stroke: colors.paperDot, strokeWidth: 2 }];
  }
  const rows = listOffsets(height).map((y) => `M0 ${y}H${width}`);
  const lines =
    paper === 'ruled' ? rows.slice(1) : [...rows, ...listOffsets(width).map((x) => `M${x} 0V${height}`)];
  return [{ kind: 'path', path: lines.join(''), stroke: colors.paperLine, strokeWidth: 1 }];
}

/** Returns the draw commands of the background of a bounded `surface`. */
export function getPaperCommands(surface, colors) {
  return [
    { kind: 'path', path: buildSurfacePath(surface), fill: colors.pageBackground },
    ...getPatternCommands(surface, colors),
  ];
}
