import { useEffect } from 'react';

import { retainGridData } from '@Api/Client/queryCache';
import { isLastLocationEntry } from '@Api/Client/responseStorage';
import { MINUTE_MS } from '@Constants/durations';
import { useServices } from '@Contexts/ServicesContext';
import { useSession } from '@Contexts/SessionContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { CURRENT_LOCATION_ID, hasPlace, placesStore, resolvePlaces } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { roundToGridPoint } from '@Utils/Geo/grid';

/** A user who drives with the app open must get the alerts of the current position. */
const POLL_INTERVAL_MS = MINUTE_MS;

/** Moves the current-location place and its stored responses while the app is in the foreground. */
export function useCurrentLocationUpdates(): void {
  const { location, system } = useServices();
  const session = useSession();
  const store = useStore(positionStore);
  const isFollowing = useStoreState(placesStore, (state) => hasPlace(state, CURRENT_LOCATION_ID));

  useEffect(() => {
    if (!isFollowing) return;
    let isCancelled = false;
    let timer: ReturnType<typeof setInterval> | undefined;

    async function updatePosition(): Promise<void> {
      const isGranted = (await location.getPermission()) === 'granted';
      const latestPosition = isGranted ? await location.getPosition() : null;
      if (isCancelled) return;
      store.setState(
        latestPosition ? { position: latestPosition, isOutdated: false } : { isOutdated: true },
      );
    }

    function setPolling(isForeground: boolean): void {
      clearInterval(timer);
      if (!isForeground) return;
      void updatePosition();
      timer = setInterval(updatePosition, POLL_INTERVAL_MS);
    }

    setPolling(true);
    const unsubscribe = system.subscribeToForeground(setPolling);
    return () => {
      isCancelled = true;
      setPolling(false);
      unsubscribe();
    };
  }, [isFollowing, location, store, system]);

  useEffect(() => {
    function getCurrentGrid(): string | undefined {
      const { position } = store.getState();
      return position ? roundToGridPoint(position).key : undefined;
    }

    let previousGrid = getCurrentGrid();

    function updateStoredResponses(): void {
      const grid = getCurrentGrid();
      if (!grid) session.responses.removeResponses(isLastLocationEntry);
      if (grid && previousGrid && grid !== previousGrid) {
        session.responses.carryOverResponses(previousGrid, grid);
      }
      previousGrid = grid;

      const { records } = session.getStore(placesStore).getState();
      const places = resolvePlaces(records, store.getState().position);
      retainGridData(
        session,
        places.map((place) => roundToGridPoint(place).key),
      );
    }

    updateStoredResponses();
    return store.subscribe(updateStoredResponses);
  }, [session, store]);
}
