import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';

import { PlacePager } from './Components/PlacePager';

export function Dashboard(): ReactNode {
  const { t } = useTranslation('dashboard');
  const place = useSelectedPlace();
  if (place) return <PlacePager selectedPlace={place} />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
