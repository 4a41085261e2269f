import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Screen';
import { NoPlaceState } from '@Components/States/NoPlaceState';
import { useSelectedPlace } from '@Hooks/usePlaces';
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
