import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';

import { PlaceConditions } from './Components/PlaceConditions';

export function CurrentDetail(): ReactNode {
  const { t } = useTranslation('currentDetail');
  const place = useSelectedPlace();
  if (place) return <PlaceConditions place={place} />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
