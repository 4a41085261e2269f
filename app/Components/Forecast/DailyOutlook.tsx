import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { HOUR_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import type { Forecast } from '@Types/forecast';
import { selectToday, selectUpcomingDays } from '@Utils/forecastSelection';
import { getExtent } from '@Utils/numbers';

import { Divider } from '../Divider';
import { DailyRow } from './DailyRow';
import { ExpiredForecastNotice } from './ExpiredForecastNotice';

interface DailyOutlookProps {
  forecast: Forecast;
  dayCount: number;
  selectedDate?: string;
  onSelectDate: (date: string) => void;
}

export function DailyOutlook({
  forecast,
  dayCount,
  selectedDate,
  onSelectDate,
}: DailyOutlookProps): ReactNode {
  const now = useNow();
  const days = selectUpcomingDays(forecast, now, dayCount);
  if (days.length === 0) return <ExpiredForecastNotice />;

  const today = selectToday(forecast, now);
  const domainC = getExtent(days.flatMap((day) => [day.minC, day.maxC])) ?? [0, 1];
  const isEstimateRecent = now - Date.parse(forecast.current.time) <= HOUR_MS;

  return (
    <View>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider />}
          <DailyRow
            day={day}
            domainC={domainC}
            markerC={day === today && isEstimateRecent ? forecast.current.tempC : null}
            isToday={day === today}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        </Fragment>
      ))}
    </View>
  );
}
