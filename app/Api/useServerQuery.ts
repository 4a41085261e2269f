import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager, type QueryState, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import { useSession } from '@Contexts/SessionContext';

import type { ServerQuery } from './Client/serverQuery';

const RETRY_INTERVAL_MS = MINUTE_MS;

export interface QueryResult<Data> {
  data: Data | undefined;
  /** The failure of the latest request, if it failed. */
  error: Error | null;
  /** The device has no connection, or the latest request failed. */
  isOffline: boolean;
  /** `data` is past its freshness period, even if the server has just returned it. */
  isStale: boolean;
  isFetching: boolean;
  refetch: () => Promise<void>;
}

function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Returns stored data in the first render, and keeps it current while the screen is visible. */
export function useServerQuery<Data>(
  query: ServerQuery<Data>,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): QueryResult<Data> {
  const { api, responses } = useSession();
  const { clock } = useServices();
  const now = useNow();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  /** Returns 0 for data that is missing, failed or not fresh, and Infinity without polling. */
  function getStaleTimeMs({ data, error }: QueryState<Data>): number {
    if (data === undefined || error || !query.isFresh(data, clock.getTime())) return 0;
    const { pollIntervalMs } = query;
    const intervalMs = typeof pollIntervalMs === 'function' ? pollIntervalMs(data) : pollIntervalMs;
    return intervalMs ?? Infinity;
  }

  const {
    data,
    error,
    isFetching,
    errorUpdateCount,
    refetch: refetchQuery,
  } = useQuery({
    queryKey: [query.identity],
    // Reading `context.signal` makes TanStack Query cancel a request that has lost its observers.
    queryFn: (context) =>
      api.sendRequest(query.request, query.maxPersistedCount ? undefined : context.signal),
    meta: { maxPersistedCount: query.maxPersistedCount },
    initialData: () => responses.readResponse(query.identity) as Data | undefined,
    initialDataUpdatedAt: 0,
    enabled: isEnabled && isFocused,
    staleTime: ({ state }) => getStaleTimeMs(state),
    refetchInterval: ({ state }) => getStaleTimeMs(state) || RETRY_INTERVAL_MS,
  });
  const refetch = useCallback(async () => {
    await refetchQuery({ cancelRefetch: false });
  }, [refetchQuery]);

  const isStale = data !== undefined && !query.isFresh(data, now);
  const isStaleWhileVisible = isStale && isEnabled && isFocused;
  useEffect(() => {
    if (isStaleWhileVisible && focusManager.isFocused()) void refetch();
  }, [isStaleWhileVisible, refetch]);

  // A query without data clears its error when a retry starts.
  const hasFailed = error !== null || (data === undefined && errorUpdateCount > 0);
  return { data, error, isOffline: !isOnline || hasFailed, isStale, isFetching, refetch };
}
