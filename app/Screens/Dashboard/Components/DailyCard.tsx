import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { DailyOutlook } from '@Components/Forecast/DailyOutlook';
import { Card } from '@Components/Layout/Card';
import { QueryContent } from '@Components/States/QueryContent';
import { useStoreState } from '@Contexts/useStore';
import { settingsStore } from '@Stores/settingsStore';

import type { DashboardCardProps } from '../cardProps';

const FRAME_HEIGHT = 65;
const ROW_HEIGHT = 45;

export function DailyCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const query = useForecastQuery(place);
  const dayCount = useStoreState(settingsStore, (settings) => settings.outlookDays);
  const title = t('outlookTitle', { count: dayCount });

  return (
    <QueryContent
      query={query}
      cardTitle={title}
      skeletonHeights={[FRAME_HEIGHT + dayCount * ROW_HEIGHT]}
    >
      {(forecast) => (
        <Card title={title} onTitlePress={() => navigation.navigate('Forecast')}>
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
