import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { usePlaceRecords } from '@Hooks/Places/usePlaces';

import { SavedPlaces } from './Components/SavedPlaces';

export function Places(): ReactNode {
  const { t } = useTranslation('places');
  const records = usePlaceRecords();
  if (records.length > 0) return <SavedPlaces />;
  return (
    <Screen title={t('title')}>
      <NoPlaceState />
    </Screen>
  );
}
