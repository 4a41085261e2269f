import { REPORT_FRESHNESS } from '@Api/Aviation/reportFreshness';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import { useRetainedValue } from '@Hooks/useRetainedValue';
import type { SourcedData } from '@Types/api';

/** Keeps the previous area's response while the next area loads, so that the map does not flicker. */
export function useRetainedData<Data extends SourcedData>(
  query: QueryResult<Data>,
): QueryResult<Data> {
  const now = useNow();
  const data = useRetainedValue(query.data);
  return { ...query, data, isStale: data !== undefined && !REPORT_FRESHNESS.isFresh(data, now) };
}
