import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { CurrentObs } from '@Types/forecast';
import { convertTemperature } from '@Utils/units';

/** Returns null if a temperature is missing. */
export function describeChangeSinceYesterday(
  { tempC, yesterdayTempC }: CurrentObs,
  units: Units,
): string | null {
  if (tempC === null || yesterdayTempC === null) return null;
  const change =
    convertTemperature(tempC, units.temp) - convertTemperature(yesterdayTempC, units.temp);
  const difference = Math.round(Math.abs(change));
  if (difference === 0) return i18n.t('weather:yesterday.same');
  return i18n.t(change > 0 ? 'weather:yesterday.warmer' : 'weather:yesterday.colder', {
    difference,
  });
}
