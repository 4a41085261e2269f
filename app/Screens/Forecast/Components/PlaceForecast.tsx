import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { DailyOutlook } from '@Components/Forecast/DailyOutlook';
import { ExpiredForecastNotice } from '@Components/Forecast/ExpiredForecastNotice';
import { ForecastFooter } from '@Components/Forecast/ForecastFooter';
import { DailySkeleton, DaySkeleton } from '@Components/Forecast/ForecastSkeletons';
import { Card } from '@Components/Layout/Card';
import { Screen } from '@Components/Layout/Screen';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { PlaceAlertLink } from '@Components/Places/PlaceAlertLink';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { UncheckedAlertsNotice } from '@Components/Places/UncheckedAlertsNotice';
import { QueryContent } from '@Components/States/QueryContent';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { OUTLOOK_DAY_OPTIONS, settingsStore } from '@Stores/settingsStore';
import type { Forecast } from '@Types/forecast';
import type { ScreenProps } from '@Types/navigation';
import type { Place } from '@Types/place';
import { selectUpcomingDays } from '@Utils/Forecast/forecastSelection';

import { DayCard } from './DayCard';

export function PlaceForecast({
  place,
  navigation,
  route,
}: ScreenProps<'Forecast'> & { place: Place }): ReactNode {
  const { t } = useTranslation('forecast');
  const { isLargeText, isMotionReduced } = useTheme();
  const now = useNow();
  const query = useReconciledForecast(place);
  const settings = useStore(settingsStore);
  const dayCount = useStoreState(settingsStore, (state) => state.outlookDays);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { date, view = 'temperature' } = route.params ?? {};

  // The chart of a newly selected day is above its row.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [date, isMotionReduced, scrollRef]);

  const days = query.data ? selectUpcomingDays(query.data, now, dayCount) : [];
  const selectedDay = days.find((day) => day.date === date) ?? days[0];
  const selectDate = (selectedDate: string): void => navigation.setParams({ date: selectedDate });
  // Badges and large text do not fit beside the place switcher.
  const isStatusInHeader = !isLargeText && !query.isOffline && !query.isStale;

  function renderForecast(forecast: Forecast): ReactNode {
    if (!selectedDay) return <ExpiredForecastNotice />;
    return (
      <>
        <DayCard
          place={place}
          forecast={forecast}
          day={selectedDay}
          days={days}
          viewName={view}
          onSelectDate={selectDate}
          onSelectView={(viewName) => navigation.setParams({ view: viewName })}
        />
        <SegmentedControl
          label={t('outlookLength')}
          options={OUTLOOK_DAY_OPTIONS}
          value={dayCount}
          getOptionLabel={(count) => t('dayCount', { count })}
          onChange={(outlookDays) => settings.setState({ outlookDays })}
        />
        <Card style={{ paddingVertical: SPACING.sm }}>
          <DailyOutlook
            hasWind
            forecast={forecast}
            dayCount={dayCount}
            selectedDate={selectedDay.date}
            onSelectDate={selectDate}
          />
        </Card>
        <ForecastFooter source={forecast.source} hasAirQuality={view === 'airQuality'} />
      </>
    );
  }

  return (
    <Screen
      isRefreshable
      title={t('title')}
      subtitle={isStatusInHeader && <UpdateStatus query={query} />}
      headerActions={<PlaceSwitcher />}
      scrollRef={scrollRef}
    >
      {!isStatusInHeader && <UpdateStatus query={query} />}
      <OutdatedPositionNotice place={place} />
      <PlaceAlertLink place={place} />
      <UncheckedAlertsNotice place={place} />
      <QueryContent
        query={query}
        skeleton={
          <>
            <DaySkeleton />
            <DailySkeleton dayCount={dayCount} />
          </>
        }
      >
        {renderForecast}
      </QueryContent>
    </Screen>
  );
}
