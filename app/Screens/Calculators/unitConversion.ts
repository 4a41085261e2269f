import {
  HPA_PER_INHG,
  METERS_PER_FOOT,
  METERS_PER_MILE,
  METERS_PER_NAUTICAL_MILE,
  MM_PER_INCH,
} from '@Constants/units';

const ABSOLUTE_ZERO_C = -273.15;

export interface ConversionUnit {
  name:
    | 'C'
    | 'F'
    | 'K'
    | 'kt'
    | 'mph'
    | 'kmh'
    | 'ms'
    | 'nm'
    | 'sm'
    | 'km'
    | 'ft'
    | 'm'
    | 'inHg'
    | 'hPa'
    | 'mmHg'
    | 'in'
    | 'mm'
    | 'cm';
  /** The size of one unit in the quantity's base unit. */
  scale: number;
  /** The value, in this unit, of the base unit's zero. No smaller value exists. */
  minValue?: number;
  decimalCount: number;
}

export const QUANTITY_NAMES = [
  'speed',
  'temperature',
  'distance',
  'altitude',
  'pressure',
  'precipitation',
] as const;

export type QuantityName = (typeof QUANTITY_NAMES)[number];

/** The input of the unit converter. */
export interface Conversion {
  quantity: QuantityName;
  sourceNames: Partial<Record<QuantityName, ConversionUnit['name']>>;
  text: string;
}

export const INITIAL_CONVERSION: Conversion = { quantity: 'speed', sourceNames: {}, text: '' };

export const QUANTITY_UNITS: Record<QuantityName, [ConversionUnit, ...ConversionUnit[]]> = {
  speed: [
    { name: 'kt', scale: METERS_PER_NAUTICAL_MILE, decimalCount: 1 },
    { name: 'mph', scale: METERS_PER_MILE, decimalCount: 1 },
    { name: 'kmh', scale: 1000, decimalCount: 1 },
    { name: 'ms', scale: 3600, decimalCount: 1 },
  ],
  temperature: [
    { name: 'C', scale: 1, minValue: ABSOLUTE_ZERO_C, decimalCount: 1 },
    { name: 'F', scale: 1 / 1.8, minValue: -459.67, decimalCount: 1 },
    { name: 'K', scale: 1, decimalCount: 2 },
  ],
  distance: [
    { name: 'nm', scale: METERS_PER_NAUTICAL_MILE, decimalCount: 2 },
    { name: 'sm', scale: METERS_PER_MILE, decimalCount: 2 },
    { name: 'km', scale: 1000, decimalCount: 2 },
    { name: 'm', scale: 1, decimalCount: 0 },
  ],
  altitude: [
    { name: 'ft', scale: METERS_PER_FOOT, decimalCount: 0 },
    { name: 'm', scale: 1, decimalCount: 1 },
  ],
  pressure: [
    { name: 'inHg', scale: HPA_PER_INHG, decimalCount: 2 },
    { name: 'hPa', scale: 1, decimalCount: 1 },
    { name: 'mmHg', scale: HPA_PER_INHG / MM_PER_INCH, decimalCount: 1 },
  ],
  precipitation: [
    { name: 'in', scale: MM_PER_INCH, decimalCount: 2 },
    { name: 'mm', scale: 1, decimalCount: 1 },
    { name: 'cm', scale: 10, decimalCount: 2 },
  ],
};

export function convertValue(
  value: number,
  source: ConversionUnit,
  target: ConversionUnit,
): number {
  return ((value - (source.minValue ?? 0)) * source.scale) / target.scale + (target.minValue ?? 0);
}
