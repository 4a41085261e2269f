import { useMemo } from 'react';

import { placesStore, resolvePlaces } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { useStoreState } from '@Stores/useStore';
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
