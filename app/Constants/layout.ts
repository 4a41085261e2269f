export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 8, input: 12, card: 16, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Centers content with the screen margin, at a width that stays readable on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 720,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
} as const;

export const TRANSITION_DURATION_MS = 200;
