import type { ServerQuery } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_FAVOURITE_STATION_COUNT } from '@Constants/aviation';
import type { StationLookup } from '@Types/aviation';

import { mergeStationLookup } from './mergeStationLookup';
import { REPORT_FRESHNESS } from './reportFreshness';

/**
 * One query per station, so that a stored report stays readable whichever stations are shown with
 * it. `grid` marks a station that was derived from a place, and is not sent.
 */
export function createStationQuery(stationId: string, grid?: string): ServerQuery<StationLookup> {
  return {
    identity: { resource: 'station', version: 1, stationId, grid },
    request: (client, signal) =>
      client.GET('/aviation', { params: { query: { ids: stationId } }, signal }),
    ...REPORT_FRESHNESS,
    mergeResponse: mergeStationLookup,
    // Other lookups between two polls must not evict a favourite.
    maxPersistedCount: 5 * MAX_FAVOURITE_STATION_COUNT,
  };
}

/** Sends no request while `stationId` is null. */
export function useStationQuery(
  stationId: string | null,
  grid?: string,
): QueryResult<StationLookup> {
  return useServerQuery(createStationQuery(stationId ?? '', grid), {
    isEnabled: stationId !== null,
  });
}
