import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { CHART_VIEW_NAMES, type ChartViewName } from '@Components/Chart/chartViews';
import { HourlyChart } from '@Components/Chart/HourlyChart';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useUnits } from '@Hooks/useUnits';
import type { DailyPoint, Forecast } from '@Types/forecast';
import {
  selectChartHours,
  selectHoursOfDate,
  selectToday,
} from '@Utils/Forecast/forecastSelection';
import { describeDailyPrecipitation } from '@Utils/Forecast/precipitationFormat';
import { joinDetails } from '@Utils/text';
import { formatMonthAndDay, formatWeekday } from '@Utils/timeFormat';

const TODAY_HOUR_COUNT = 24;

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
    ? selectChartHours(forecast, now, TODAY_HOUR_COUNT)
    : selectHoursOfDate(forecast, day.date);
  const hasSnow = hours.some((hour) => hour.precipType === 'snow');
  const dayTitle = joinDetails([
    t('dayTitle', { weekday: formatWeekday(day.date), date: formatMonthAndDay(day.date) }),
    describeDailyPrecipitation(day, hours, units),
  ]);

  return (
    <Card
      title={isToday ? t('nextHours', { count: hours.length - 1 }) : dayTitle}
      style={{ gap: SPACING.sm, paddingBottom: SPACING.md }}
    >
      <HourlyChart isTooltipPinned hours={hours} timeZone={forecast.timeZone} viewName={viewName} />
      <ChipGroup
        label={t('chart.viewLabel')}
        options={CHART_VIEW_NAMES}
        value={viewName}
        getOptionLabel={(name) =>
          t(`chart.views.${name === 'precipitation' && hasSnow ? 'snow' : name}`)
        }
        onChange={setViewName}
      />
      {(viewName === 'precipitation' || viewName === 'wind') && (
        <AppText variant="axis" color="textSecondary">
          {t(`chart.legends.${viewName}`, { windUnit: t(`common:units.${units.wind}`) })}
        </AppText>
      )}
    </Card>
  );
}
