/** A 4 pt grid. */
export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const SCREEN_MARGIN = spacing.xl;

export const radii = { chip: 14, card: 22, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MOTION_MS = 200;
