import { SPACING } from '../../theme/metrics';

export const SIDEBAR_WIDTH = 272;
const TARGET_CELL_WIDTH = 205;
const MIN_LARGE_TEXT_CELL_WIDTH = 280;

const MAX_INDENT_DEPTH = 5;

/** Returns the indentation of a folder row at `depth`. It is capped, so that deep names stay readable. */
export function getFolderIndent(depth) {
  return Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg;
}

/** Returns how many notebook cards fit side by side in `listWidth`. */
export function getColumnCount(listWidth, isLargeText) {
  return isLargeText
    ? Math.max(1, Math.floor(listWidth / MIN_LARGE_TEXT_CELL_WIDTH))
    : Math.max(2, Math.round(listWidth / TARGET_CELL_WIDTH));
}
