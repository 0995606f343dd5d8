// Spacing, radii and fixed sizes, in density-independent pixels.

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { pill: 20, card: 30, sheet: 40 } as const;

export const MIN_TOUCH_SIZE = 44;

export const TAB_BAR_HEIGHT = 70;
