import { LIGHT_COLORS } from './colors';

/** Dark ink on white paper, whatever the app's appearance. */
export const PRINT_COLORS = { ...LIGHT_COLORS, pageBackground: LIGHT_COLORS.background };
