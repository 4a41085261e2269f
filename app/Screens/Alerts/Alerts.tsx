import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { PlaceSwitcher } from '@Components/Places/PlaceSwitcher';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';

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
