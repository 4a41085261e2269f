import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@Components/States/EmptyState';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { usePlaceDescription, usePlaceRecords } from '@Hooks/Places/usePlaces';
import { placesStore } from '@Stores/placesStore';

import { AddPlaceButtons } from './AddPlaceButtons';

export function NoPlaceState(): ReactNode {
  const { t } = useTranslation('places');
  // Only the current-location place can be saved without a position.
  const [unlocatedRecord] = usePlaceRecords();
  const describePlace = usePlaceDescription();
  return (
    <EmptyState
      icon="location"
      hue="blue"
      message={unlocatedRecord?.name ?? t('empty')}
      detail={unlocatedRecord && describePlace(unlocatedRecord)}
    >
      <UnparsedStoreNotice store={placesStore} />
      <AddPlaceButtons />
    </EmptyState>
  );
}
