export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const SCREEN_MARGIN = SPACING.lg;

export const RADII = { card: 20, button: 16, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
