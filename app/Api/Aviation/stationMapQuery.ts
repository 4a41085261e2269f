import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import type { ApiSchemas } from '@Types/api';

import { REPORT_FRESHNESS } from './reportFreshness';

type StationMap = ApiSchemas['StationMap'];

/** Responses are not stored, because a series of map areas would be a route history. */
export function useStationMapQuery(
  query: { bbox: string; zoom: number } | { bbox: string; isThinned: false },
  options?: { isEnabled: boolean },
): QueryResult<StationMap> {
  return useServerQuery<StationMap>(
    {
      identity: { resource: 'stationMap', version: 1, ...query },
      request: (client, signal) => client.GET('/aviation/map', { params: { query }, signal }),
      ...REPORT_FRESHNESS,
    },
    options,
  );
}
