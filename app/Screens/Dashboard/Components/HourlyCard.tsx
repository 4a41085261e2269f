import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPACT_TEMPERATURE_VIEW } from '@Components/Chart/chartViews';
import { HourlyChart } from '@Components/Chart/HourlyChart';
import { HourlySkeleton } from '@Components/Forecast/ForecastSkeletons';
import { Card } from '@Components/Layout/Card';
import { QueryContent } from '@Components/States/QueryContent';
import { useNow } from '@Contexts/NowContext';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { selectChartHours } from '@Utils/Forecast/forecastSelection';

import type { DashboardCardProps } from '../cardProps';
import { useHourlySummary } from '../hooks/useHourlySummary';
import { HazardLine } from './HazardLine';

const HOUR_COUNT = 12;

export function HourlyCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const now = useNow();
  const query = useReconciledForecast(place);
  const summary = useHourlySummary(place, HOUR_COUNT);

  return (
    <QueryContent
      query={query}
      cardTitle={t('nextHours', { count: HOUR_COUNT })}
      skeleton={<HourlySkeleton />}
    >
      {(forecast) => (
        <Card title={summary.text} onTitlePress={() => navigation.navigate('Forecast', {})}>
          <HazardLine forecast={forecast} hasStormsInSummary={summary.hasStorms} />
          <HourlyChart
            size="compact"
            view={COMPACT_TEMPERATURE_VIEW}
            hours={selectChartHours(forecast, now, HOUR_COUNT)}
            timeZone={forecast.timeZone}
          />
        </Card>
      )}
    </QueryContent>
  );
}
