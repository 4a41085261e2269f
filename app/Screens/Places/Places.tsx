import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';

import { SavedPlaces } from './Components/SavedPlaces';

export function Places(): ReactNode {
  const { t } = useTranslation('places');
  const selectedPlace = useSelectedPlace();
  if (selectedPlace) return <SavedPlaces selectedPlace={selectedPlace} />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
