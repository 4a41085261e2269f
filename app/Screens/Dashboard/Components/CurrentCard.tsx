import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@Components/Controls/Touchable';
import { CurrentSkeleton } from '@Components/Forecast/ForecastSkeletons';
import { QueryContent } from '@Components/States/QueryContent';
import { useReconciledForecast } from '@Hooks/Forecast/useReconciledForecast';

import type { DashboardCardProps } from '../cardProps';
import { CurrentConditions } from './CurrentConditions';

export function CurrentCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation(['dashboard', 'currentDetail']);
  const navigation = useNavigation();
  const query = useReconciledForecast(place);
  return (
    <QueryContent query={query} cardTitle={t('currentDetail:title')} skeleton={<CurrentSkeleton />}>
      {(forecast) => (
        <Touchable
          testID="current-card"
          accessibilityHint={t('currentHint')}
          onPress={() => navigation.navigate('CurrentDetail')}
        >
          <CurrentConditions forecast={forecast} />
        </Touchable>
      )}
    </QueryContent>
  );
}
