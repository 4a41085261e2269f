import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { Touchable } from '@Components/Controls/Touchable';
import { CurrentConditions } from '@Components/Forecast/CurrentConditions';
import { SkyCard } from '@Components/Forecast/SkyCard';
import { QueryContent } from '@Components/States/QueryContent';

import type { DashboardCardProps } from '../cardProps';

/** With `isOnSky`, the card has no background of its own and continues the header. */
export function CurrentCard({
  place,
  isOnSky,
}: DashboardCardProps & { isOnSky?: boolean }): ReactNode {
  const { t } = useTranslation(['dashboard', 'currentDetail']);
  const navigation = useNavigation();
  const query = useForecastQuery(place);
  return (
    <QueryContent query={query} cardTitle={t('currentDetail:title')} skeletonHeights={[217]}>
      {(forecast) => (
        <Touchable
          testID="current-card"
          accessibilityHint={t('currentHint')}
          onPress={() => navigation.navigate('CurrentDetail')}
        >
          {isOnSky ? <CurrentConditions forecast={forecast} /> : <SkyCard forecast={forecast} />}
        </Touchable>
      )}
    </QueryContent>
  );
}
