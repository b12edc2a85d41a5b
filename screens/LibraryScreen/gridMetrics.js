import { SPACING } from '../../theme/metrics';

export const SIDEBAR_WIDTH = 272;
export const TARGET_CELL_WIDTH = 205;

const MAX_INDENT_DEPTH = 5;

/** Returns the indentation of a folder row at `depth`. It is capped, so that deep names stay readable. */
export function getFolderIndent(depth) {
  return Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg;
}
