import { buildRectanglePath } from '../geometry/pathData';
import { CONFLICT_LABEL } from '../records/conflictLabel';

const LABEL = { width: 72, height: 20, overlap: 6, fontSize: 13 };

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
