import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { DailyPoint, HourlyPoint } from '@Types/forecast';
import { joinDetails } from '@Utils/text';
import {
  formatPercent,
  formatPrecipitation,
  formatSnowfall,
  MISSING_VALUE,
} from '@Utils/unitFormat';

export const MIN_DISPLAYED_CHANCE_PCT = 15;

function formatAmount(hour: HourlyPoint, units: Units): string {
  if (hour.precipType === 'none') return i18n.t('weather:precipTypes.none');
  if (hour.precipType === 'snow' && hour.snowfallCm) return formatSnowfall(hour.snowfallCm, units);
  if (hour.precipType === null) return MISSING_VALUE;
  return hour.precipMm === 0 ? i18n.t('weather:trace') : formatPrecipitation(hour.precipMm, units);
}

/** "Rain · 80%" and "0.22 in". Snow is stated as snowfall, not as its liquid equivalent. */
export function describeHourlyPrecipitation(
  hour: HourlyPoint,
  units: Units,
): { label: string; value: string } {
  const { precipType, precipProbPct } = hour;
  const genericName = i18n.t('weather:precipitation');
  const name =
    precipType === null || precipType === 'none'
      ? genericName
      : i18n.t(`weather:precipTypes.${precipType}`, genericName);
  const hasChance = (precipProbPct ?? 0) >= MIN_DISPLAYED_CHANCE_PCT;
  return {
    label: joinDetails([name, hasChance && formatPercent(precipProbPct)]),
    value:
      hasChance && precipType === 'none' ? i18n.t('weather:possible') : formatAmount(hour, units),
  };
}

/** Names the total of `day` after the types in `hours`. Returns null for a day without an amount. */
export function describeDailyPrecipitation(
  day: DailyPoint,
  hours: HourlyPoint[],
  units: Units,
): string | null {
  if (!day.precipMm && !day.snowfallCm) return null;
  const types = hours.flatMap(({ precipType }) =>
    precipType && precipType !== 'none' ? [precipType] : [],
  );
  const onlyType = (['rain', 'snow', 'freezing'] as const).find((type) =>
    types.every((other) => other === type),
  );
  const kind = onlyType ?? (types.includes('freezing') ? 'partlyFreezing' : 'mixed');
  return i18n.t(`forecast:dayTotal.${kind}`, {
    amount: formatPrecipitation(day.precipMm, units),
    snowfall: day.snowfallCm === null ? MISSING_VALUE : formatSnowfall(day.snowfallCm, units),
  });
}
