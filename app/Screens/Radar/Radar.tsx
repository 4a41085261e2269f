import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { ScreenProps } from '@Types/navigation';

import { PlaceRadar } from './Components/PlaceRadar';

export function Radar(screenProps: ScreenProps<'Radar'>): ReactNode {
  const { t } = useTranslation('radar');
  const place = useSelectedPlace();
  if (place) return <PlaceRadar {...screenProps} place={place} />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
