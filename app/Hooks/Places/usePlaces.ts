import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStoreState } from '@Contexts/useStore';
import {
  CURRENT_LOCATION_ID,
  type PlaceRecord,
  placesStore,
  resolvePlaces,
} from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import type { Place } from '@Types/place';

/** Unlike `usePlaces`, includes the current-location place while no position is stored. */
export function usePlaceRecords(): PlaceRecord[] {
  return useStoreState(placesStore, (state) => state.records);
}

export function usePlaces(): Place[] {
  const records = usePlaceRecords();
  const position = useStoreState(positionStore, (state) => state.position);
  return useMemo(() => resolvePlaces(records, position), [records, position]);
}

export function useSelectedPlace(): Place | undefined {
  const places = usePlaces();
  const selectedId = useStoreState(placesStore, (state) => state.selectedId);
  return places.find((place) => place.id === selectedId) ?? places[0];
}

/** The returned function gives a place's region, or states whether it follows the device. */
export function usePlaceDescription(): (place: Pick<Place, 'id' | 'region'>) => string | undefined {
  const { t } = useTranslation('places');
  const positionKey = useStoreState(positionStore, ({ position, isOutdated }) => {
    if (position) return isOutdated ? 'lastKnownPosition' : 'followsDevice';
    return isOutdated ? 'noPosition' : 'locating';
  });
  return ({ id, region }) => (id === CURRENT_LOCATION_ID ? t(positionKey) : (region ?? undefined));
}
