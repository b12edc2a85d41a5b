// Where a conflict copy of an item is shown, and the label that marks it.
import { buildRectanglePath } from '../geometry/pathData';
import { createTranslation } from '../geometry/transform';
import { CONFLICT_LABEL } from '../records/conflictLabel';
import { getRecordType } from '../records/recordTypes';

const LABEL = { width: 72, height: 20, overlap: 6, fontSize: 13 };
export const COPY_GAP = 20;
/** Strokes share this offset, so that handwriting stays legible. */
export const DEFAULT_COPY_OFFSET = { x: 0, y: 56 };
const UNLIMITED_SURFACE = { width: Infinity, height: Infinity };

/** Returns `item` moved from its stored position by `plannedOffset` (see `planCopyOffsets`), or by the default. */
export function moveBesideOriginal(item, copyIndex, plannedOffset) {
  const stagger = copyIndex * COPY_GAP;
  const { x, y } = plannedOffset ?? {
    x: DEFAULT_COPY_OFFSET.x + stagger,
    y: DEFAULT_COPY_OFFSET.y + stagger,
  };
  return getRecordType(item.type).applyTransform(item, createTranslation(x, y), UNLIMITED_SURFACE);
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
