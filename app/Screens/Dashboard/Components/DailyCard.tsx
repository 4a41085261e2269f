import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyOutlook } from '@Components/Forecast/DailyOutlook';
import { DailySkeleton } from '@Components/Forecast/ForecastSkeletons';
import { Card } from '@Components/Layout/Card';
import { QueryContent } from '@Components/States/QueryContent';
import { SPACING } from '@Constants/layout';
import { useStoreState } from '@Contexts/useStore';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';
import { settingsStore } from '@Stores/settingsStore';

import type { DashboardCardProps } from '../cardProps';

export function DailyCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const query = useReconciledForecast(place);
  const dayCount = useStoreState(settingsStore, (settings) => settings.outlookDays);
  const title = t('outlookTitle', { count: dayCount });

  return (
    <QueryContent query={query} cardTitle={title} skeleton={<DailySkeleton dayCount={dayCount} />}>
      {(forecast) => (
        <Card
          title={title}
          onTitlePress={() => navigation.navigate('Forecast', {})}
          style={{ gap: SPACING.sm, paddingBottom: SPACING.sm }}
        >
          <DailyOutlook
            forecast={forecast}
            dayCount={dayCount}
            onSelectDate={(date) => navigation.navigate('Forecast', { date })}
          />
        </Card>
      )}
    </QueryContent>
  );
}
