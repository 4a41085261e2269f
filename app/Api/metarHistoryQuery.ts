import {
  MAX_LOOKUP_STATION_COUNT,
  REPORT_POLL_INTERVAL_MS,
  REPORT_RESPONSE_MAX_AGE_MS,
} from '@Constants/aviation';
import type { ApiSchemas } from '@Types/api';

import { isYoungerThan } from './serverQuery';
import { type QueryResult, useServerQuery } from './useServerQuery';

type MetarHistory = ApiSchemas['MetarHistory'];

export function useMetarHistoryQuery(stationId: string, hours: number): QueryResult<MetarHistory> {
  const query = { stationId, hours };
  return useServerQuery<MetarHistory>({
    identity: { resource: 'metarHistory', version: 1, ...query },
    request: (client, signal) => client.GET('/aviation/history', { params: { query }, signal }),
    isFresh: (history, now) => isYoungerThan(history, REPORT_RESPONSE_MAX_AGE_MS, now),
    pollIntervalMs: REPORT_POLL_INTERVAL_MS,
    maxPersistedCount: MAX_LOOKUP_STATION_COUNT,
  });
}
