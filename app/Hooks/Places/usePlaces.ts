import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '@Contexts/useStore';
import { placesStore, resolvePlaces } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import type { Place } from '@Types/place';

export function usePlaces(): Place[] {
  const records = useStoreState(placesStore, (state) => state.records);
  const position = useStoreState(positionStore, (state) => state.position);
  return useMemo(() => resolvePlaces(records, position), [records, position]);
}

export function useSelectedPlace(): Place | undefined {
  const places = usePlaces();
  const selectedId = useStoreState(placesStore, (state) => state.selectedId);
  return places.find((place) => place.id === selectedId) ?? places[0];
}

/** The returned function gives a place's region, or states whether it follows the device. */
export function usePlaceDescription(): (place: Place) => string | undefined {
  const { t } = useTranslation('places');
  const isOutdated = useStoreState(positionStore, (state) => state.isOutdated);
  return (place) =>
    place.isCurrentLocation
      ? t(isOutdated ? 'lastKnownPosition' : 'followsDevice')
      : (place.region ?? undefined);
}
