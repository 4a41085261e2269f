import { useEffect } from 'react';

import { retainGridData } from '@Api/queryCache';
import { useServices } from '@Contexts/ServicesContext';
import { useSession } from '@Contexts/SessionContext';
import { CURRENT_LOCATION_ID, hasPlace, placesStore, resolvePlaces } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { useStore, useStoreState } from '@Stores/useStore';
import { roundToGridPoint } from '@Utils/grid';

/** Moves the current-location place on each return to the app, and erases its earlier data. */
export function CurrentLocationUpdater(): null {
  const { location, system } = useServices();
  const session = useSession();
  const store = useStore(positionStore);
  const position = useStoreState(positionStore, (state) => state.position);
  const isFollowing = useStoreState(placesStore, (state) => hasPlace(state, CURRENT_LOCATION_ID));

  useEffect(() => {
    if (!isFollowing) return;
    let isCancelled = false;

    async function updatePosition(): Promise<void> {
      const isGranted = (await location.getPermission()) === 'granted';
      const latestPosition = isGranted ? await location.getPosition() : null;
      if (isCancelled) return;
      store.setState(
        latestPosition ? { position: latestPosition, isOutdated: false } : { isOutdated: true },
      );
    }

    void updatePosition();
    const unsubscribe = system.subscribeToForeground((isForeground) => {
      if (isForeground) void updatePosition();
    });
    return () => {
      isCancelled = true;
      unsubscribe();
    };
  }, [isFollowing, location, store, system]);

  useEffect(() => {
    const { records } = session.stores.getStore(placesStore).getState();
    const gridKeys = resolvePlaces(records, position).map((place) => roundToGridPoint(place).key);
    retainGridData(session, gridKeys);
  }, [position, session]);

  return null;
}
