import { useEffect } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useSession } from '@Contexts/SessionContext';
import { placesStore } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';
import { settingsStore } from '@Stores/settingsStore';
import { fetchMissingResponses } from '@Widgets/refreshWidgetData';
import { syncWidgets } from '@Widgets/syncWidgets';
import type { WidgetServices } from '@Widgets/widgetServices';

/** Merges a burst of changes, and keeps the work out of the frame that shows them. */
const DEBOUNCE_MS = 500;

async function updateWidgets(services: WidgetServices): Promise<void> {
  await syncWidgets(services);
  // After Clear cache, a widget would otherwise be empty until its next scheduled refresh.
  if (await fetchMissingResponses(services)) await syncWidgets(services);
}

/** Updates the widgets when a forecast, a place, a setting or the location permission changes. */
export function useWidgetSync(): void {
  const services = useServices();
  const { queryClient, getStore } = useSession();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runSync(): void {
      clearTimeout(timer);
      void updateWidgets(services);
    }

    function scheduleSync(): void {
      clearTimeout(timer);
      timer = setTimeout(runSync, DEBOUNCE_MS);
    }

    scheduleSync();
    const unsubscribers = [
      getStore(placesStore).subscribe(scheduleSync),
      getStore(positionStore).subscribe(scheduleSync),
      getStore(settingsStore).subscribe(scheduleSync),
      // Timers stop in the background, which is when the widgets become visible.
      services.system.subscribeToForeground((isForeground) =>
        isForeground ? scheduleSync() : runSync(),
      ),
      queryClient.getQueryCache().subscribe((event) => {
        const isResponse = event.type === 'updated' && event.action.type === 'success';
        const isForecast = event.query.queryKey[0].resource === 'forecast';
        if (isForecast && (isResponse || event.type === 'removed')) scheduleSync();
      }),
    ];
    return () => {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [queryClient, services, getStore]);
}
