import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddPlaceButtons } from '../AddPlaceButtons';
import { EmptyState } from './EmptyState';

export function NoPlaceState(): ReactNode {
  const { t } = useTranslation('places');
  return (
    <EmptyState icon="location" hue="blue" message={t('empty')}>
      <AddPlaceButtons />
    </EmptyState>
  );
}
