import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';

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
