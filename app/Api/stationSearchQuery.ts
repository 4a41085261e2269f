import { REPORT_POLL_INTERVAL_MS, REPORT_RESPONSE_MAX_AGE_MS } from '@Constants/aviation';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import type { ApiSchemas } from '@Types/api';
import type { Coordinates } from '@Types/place';
import { roundToGridPoint } from '@Utils/grid';

import { isYoungerThan, type ServerQuery } from './serverQuery';
import { type QueryResult, useServerQuery } from './useServerQuery';

type StationSearch = ApiSchemas['StationSearch'];

function createSearchQuery(
  query: { query: string } | { grid: string },
): ServerQuery<StationSearch> {
  return {
    identity: { resource: 'stationSearch', version: 1, ...query },
    request: (client, signal) => client.GET('/aviation/stations', { params: { query }, signal }),
    isFresh: (search, now) => isYoungerThan(search, REPORT_RESPONSE_MAX_AGE_MS, now),
    pollIntervalMs: REPORT_POLL_INTERVAL_MS,
  };
}

export function useStationSearchQuery(query: string): QueryResult<StationSearch> {
  return useServerQuery(createSearchQuery({ query }));
}

export function useNearestStationsQuery(
  place: Coordinates,
  options?: { isEnabled: boolean },
): QueryResult<StationSearch> {
  const query = createSearchQuery({ grid: roundToGridPoint(place).key });
  return useServerQuery({ ...query, maxPersistedCount: 2 * MAX_PLACE_COUNT }, options);
}
