import { useEffect } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useSession } from '@Contexts/SessionContext';
import { placesStore } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { settingsStore } from '@Stores/settingsStore';

import { syncWidgets } from './syncWidgets';

/** Merges a burst of changes, and keeps the work out of the frame that shows them. */
const DEBOUNCE_MS = 500;

/** Updates the widgets when a forecast, a place, a setting or the location permission changes. */
export function WidgetSynchronizer(): null {
  const services = useServices();
  const { queryClient, stores } = useSession();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runSync(): void {
      clearTimeout(timer);
      void syncWidgets(services);
    }

    function scheduleSync(): void {
      clearTimeout(timer);
      timer = setTimeout(runSync, DEBOUNCE_MS);
    }

    scheduleSync();
    const unsubscribers = [
      stores.getStore(placesStore).subscribe(scheduleSync),
      stores.getStore(positionStore).subscribe(scheduleSync),
      stores.getStore(settingsStore).subscribe(scheduleSync),
      // Timers stop in the background, which is when the widgets become visible.
      services.system.subscribeToForeground((isForeground) =>
        isForeground ? scheduleSync() : runSync(),
      ),
      queryClient.getQueryCache().subscribe((event) => {
        const isResponse = event.type === 'updated' && event.action.type === 'success';
        if (isResponse && event.query.queryKey[0].resource === 'forecast') scheduleSync();
      }),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [queryClient, services, stores]);

  return null;
}
