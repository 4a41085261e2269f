import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { HourlyPoint } from '@Types/forecast';
import { sumNumbers } from '@Utils/numbers';
import {
  formatPercent,
  formatPrecipitation,
  formatSnowfall,
  MISSING_VALUE,
} from '@Utils/unitFormat';

import { isStormy } from './forecastSummary';
import { listCompleteValues } from './hourlyStatistics';

export const MIN_DISPLAYED_CHANCE_PCT = 15;

function formatAmount(hour: HourlyPoint, units: Units): string {
  if (hour.precipType === 'none') return i18n.t('weather:possible');
  if (hour.precipType === 'snow' && hour.snowfallCm) return formatSnowfall(hour.snowfallCm, units);
  if (hour.precipType === null) return MISSING_VALUE;
  return hour.precipMm === 0 ? i18n.t('weather:trace') : formatPrecipitation(hour.precipMm, units);
}

/** "Rain 0.22 in (80%)". Snow is stated as snowfall, not as its liquid equivalent. */
export function describeHourlyPrecipitation(hour: HourlyPoint, units: Units): string {
  const { precipType, precipProbPct } = hour;
  const hasChance = (precipProbPct ?? 0) >= MIN_DISPLAYED_CHANCE_PCT;
  if (precipType === 'none' && !hasChance && !isStormy(hour)) {
    return i18n.t('forecast:chart.tooltip.noPrecipitation');
  }

  const genericName = i18n.t('weather:precipitation');
  const name =
    precipType === null || precipType === 'none'
      ? genericName
      : i18n.t(`weather:precipTypes.${precipType}`, genericName);
  const precipitation = `${name} ${formatAmount(hour, units)}`;
  return hasChance
    ? i18n.t('forecast:chart.tooltip.withChance', {
        precipitation,
        chance: formatPercent(precipProbPct),
      })
    : precipitation;
}

const sumValues = (values: number[] | null): number | null => values && sumNumbers(values);

/** Names the total of `hours` after their types. Returns null for a total that is 0 or incomplete. */
export function describePrecipitationTotal(hours: HourlyPoint[], units: Units): string | null {
  const precipMm = sumValues(listCompleteValues(hours, (hour) => hour.precipMm));
  const snowfallCm = sumValues(listCompleteValues(hours, (hour) => hour.snowfallCm));
  if (!precipMm && !snowfallCm) return null;
  const types = hours.flatMap(({ precipType }) =>
    precipType && precipType !== 'none' ? [precipType] : [],
  );
  const onlyType = (['rain', 'snow', 'freezing'] as const).find((type) =>
    types.every((other) => other === type),
  );
  const kind = onlyType ?? (types.includes('freezing') ? 'partlyFreezing' : 'mixed');
  return i18n.t(`forecast:dayTotal.${kind}`, {
    amount: formatPrecipitation(precipMm, units),
    snowfall: snowfallCm === null ? MISSING_VALUE : formatSnowfall(snowfallCm, units),
  });
}
