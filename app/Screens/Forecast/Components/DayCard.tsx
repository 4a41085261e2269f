import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { ChartViewName, DailyPoint, Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';
import { summarizeDay } from '@Utils/Forecast/daySummary';
import {
  selectChartHours,
  selectHoursOfDate,
  selectToday,
} from '@Utils/Forecast/forecastSelection';
import { listHazards } from '@Utils/Forecast/hazards';
import { formatLongWeekday, formatMonthAndDay } from '@Utils/timeFormat';

import { ChartViewChips } from './ChartViewChips';
import { DayChart } from './DayChart';
import { HazardList } from './HazardList';

const TODAY_HOUR_COUNT = 24;

interface DayCardProps {
  place: Place;
  forecast: Forecast;
  day: DailyPoint;
  /** The days that the arrows step through. */
  days: DailyPoint[];
  viewName: ChartViewName;
  onSelectDate: (date: string) => void;
  onSelectView: (viewName: ChartViewName) => void;
}

/** Shows a later day from midnight to midnight, and today as the next 24 hours. */
export function DayCard({
  place,
  forecast,
  day,
  days,
  viewName,
  onSelectDate,
  onSelectView,
}: DayCardProps): ReactNode {
  const { t } = useTranslation('forecast');
  const styles = useStyles();
  const units = useUnits();
  const now = useNow();
  // The chart's caption states the zone.
  const timeFormat = { ...useTimeFormat(forecast.timeZone), isZoneHidden: true };

  const isToday = day === selectToday(forecast, now);
  const hours = useMemo(
    () =>
      isToday
        ? selectChartHours(forecast, now, TODAY_HOUR_COUNT)
        : selectHoursOfDate(forecast, day.date),
    [day.date, forecast, isToday, now],
  );
  const period = { hours, forecast, units, timeFormat };
  const weekday = formatLongWeekday(day.date);

  function renderArrow(offset: -1 | 1): ReactNode {
    const targetDay = days[days.indexOf(day) + offset];
    return (
      <IconButton
        variant="plain"
        icon={offset < 0 ? 'chevron-back' : 'chevron-forward'}
        label={t(offset < 0 ? 'previousDay' : 'nextDay')}
        color={targetDay ? 'textPrimary' : 'outline'}
        isDisabled={!targetDay}
        onPress={() => targetDay && onSelectDate(targetDay.date)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          {renderArrow(-1)}
          <Heading style={styles.centered}>
            {isToday
              ? t('nextHours', { count: Math.max(1, hours.length - 1) })
              : t('dayTitle', { weekday, date: formatMonthAndDay(day.date) })}
          </Heading>
          {renderArrow(1)}
        </View>
        <AppText aria-live="polite" style={styles.centered}>
          {summarizeDay(period)}
        </AppText>
      </View>
      <HazardList hazards={listHazards(period)} />
      <DayChart place={place} hours={hours} timeZone={forecast.timeZone} viewName={viewName} />
      <ChartViewChips
        value={viewName}
        hasSnow={hours.some((hour) => hour.precipType === 'snow')}
        onChange={onSelectView}
      />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
  },
  centered: { textAlign: 'center' },
}));
