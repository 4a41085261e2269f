import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Screen';
import { NoPlaceState } from '@Components/States/NoPlaceState';
import { useSelectedPlace } from '@Hooks/usePlaces';

import { PlaceDashboard } from './Components/PlaceDashboard';

export function Dashboard(): ReactNode {
  const { t } = useTranslation('dashboard');
  const place = useSelectedPlace();
  if (place) return <PlaceDashboard place={place} />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
