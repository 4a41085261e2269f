import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { ScreenProps } from '@Types/navigation';

import { PlaceForecast } from './Components/PlaceForecast';

export function Forecast(screenProps: ScreenProps<'Forecast'>): ReactNode {
  const { t } = useTranslation('forecast');
  const place = useSelectedPlace();
  if (place) return <PlaceForecast {...screenProps} place={place} />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
