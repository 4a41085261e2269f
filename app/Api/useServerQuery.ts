import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager, type QueryState, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import { useSession } from '@Contexts/SessionContext';
import type { FailureDetails, RequestFailure } from '@Utils/requestFailure';

import { ApiError, classifyFailure } from './Client/client';
import { getResponseKey } from './Client/responseStorage';
import type { ServerQuery } from './Client/serverQuery';

const RETRY_INTERVAL_MS = MINUTE_MS;

export interface QueryResult<Data> extends FailureDetails {
  data: Data | undefined;
  /** The failure of the latest request, if it failed. */
  error: Error | null;
  /** The device has no connection, or the latest request failed. */
  isOffline: boolean;
  /** `data` is past its freshness period, even after an HTTP 200, or `isFromLastLocation`. */
  isStale: boolean;
  /** `data` describes a grid point that the device has left. */
  isFromLastLocation: boolean;
  isFetching: boolean;
  refetch: () => Promise<void>;
}

interface ServerQueryOptions {
  isEnabled?: boolean;
  /** `identity.grid` follows the device, so the last location's response substitutes for a missing one. */
  isCurrentLocation?: boolean;
}

function canRetry(
  { error, errorUpdatedAt }: Pick<QueryState, 'error' | 'errorUpdatedAt'>,
  now: number,
): boolean {
  const delaySeconds = error instanceof ApiError ? error.retryAfterSeconds : null;
  return delaySeconds === null || now >= errorUpdatedAt + delaySeconds * 1000;
}

function useFailure({
  data,
  error,
  errorUpdateCount,
}: Pick<QueryState, 'data' | 'error' | 'errorUpdateCount'>): RequestFailure | null {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  // A query without data clears `error` when a retry starts.
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);

  if (!isOnline) return 'connection';
  const hasFailed = error !== null || (data === undefined && errorUpdateCount > 0);
  return hasFailed ? classifyFailure(lastError) : null;
}

/** Returns stored data in the first render, and keeps it current while the screen is visible. */
export function useServerQuery<Data>(
  query: ServerQuery<Data>,
  { isEnabled = true, isCurrentLocation = false }: ServerQueryOptions = {},
): QueryResult<Data> {
  const { identity, maxPersistedCount, mergeResponse, pollIntervalMs } = query;
  const { api, queryClient, responses } = useSession();
  const { clock } = useServices();
  const now = useNow();
  const isVisible = useIsFocused() && isEnabled;
  const isStored = maxPersistedCount !== undefined;

  /** Returns 0 for data that is missing, failed or not fresh, and Infinity without polling. */
  function getStaleTimeMs({ data, error }: QueryState<Data>): number {
    if (data === undefined || error || !query.isFresh(data, clock.getTime())) return 0;
    const intervalMs = typeof pollIntervalMs === 'function' ? pollIntervalMs(data) : pollIntervalMs;
    return intervalMs ?? Infinity;
  }

  const result = useQuery({
    queryKey: [identity],
    queryFn: async (context): Promise<Data> => {
      // Reading `context.signal` makes TanStack Query cancel a request that has lost its observers.
      const response = await api.sendRequest(query.request, isStored ? undefined : context.signal);
      const previous = queryClient.getQueryData<Data>([identity]);
      return mergeResponse && previous ? mergeResponse(response, previous) : response;
    },
    meta: { maxPersistedCount },
    initialData: () => (isStored ? (responses.readResponse(identity) as Data) : undefined),
    initialDataUpdatedAt: 0,
    // A disabled query ignores every automatic trigger, and `refetch` still sends a request.
    enabled: ({ state }) => isVisible && canRetry(state, now),
    staleTime: ({ state }) => getStaleTimeMs(state),
    refetchInterval: ({ state }) => getStaleTimeMs(state) || RETRY_INTERVAL_MS,
  });
  const failure = useFailure(result);
  const { error, isFetching, refetch: refetchQuery } = result;
  const refetch = useCallback(async () => {
    await refetchQuery({ cancelRefetch: false });
  }, [refetchQuery]);

  const isExpired = result.data !== undefined && !query.isFresh(result.data, now);
  const shouldRefetch = isExpired && isVisible && canRetry(result, now);
  useEffect(() => {
    if (shouldRefetch && focusManager.isFocused()) void refetch();
  }, [shouldRefetch, refetch]);

  const missingKey =
    isStored && isCurrentLocation && result.data === undefined ? getResponseKey(identity) : null;
  const lastLocationData = useMemo(
    () => (missingKey ? (responses.readLastLocationResponse(missingKey) as Data) : undefined),
    [missingKey, responses],
  );
  const isFromLastLocation = lastLocationData !== undefined;

  return {
    data: result.data ?? lastLocationData,
    error,
    failure,
    source: query.source,
    isOffline: failure !== null,
    isStale: isExpired || isFromLastLocation,
    isFromLastLocation,
    isFetching,
    refetch,
  };
}
