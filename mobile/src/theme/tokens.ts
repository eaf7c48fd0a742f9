export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 6, md: 10, lg: 14, xl: 20, pill: 999 } as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 120, normal: 200, slow: 300 } as const;

export const SCREEN_PADDING = spacing.lg;

export const MIN_TOUCH_SIZE = 44;
