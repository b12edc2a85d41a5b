// Where a conflict copy of an item is shown, and the label that marks it.
import { buildRectanglePath } from '../geometry/pathData';
import { createTranslation } from '../geometry/transform';
import { CONFLICT_LABEL } from '../records/conflictLabel';
import { getRecordType } from '../records/recordTypes';

const LABEL = { width: 72, height: 20, overlap: 6, fontSize: 13 };
const GAP = 20;
const FIXED_OFFSET = { x: 0, y: 56 };
/** Ink loads without its surface, so a position must suit the narrowest one: a phone frame. */
const MIN_SURFACE_WIDTH = 390;
const MAX_DOWNWARD_OFFSET = 320;
const UNLIMITED_SURFACE = { width: Infinity, height: Infinity };

function getAdjacentOffset({ x, y, w, h }) {
  if (x + 2 * w + GAP <= MIN_SURFACE_WIDTH) return { x: w + GAP, y: 0 };
  if (x >= w + GAP) return { x: -w - GAP, y: 0 };
  if (y >= h + GAP) return { x: 0, y: -h - GAP };
  return { x: 0, y: Math.min(h + GAP, MAX_DOWNWARD_OFFSET) };
}

/** Returns `item` next to its stored position. Strokes share one offset, so handwriting stays legible. */
export function moveBesideOriginal(item, copyIndex) {
  const { x, y } = item.bounds && item.type !== 'stroke' ? getAdjacentOffset(item.bounds) : FIXED_OFFSET;
  const translation = createTranslation(x + copyIndex * GAP, y + copyIndex * GAP);
  return getRecordType(item.type).applyTransform(item, translation, UNLIMITED_SURFACE);
}

/** Returns the label's bounds: on the top edge of `itemBounds`, or inside it at the top of a surface. */
export function getConflictLabelBounds({ x, y }) {
  const top = y + LABEL.overlap - LABEL.height;
  return { x, y: y >= 0 ? Math.max(0, top) : top, w: LABEL.width, h: LABEL.height };
}

export function getConflictLabelCommands(itemBounds, colors) {
  const bounds = getConflictLabelBounds(itemBounds);
  return [
    { kind: 'path', path: buildRectanglePath(bounds, LABEL.height / 2), fill: colors.accentFill },
    {
      kind: 'text',
      text: CONFLICT_LABEL,
      x: bounds.x,
      y: bounds.y,
      width: bounds.w,
      font: 'semibold',
      fontSize: LABEL.fontSize,
      lineHeight: LABEL.height,
      align: 'center',
      maxLines: 1,
      color: colors.onAccent,
    },
  ];
}
