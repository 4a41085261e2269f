import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Card';
import { CHART_VIEW_NAMES, type ChartViewName } from '@Components/Chart/chartViews';
import { HourlyChart } from '@Components/Chart/HourlyChart';
import { ChipGroup } from '@Components/ChipGroup';
import { useNow } from '@Contexts/NowContext';
import { useUnits } from '@Hooks/useUnits';
import type { DailyPoint, Forecast } from '@Types/forecast';
import { selectHoursOfDate, selectToday, selectUpcomingHours } from '@Utils/forecastSelection';
import { formatMonthAndDay, formatWeekday } from '@Utils/timeFormat';
import { formatPrecipitation, formatSnowfall } from '@Utils/unitFormat';

/** From now to the same hour tomorrow, inclusive. */
const TODAY_POINT_COUNT = 25;

/** Shows a later day from midnight to midnight, and today as the next 24 hours. */
export function HourlyChartCard({
  forecast,
  day,
}: {
  forecast: Forecast;
  day: DailyPoint;
}): ReactNode {
  const { t } = useTranslation(['forecast', 'common']);
  const units = useUnits();
  const now = useNow();
  const [viewName, setViewName] = useState<ChartViewName>('temperature');

  const isToday = day === selectToday(forecast, now);
  const hours = isToday
    ? selectUpcomingHours(forecast, now, TODAY_POINT_COUNT)
    : selectHoursOfDate(forecast, day.date);

  function formatDayTitle(): string {
    const title = t('dayTitle', {
      weekday: formatWeekday(day.date),
      date: formatMonthAndDay(day.date),
    });
    if (day.snowfallCm)
      return `${title} · ${t('snowfallTotal', { amount: formatSnowfall(day.snowfallCm, units) })}`;
    if (day.precipMm)
      return `${title} · ${t('precipitationTotal', { amount: formatPrecipitation(day.precipMm, units) })}`;
    return title;
  }

  return (
    <Card title={isToday ? t('nextHours', { count: hours.length - 1 }) : formatDayTitle()}>
      <HourlyChart isTooltipPinned hours={hours} timeZone={forecast.timeZone} viewName={viewName} />
      <ChipGroup
        label={t('chart.viewLabel')}
        options={CHART_VIEW_NAMES}
        value={viewName}
        getOptionLabel={(name) => t(`chart.views.${name}`)}
        onChange={setViewName}
      />
      <AppText variant="axis" color="textSecondary">
        {t(`chart.legends.${viewName}`, { windUnit: t(`common:units.${units.wind}`) })}
      </AppText>
    </Card>
  );
}
