/** White with a dark casing is visible on every radar color and on both base maps. */
export const SYMBOL_COLOR = '#FFFFFF';
