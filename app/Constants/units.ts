export const UNIT_OPTIONS = {
  temp: ['C', 'F'],
  wind: ['kt', 'mph', 'kmh'],
  precipitation: ['mm', 'in'],
  distance: ['km', 'mi'],
  pressure: ['hPa', 'inHg'],
  time: ['h12', 'h24'],
} as const;

export type Units = { [Kind in keyof typeof UNIT_OPTIONS]: (typeof UNIT_OPTIONS)[Kind][number] };

export const UNIT_KINDS = Object.keys(UNIT_OPTIONS) as (keyof Units)[];

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_NAUTICAL_MILE = 1852;
export const KNOTS_PER_MPS = 3600 / METERS_PER_NAUTICAL_MILE;
export const MM_PER_INCH = 25.4;
export const HPA_PER_INHG = 33.8639;
export const RADIANS_PER_DEGREE = Math.PI / 180;
