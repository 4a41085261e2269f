import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useStore } from '@Contexts/useStore';
import { placesStore } from '@Stores/placesStore';

/**
 * Call the returned function before opening the place search. When the screen regains the focus,
 * `onAdded` receives the ID of the place that the search selected, if any.
 */
export function useAddedPlace(onAdded: (placeId: string) => void): () => void {
  const store = useStore(placesStore);
  const isFocused = useIsFocused();
  const previousStateRef = useRef<{ selectedId: string | null }>(null);

  const reportSelection = useEffectEvent(() => {
    const previousState = previousStateRef.current;
    const { selectedId } = store.getState();
    previousStateRef.current = null;
    if (previousState && selectedId && selectedId !== previousState.selectedId) onAdded(selectedId);
  });

  useEffect(() => {
    if (isFocused) reportSelection();
  }, [isFocused]);

  return () => {
    previousStateRef.current = store.getState();
  };
}
