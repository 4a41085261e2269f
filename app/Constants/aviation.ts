import { MINUTE_MS } from './durations';

export const MAX_LOOKUP_STATION_COUNT = 10;
export const MAX_FAVOURITE_STATION_COUNT = 20;
export const MAX_REPORT_LENGTH = 4000;

export const RADIUS_OPTIONS_NM = [50, 100, 200, 300] as const;

export const STALE_METAR_AGE_MS = 90 * MINUTE_MS;
