export const REQUEST_TIMEOUT_MS = 10_000;
export const MAX_PLACE_COUNT = 20;
export const MAX_PLACE_NAME_LENGTH = 40;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
export const MIN_TEXT_SCALE = 1;
export const MAX_TEXT_SCALE = 2;
