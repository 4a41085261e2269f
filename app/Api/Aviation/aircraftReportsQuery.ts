import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_FAVOURITE_STATION_COUNT } from '@Constants/aviation';
import type { ApiSchemas } from '@Types/api';
import type { AircraftReportMap } from '@Types/aviation';

import { REPORT_FRESHNESS } from './reportFreshness';

type AircraftReportList = ApiSchemas['AircraftReportList'];

export function useAircraftReportsQuery(
  stationId: string,
  radiusNm: number,
): QueryResult<AircraftReportList> {
  const query = { stationId, radiusNm };
  return useServerQuery<AircraftReportList>({
    identity: { resource: 'aircraftReports', version: 1, ...query },
    request: (client, signal) => client.GET('/aviation/pireps', { params: { query }, signal }),
    ...REPORT_FRESHNESS,
    maxPersistedCount: 2 * MAX_FAVOURITE_STATION_COUNT,
  });
}

/** Sends no request while `bbox` is null. */
export function useAircraftReportMapQuery(bbox: string | null): QueryResult<AircraftReportMap> {
  const query = { bbox: bbox ?? '' };
  return useServerQuery<AircraftReportMap>(
    {
      identity: { resource: 'aircraftReportMap', version: 1, ...query },
      request: (client, signal) =>
        client.GET('/aviation/pireps/map', { params: { query }, signal }),
      ...REPORT_FRESHNESS,
    },
    { isEnabled: bbox !== null },
  );
}
