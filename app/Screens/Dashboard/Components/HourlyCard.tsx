import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNextHour, useReconciledForecast } from '@Hooks/Nowcast/useNextHour';
import { HourlyChart } from '@Components/Chart/HourlyChart';
import { Card } from '@Components/Layout/Card';
import { QueryContent } from '@Components/States/QueryContent';
import { useNow } from '@Contexts/NowContext';
import { useTimeFormat } from '@Hooks/useUnits';
import { selectChartHours, selectUpcomingHours } from '@Utils/Forecast/forecastSelection';
import type { Forecast } from '@Types/forecast';
import { refineHours } from '@Utils/Nowcast/reconciliation';
import { summarizeHours } from '@Utils/Forecast/forecastSummary';

import type { DashboardCardProps } from '../cardProps';

const HOUR_COUNT = 12;

export function HourlyCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const now = useNow();
  const query = useReconciledForecast(place);
  const timeFormat = useTimeFormat(query.data?.timeZone);
  const nextHour = useNextHour(place);

  function formatSummary(forecast: Forecast): string {
    const hours = selectUpcomingHours(forecast, now, HOUR_COUNT);
    return summarizeHours(
      nextHour ? refineHours(hours, nextHour) : hours,
      timeFormat,
      hours.length,
    );
  }

  return (
    <QueryContent
      query={query}
      cardTitle={t('nextHours', { count: HOUR_COUNT })}
      skeletonHeights={[234]}
    >
      {(forecast) => (
        <Card
          title={formatSummary(forecast)}
          onTitlePress={() => navigation.navigate('Forecast', { date: undefined })}
        >
          <HourlyChart
            key={place.id}
            hours={selectChartHours(forecast, now, HOUR_COUNT)}
            timeZone={forecast.timeZone}
          />
        </Card>
      )}
    </QueryContent>
  );
}
