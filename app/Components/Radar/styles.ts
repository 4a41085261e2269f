/** Separates a control from a map of nearly the same color. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.25)' } as const;

export const MAX_PANEL_WIDTH = 520;
