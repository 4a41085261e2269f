import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import type { ApiSchemas } from '@Types/api';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';

// The server polls the providers' lists each hour.
const RESOURCES_MAX_AGE_MS = 2 * HOUR_MS;
const RESOURCES_POLL_INTERVAL_MS = 5 * MINUTE_MS;

export function useResourcesQuery(place: Place): QueryResult<ApiSchemas['Resources']> {
  const query = { grid: roundToGridPoint(place).key };
  return useServerQuery(
    {
      identity: { resource: 'resources', version: 1, ...query },
      request: (client, signal) => client.GET('/resources', { params: { query }, signal }),
      isFresh: (resources, now) => isWithinMaxAge(resources, RESOURCES_MAX_AGE_MS, now),
      pollIntervalMs: RESOURCES_POLL_INTERVAL_MS,
      maxPersistedCount: MAX_PLACE_COUNT,
    },
    { isCurrentLocation: place.isCurrentLocation },
  );
}
