import { useTranslation } from 'react-i18next';

import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { HourlyPoint } from '@Types/forecast';
import { describeHourlyPrecipitation } from '@Utils/Forecast/precipitationFormat';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { joinDetails } from '@Utils/text';
import { formatHour, formatWeekday } from '@Utils/timeFormat';
import { getLocalDate } from '@Utils/timeZones';
import { formatPercent, formatTemperature, formatWind, formatWindSpeed } from '@Utils/unitFormat';

export interface HourDetails {
  title: string;
  temperature: string;
  wind: string;
  metrics: { label: string; value: string }[];
  /** All of the above in one sentence, for screen readers. */
  summary: string;
}

export function useHourDetails(
  hour: HourlyPoint | undefined,
  timeZone: string,
): HourDetails | undefined {
  const { t } = useTranslation('weather');
  const units = useUnits();
  const timeFormat = useTimeFormat(timeZone);
  if (!hour) return undefined;

  const weekday = formatWeekday(getLocalDate(hour.time, timeZone));
  const title = joinDetails([
    `${weekday} ${formatHour(hour.time, timeFormat)}`,
    formatCondition(hour.weatherCode),
  ]);
  const temperature = formatTemperature(hour.tempC, units);
  const wind = t('windValue', { wind: formatWind(hour, units) });
  const metrics = [
    describeHourlyPrecipitation(hour, units),
    { label: t('gusts'), value: formatWindSpeed(hour.gustKt, units) },
    { label: t('cloudCover'), value: formatPercent(hour.cloudPct) },
  ];
  const spokenMetrics = metrics.map(({ label, value }) => `${label} ${value}`);
  return {
    title,
    temperature,
    wind,
    metrics,
    summary: [title, temperature, wind, ...spokenMetrics].join(', '),
  };
}
