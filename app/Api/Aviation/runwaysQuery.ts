import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_FAVOURITE_STATION_COUNT } from '@Constants/aviation';
import { DAY_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';

type StationRunways = ApiSchemas['StationRunways'];

/** Sends no request while `stationId` is null. */
export function useRunwaysQuery(stationId: string | null): QueryResult<StationRunways> {
  const query = { stationId: stationId ?? '' };
  return useServerQuery<StationRunways>(
    {
      identity: { resource: 'runways', version: 1, ...query },
      request: (client, signal) => client.GET('/aviation/runways', { params: { query }, signal }),
      isFresh: (runways, now) => isWithinMaxAge(runways, 7 * DAY_MS, now),
      maxPersistedCount: 2 * MAX_FAVOURITE_STATION_COUNT,
    },
    { isEnabled: stationId !== null },
  );
}
