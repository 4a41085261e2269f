import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { ScreenProps } from '@Types/navigation';

import { AlertDetailContent } from './Components/AlertDetailContent';

export function AlertDetail({ route: { params } }: ScreenProps<'AlertDetail'>): ReactNode {
  const { t } = useTranslation('alerts');
  const place = useSelectedPlace();
  if (place) return <AlertDetailContent key={params.alertId} params={params} place={place} />;
  return (
    <Screen title={t('detail.title')}>
      <NoPlaceState />
    </Screen>
  );
}
