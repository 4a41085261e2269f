import type { ReactNode } from 'react';

import { useSelectedPlace } from '@Hooks/usePlaces';
import { usePlaceTimeZone } from '@Hooks/usePlaceTimeZone';
import type { RouteParams, ScreenProps } from '@Types/navigation';
import type { Place } from '@Types/place';

import { AlertDetailContent } from './Components/AlertDetailContent';

function PlaceAlertDetail(props: { params: RouteParams['AlertDetail']; place: Place }): ReactNode {
  const timeZone = usePlaceTimeZone(props.place);
  return <AlertDetailContent {...props} timeZone={timeZone} />;
}

export function AlertDetail({ route: { params } }: ScreenProps<'AlertDetail'>): ReactNode {
  const place = useSelectedPlace();
  // The map shows alerts also before the user has added a place.
  if (!place) return <AlertDetailContent key={params.alertId} params={params} />;
  return <PlaceAlertDetail key={params.alertId} params={params} place={place} />;
}
