import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { HourlyPoint } from '@Types/forecast';

import { formatPrecipitation, formatSnowfall, MISSING_VALUE } from './unitFormat';

export const MIN_DISPLAYED_CHANCE_PCT = 15;

/** "Rain · 0.22 in". Snow is stated as snowfall, not as its liquid equivalent. */
export function formatHourlyPrecipitation(hour: HourlyPoint, units: Units): string {
  if (hour.precipType === null) return MISSING_VALUE;
  const type = i18n.t(`weather:precipTypes.${hour.precipType}`, i18n.t('weather:precipitation'));
  if (hour.precipType === 'snow') {
    return hour.snowfallCm ? `${type} · ${formatSnowfall(hour.snowfallCm, units)}` : type;
  }
  return hour.precipMm ? `${type} · ${formatPrecipitation(hour.precipMm, units)}` : type;
}
