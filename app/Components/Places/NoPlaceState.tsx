import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@Components/States/EmptyState';

import { AddPlaceButtons } from './AddPlaceButtons';

export function NoPlaceState(): ReactNode {
  const { t } = useTranslation('places');
  return (
    <EmptyState icon="location" hue="blue" message={t('empty')}>
      <AddPlaceButtons />
    </EmptyState>
  );
}
