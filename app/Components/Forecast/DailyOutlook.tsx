import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@Components/Layout/Divider';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import type { Forecast } from '@Types/forecast';
import {
  isEstimateRecent,
  selectToday,
  selectUpcomingDays,
} from '@Utils/Forecast/forecastSelection';
import { getExtent } from '@Utils/numbers';

import { DailyRow } from './DailyRow';
import { ExpiredForecastNotice } from './ExpiredForecastNotice';

const CONDITION_LABEL_MIN_WIDTH = 520;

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
  const { textScale } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const days = selectUpcomingDays(forecast, now, dayCount);
  if (days.length === 0) return <ExpiredForecastNotice />;

  const today = selectToday(forecast, now);
  const domainC = getExtent(days.flatMap((day) => [day.minC, day.maxC])) ?? [0, 1];
  const currentTempC = isEstimateRecent(forecast, now) ? forecast.current.tempC : null;

  return (
    <View testID="daily-outlook" onLayout={handleLayout}>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider />}
          <DailyRow
            day={day}
            domainC={domainC}
            markerC={day === today ? currentTempC : null}
            hasConditionLabel={width >= CONDITION_LABEL_MIN_WIDTH * textScale}
            isToday={day === today}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        </Fragment>
      ))}
    </View>
  );
}
