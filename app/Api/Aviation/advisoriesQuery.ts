import type { ServerQuery } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_FAVOURITE_STATION_COUNT } from '@Constants/aviation';
import { MINUTE_MS } from '@Constants/durations';
import type { AdvisoryList } from '@Types/aviation';
import type { Coordinates } from '@Types/place';
import { formatBbox } from '@Utils/Map/mapBounds';

import { REPORT_FRESHNESS } from './reportFreshness';

function createAdvisoriesQuery(bbox: string): ServerQuery<AdvisoryList> {
  return {
    identity: { resource: 'advisories', version: 1, bbox },
    request: (client, signal) =>
      client.GET('/aviation/hazards', { params: { query: { bbox } }, signal }),
    ...REPORT_FRESHNESS,
    pollIntervalMs: 2 * MINUTE_MS,
  };
}

/** Not stored, because a series of map areas would be a route history. Null sends no request. */
export function useMapAdvisoriesQuery(bbox: string | null): QueryResult<AdvisoryList> {
  return useServerQuery(createAdvisoriesQuery(bbox ?? ''), { isEnabled: bbox !== null });
}

/** Returns the advisories in the whole-degree square that contains a station. */
export function useStationAdvisoriesQuery(
  { lat, lon }: Coordinates,
  { isStored }: { isStored: boolean },
): QueryResult<AdvisoryList> {
  const bbox = formatBbox({ west: lon, south: lat, east: lon, north: lat });
  const query = createAdvisoriesQuery(bbox);
  const storedQuery = {
    ...query,
    identity: { resource: 'stationAdvisories', version: 1, bbox },
    maxPersistedCount: 2 * MAX_FAVOURITE_STATION_COUNT,
  };
  return useServerQuery(isStored ? storedQuery : query);
}
