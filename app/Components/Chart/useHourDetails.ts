import { useTranslation } from 'react-i18next';

import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { HourlyPoint } from '@Types/forecast';
import { describeHourlyPrecipitation } from '@Utils/Forecast/precipitationFormat';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { joinDetails } from '@Utils/text';
import { formatHour, formatWeekday } from '@Utils/timeFormat';
import { getLocalDate } from '@Utils/timeZones';
import { formatPercent, formatTemperature, formatWindSpeed } from '@Utils/unitFormat';

import type { ChartView } from './chartViews';

export interface HourDetails {
  title: string;
  metrics: string[];
  /** `title`, `metrics` and the condition, for screen readers. */
  summary: string;
}

export function useHourDetails(
  hour: HourlyPoint | undefined,
  view: ChartView,
  timeZone: string,
): HourDetails | undefined {
  const { t } = useTranslation('forecast');
  const units = useUnits();
  const timeFormat = useTimeFormat(timeZone);
  if (!hour) return undefined;

  const titleParts = [
    `${formatWeekday(getLocalDate(hour.time, timeZone))} ${formatHour(hour.time, timeFormat)}`,
    formatTemperature(hour.tempC, units),
    view.describeHour(hour, units),
  ];
  const metricParts = [
    describeHourlyPrecipitation(hour, units),
    t('chart.tooltip.gusts', { speed: formatWindSpeed(hour.gustKt, units) }),
    t('chart.tooltip.cloud', { percent: formatPercent(hour.cloudPct) }),
  ];
  const spokenParts = new Set([...titleParts, formatCondition(hour.weatherCode), ...metricParts]);
  return {
    title: joinDetails(titleParts),
    metrics: metricParts,
    summary: [...spokenParts].filter(Boolean).join(', '),
  };
}
