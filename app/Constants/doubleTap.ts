/** Between two releases: Android's 300 ms double-tap timeout, plus the second press. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
/** In points. Less than `MIN_TOUCH_SIZE`, the distance between adjacent controls. */
export const DOUBLE_TAP_RADIUS = 32;
