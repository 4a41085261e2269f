import {
  MAX_FAVOURITE_STATION_COUNT,
  REPORT_POLL_INTERVAL_MS,
  REPORT_RESPONSE_MAX_AGE_MS,
} from '@Constants/aviation';
import type { ApiSchemas } from '@Types/api';

import { isYoungerThan } from './serverQuery';
import { type QueryResult, useServerQuery } from './useServerQuery';

type AircraftReportList = ApiSchemas['AircraftReportList'];

export function useAircraftReportsQuery(
  stationId: string,
  radiusNm: number,
): QueryResult<AircraftReportList> {
  const query = { stationId, radiusNm };
  return useServerQuery<AircraftReportList>({
    identity: { resource: 'aircraftReports', version: 1, ...query },
    request: (client, signal) => client.GET('/aviation/pireps', { params: { query }, signal }),
    isFresh: (list, now) => isYoungerThan(list, REPORT_RESPONSE_MAX_AGE_MS, now),
    pollIntervalMs: REPORT_POLL_INTERVAL_MS,
    maxPersistedCount: 2 * MAX_FAVOURITE_STATION_COUNT,
  });
}
