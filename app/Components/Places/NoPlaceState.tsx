import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@Components/States/EmptyState';
import { UnparsedStoreNotice } from '@Components/UnparsedDataNotice';
import { placesStore } from '@Stores/placesStore';

import { AddPlaceButtons } from './AddPlaceButtons';

export function NoPlaceState(): ReactNode {
  const { t } = useTranslation('places');
  return (
    <EmptyState icon="location" hue="blue" message={t('empty')}>
      <UnparsedStoreNotice store={placesStore} />
      <AddPlaceButtons />
    </EmptyState>
  );
}
