export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const RADII = { field: 12, card: 16, sheet: 28, pill: 999 };
export const DURATIONS_MS = { short: 200, medium: 260, long: 320 };

export const SHADOWS = {
  card: '0 2px 10px rgba(0, 0, 0, 0.08)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.22)',
};

export const MIN_TOUCH_SIZE = 44;
/** An invisible background. On Android, gesture handlers receive touches through a view that has none. */
export const GESTURE_BLOCKING_STYLE = { backgroundColor: '#00000001' };
/** The tablet layout applies when the window's shorter side is at least this long. */
export const MIN_TABLET_SIDE = 600;
export const MAX_SHEET_WIDTH = 560;
export const MAX_READABLE_WIDTH = 680;
export const CAPSULE_HEIGHT = 60;
/** Height, above the bottom safe area, that the floating capsule and its margins cover. */
export const CAPSULE_CLEARANCE = CAPSULE_HEIGHT + 2 * SPACING.md;
