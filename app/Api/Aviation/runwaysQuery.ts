import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_FAVOURITE_STATION_COUNT } from '@Constants/aviation';
import { DAY_MS } from '@Constants/durations';
import { useStoreState } from '@Contexts/useStore';
import { aviationStore } from '@Stores/aviationStore';
import type { ApiSchemas } from '@Types/api';

type StationRunways = ApiSchemas['StationRunways'];

/**
 * Sends no request while `stationId` is null. Only a favourite or looked-up station is stored:
 * any other can be the station nearest to the device, and a series of those is a route history.
 */
export function useRunwaysQuery(stationId: string | null): QueryResult<StationRunways> {
  const isStored = useStoreState(aviationStore, ({ favourites, lookupIds }) =>
    [...lookupIds, ...favourites.map(({ icao }) => icao)].some((id) => id === stationId),
  );
  const query = { stationId: stationId ?? '' };
  return useServerQuery<StationRunways>(
    {
      identity: { resource: isStored ? 'runways' : 'transientRunways', version: 1, ...query },
      request: (client, signal) => client.GET('/aviation/runways', { params: { query }, signal }),
      isFresh: (runways, now) => isWithinMaxAge(runways, 7 * DAY_MS, now),
      maxPersistedCount: isStored ? 2 * MAX_FAVOURITE_STATION_COUNT : undefined,
    },
    { isEnabled: stationId !== null },
  );
}
