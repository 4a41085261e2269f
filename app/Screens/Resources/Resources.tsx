import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSwitcher } from '@Components/PlaceSwitcher';
import { Screen } from '@Components/Screen';
import { NoPlaceState } from '@Components/States/NoPlaceState';
import { useSelectedPlace } from '@Hooks/usePlaces';

import { PlaceResources } from './Components/PlaceResources';

export function Resources(): ReactNode {
  const { t } = useTranslation('resources');
  const place = useSelectedPlace();
  return (
    <Screen isRefreshable title={t('title')} headerActions={<PlaceSwitcher />}>
      {place ? <PlaceResources place={place} /> : <NoPlaceState />}
    </Screen>
  );
}
