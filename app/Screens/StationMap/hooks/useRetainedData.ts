import { useState } from 'react';

import { REPORT_FRESHNESS } from '@Api/Aviation/reportFreshness';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import type { SourcedData } from '@Types/api';

/** Keeps the previous area's response while the next area loads, so that the map does not flicker. */
export function useRetainedData<Data extends SourcedData>(
  query: QueryResult<Data>,
): QueryResult<Data> {
  const now = useNow();
  const [data, setData] = useState(query.data);
  if (query.data && query.data !== data) setData(query.data);
  return { ...query, data, isStale: data !== undefined && !REPORT_FRESHNESS.isFresh(data, now) };
}
