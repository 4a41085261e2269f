import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import type { ApiSchemas } from '@Types/api';

import { REPORT_FRESHNESS } from './reportFreshness';

type MetarHistory = ApiSchemas['MetarHistory'];

export function useMetarHistoryQuery(stationId: string, hours: number): QueryResult<MetarHistory> {
  const query = { stationId, hours };
  return useServerQuery<MetarHistory>({
    identity: { resource: 'metarHistory', version: 1, ...query },
    request: (client, signal) => client.GET('/aviation/history', { params: { query }, signal }),
    ...REPORT_FRESHNESS,
    maxPersistedCount: MAX_LOOKUP_STATION_COUNT,
  });
}
