import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COMPACT_TEMPERATURE_VIEW } from '@Components/Chart/chartViews';
import { HourlyChart } from '@Components/Chart/HourlyChart';
import { HourlySkeleton } from '@Components/Forecast/ForecastSkeletons';
import { Card } from '@Components/Layout/Card';
import { QueryContent } from '@Components/States/QueryContent';
import { useNow } from '@Contexts/NowContext';
import { useStormWarningEndMs } from '@Hooks/Alerts/useStormWarningEndMs';
import { useNextHour, useReconciledForecast } from '@Hooks/Nowcast/useNextHour';
import { useTimeFormat } from '@Hooks/useUnits';
import type { Forecast } from '@Types/forecast';
import { markStormRows } from '@Utils/Alerts/stormWarning';
import { selectChartHours, selectUpcomingHours } from '@Utils/Forecast/forecastSelection';
import { summarizeHours } from '@Utils/Forecast/forecastSummary';
import { refineHours } from '@Utils/Nowcast/reconciliation';

import type { DashboardCardProps } from '../cardProps';
import { HazardLine } from './HazardLine';

const HOUR_COUNT = 12;

export function HourlyCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const now = useNow();
  const query = useReconciledForecast(place);
  const timeFormat = useTimeFormat(query.data?.timeZone);
  const nextHour = useNextHour(place);
  const warningEndMs = useStormWarningEndMs(place);

  function formatSummary(forecast: Forecast): string {
    const hours = selectUpcomingHours(forecast, now, HOUR_COUNT);
    const rows = nextHour ? refineHours(hours, nextHour) : hours;
    return summarizeHours(markStormRows(rows, warningEndMs), timeFormat, hours.length);
  }

  return (
    <QueryContent
      query={query}
      cardTitle={t('nextHours', { count: HOUR_COUNT })}
      skeleton={<HourlySkeleton />}
    >
      {(forecast) => (
        <Card
          title={formatSummary(forecast)}
          onTitlePress={() => navigation.navigate('Forecast', {})}
        >
          <HazardLine forecast={forecast} />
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
