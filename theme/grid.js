import { SPACING } from './metrics';

/** Half the gap between two cells of a grid of cards. */
export const CELL_PADDING = SPACING.md / 2;
/** With `CELL_PADDING`, aligns the outer cells with the screen's margin. */
export const GRID_PADDING = SPACING.lg - CELL_PADDING;
