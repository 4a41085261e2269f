import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { Forecast } from '@Types/forecast';
import { convertTemperature } from '@Utils/units';

import { isEstimateRecent } from './forecastSelection';

/** Returns null if a temperature is missing or the estimate is not recent. */
export function describeChangeSinceYesterday(
  forecast: Forecast,
  now: number,
  units: Units,
): string | null {
  const { tempC, yesterdayTempC } = forecast.current;
  if (tempC === null || yesterdayTempC === null || !isEstimateRecent(forecast, now)) return null;
  const change =
    convertTemperature(tempC, units.temp) - convertTemperature(yesterdayTempC, units.temp);
  const difference = Math.round(Math.abs(change));
  if (difference === 0) return i18n.t('weather:yesterday.same');
  return i18n.t(change > 0 ? 'weather:yesterday.warmer' : 'weather:yesterday.colder', {
    difference,
  });
}
