import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@Components/Layout/Divider';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import type { Forecast, HourlyPoint } from '@Types/forecast';
import {
  groupHoursByDate,
  selectToday,
  selectUpcomingDays,
} from '@Utils/Forecast/forecastSelection';
import { listCompleteValues } from '@Utils/Forecast/hourlyStatistics';
import { getExtent } from '@Utils/numbers';

import { DailyRow } from './DailyRow';

const DAYS_PER_WEEK = 7;

interface DailyOutlookProps {
  forecast: Forecast;
  dayCount: number;
  hasWind?: boolean;
  selectedDate?: string;
  onSelectDate: (date: string) => void;
}

function computeMaxWindKt(hours: HourlyPoint[]): number | null {
  const speedsKt = listCompleteValues(hours, ({ windKt }) => windKt);
  return speedsKt && Math.max(...speedsKt);
}

export function DailyOutlook({
  forecast,
  dayCount,
  hasWind = false,
  selectedDate,
  onSelectDate,
}: DailyOutlookProps): ReactNode {
  const now = useNow();
  const { isLargeText } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const days = selectUpcomingDays(forecast, now, dayCount);
  const today = selectToday(forecast, now);
  const hoursByDate = groupHoursByDate(forecast);
  const domainC = getExtent(days.flatMap((day) => [day.minC, day.maxC])) ?? [0, 1];

  return (
    <View testID="daily-outlook" onLayout={handleLayout}>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {/* Large text wraps each row. */}
          {index > 0 && isLargeText && <Divider />}
          <DailyRow
            day={day}
            domainC={domainC}
            markerC={day === today ? forecast.current.tempC : null}
            maxWindKt={computeMaxWindKt(hoursByDate[day.date] ?? [])}
            width={width}
            hasDate={days.length > DAYS_PER_WEEK}
            hasWind={hasWind}
            isToday={day === today}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        </Fragment>
      ))}
    </View>
  );
}
