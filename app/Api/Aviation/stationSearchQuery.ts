import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ServerQuery } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { useSession } from '@Contexts/SessionContext';
import type { StationSearch } from '@Types/aviation';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';
import { runWithTimeout } from '@Utils/timeout';

import { REPORT_FRESHNESS } from './reportFreshness';

interface SearchRequest {
  query: string;
  timeoutMs: number;
}

function createSearchQuery(
  query: { query: string } | { grid: string },
): ServerQuery<StationSearch> {
  return {
    identity: { resource: 'stationSearch', version: 1, ...query },
    request: (client, signal) => client.GET('/aviation/stations', { params: { query }, signal }),
    ...REPORT_FRESHNESS,
  };
}

export function useStationSearchQuery(
  query: string,
  options?: { isEnabled: boolean },
): QueryResult<StationSearch> {
  return useServerQuery(createSearchQuery({ query }), options);
}

/** One search, for an event handler that needs the result. */
export function useStationSearchMutation(): UseMutationResult<StationSearch, Error, SearchRequest> {
  const { api } = useSession();
  return useMutation({
    mutationFn: ({ query, timeoutMs }) =>
      runWithTimeout(
        (signal) => api.sendRequest(createSearchQuery({ query }).request, signal),
        timeoutMs,
      ),
  });
}

/** Makes no request without a `place`. */
export function useNearestStationsQuery(
  place: Place | undefined,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): QueryResult<StationSearch> {
  const query = createSearchQuery({ grid: place ? roundToGridPoint(place).key : '' });
  return useServerQuery(
    { ...query, maxPersistedCount: 2 * MAX_PLACE_COUNT },
    { isEnabled: isEnabled && place !== undefined, isCurrentLocation: place?.isCurrentLocation },
  );
}
