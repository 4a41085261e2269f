import { MINUTE_MS } from './durations';

export const MAX_LOOKUP_STATION_COUNT = 10;
export const MAX_FAVOURITE_STATION_COUNT = 20;
export const MAX_REPORT_LENGTH = 4000;

export const RADIUS_OPTIONS_NM = [50, 100, 200, 300] as const;

export const STALE_METAR_AGE_MS = 90 * MINUTE_MS;

export const LIMIT_NAMES = ['ceiling', 'visibility', 'wind', 'gust', 'crosswind'] as const;
export const LIMIT_UNITS = {
  ceiling: 'ft',
  visibility: 'sm',
  wind: 'kt',
  gust: 'kt',
  crosswind: 'kt',
} as const;

export const MIN_ROUTE_STATION_COUNT = 2;
export const MAX_ROUTE_STATION_COUNT = 6;
export const MAX_ROUTE_LENGTH_NM = 1500;
export const MAX_SAVED_ROUTE_COUNT = 10;
