import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MINUTE_MS } from '@Constants/durations';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import type { ApiSchemas, SourcedData } from '@Types/api';
import type { CellOutlooks, HazardOutlook, OutlookHazard } from '@Types/outlook';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';

const REFRESH_RULES = {
  source: 'NOAA',
  isFresh: (data: SourcedData, now: number) => isWithinMaxAge(data, 20 * MINUTE_MS, now),
  pollIntervalMs: 5 * MINUTE_MS,
};

/** The areas are clipped to their cell, so the last location's response cannot substitute. */
export function useOutlooksQuery(place: Place): QueryResult<CellOutlooks> {
  const query = { grid: roundToGridPoint(place).key };
  return useServerQuery<CellOutlooks>({
    ...REFRESH_RULES,
    identity: { resource: 'outlooks', version: 1, ...query },
    request: (client, signal) => client.GET('/outlooks', { params: { query }, signal }),
    maxPersistedCount: 2 * MAX_PLACE_COUNT,
  });
}

export function useOutlookMapQuery(hazard: OutlookHazard): QueryResult<HazardOutlook> {
  const query = { hazard };
  return useServerQuery<HazardOutlook>({
    ...REFRESH_RULES,
    identity: { resource: 'outlookMap', version: 1, ...query },
    request: (client, signal) => client.GET('/outlooks/map', { params: { query }, signal }),
    maxPersistedCount: 2,
  });
}

export function useCyclonesQuery(): QueryResult<ApiSchemas['Cyclones']> {
  return useServerQuery<ApiSchemas['Cyclones']>({
    ...REFRESH_RULES,
    identity: { resource: 'cyclones', version: 1 },
    request: (client, signal) => client.GET('/outlooks/cyclones', { signal }),
    maxPersistedCount: 1,
  });
}

/** Responses are not stored, because an earlier `bbox` would record an earlier position. */
export function useStormReportsQuery(
  bbox: string,
  options: { isEnabled: boolean },
): QueryResult<ApiSchemas['StormReports']> {
  const query = { bbox };
  return useServerQuery<ApiSchemas['StormReports']>(
    {
      ...REFRESH_RULES,
      pollIntervalMs: 2 * MINUTE_MS,
      identity: { resource: 'stormReports', version: 1, ...query },
      request: (client, signal) =>
        client.GET('/outlooks/storm-reports', { params: { query }, signal }),
    },
    options,
  );
}
