import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceSwitcher } from '@Components/PlaceSwitcher';
import { Screen } from '@Components/Screen';
import { NoPlaceState } from '@Components/States/NoPlaceState';
import { useSelectedPlace } from '@Hooks/usePlaces';

import { PlaceAlertList } from './Components/PlaceAlertList';

export function Alerts(): ReactNode {
  const { t } = useTranslation('alerts');
  const place = useSelectedPlace();
  return (
    <Screen isRefreshable title={t('title')} headerActions={<PlaceSwitcher />}>
      {place ? <PlaceAlertList place={place} /> : <NoPlaceState />}
    </Screen>
  );
}
