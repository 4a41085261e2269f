import type { HourlyPoint } from '@Types/forecast';
import { getExtent } from '@Utils/numbers';

type GetValue = (hour: HourlyPoint) => number | null;

/** Returns the earliest hour with the least or greatest of the values that are present. */
export function findExtremeHour(
  hours: HourlyPoint[],
  getValue: GetValue,
  extreme: 'min' | 'max',
): { hour: HourlyPoint; value: number } | undefined {
  const value = getExtent(hours.map(getValue))?.[extreme === 'min' ? 0 : 1];
  const hour = hours.find((candidate) => getValue(candidate) === value);
  return hour && value !== undefined ? { hour, value } : undefined;
}

/** Returns null if a value is missing, because a partial total or maximum understates the period. */
export function listCompleteValues(hours: HourlyPoint[], getValue: GetValue): number[] | null {
  const values = hours.map(getValue).filter((value) => value !== null);
  return values.length > 0 && values.length === hours.length ? values : null;
}
