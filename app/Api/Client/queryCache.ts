import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { SourcedData } from '@Types/api';

import type { ResponseStorage } from './responseStorage';
import type { QueryIdentity, ServerQuery } from './serverQuery';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryIdentity];
    queryMeta: { maxPersistedCount?: number };
  }
}

interface ResponseCaches {
  queryClient: QueryClient;
  responses: ResponseStorage;
}

export function createQueryClient(responses: ResponseStorage): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // Not called for a query that was removed while its request was in flight.
      onSuccess: (data, { queryKey: [identity], meta }) => {
        if (meta?.maxPersistedCount) {
          responses.writeResponse(identity, data, meta.maxPersistedCount);
        }
      },
    }),
    defaultOptions: {
      queries: {
        // A retry would extend the 10-second timeout. Polling repeats a failed request instead.
        retry: false,
        // The system's connectivity flag can be wrong, so it never prevents a request.
        networkMode: 'always',
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Writes `data` as the response of `query`, in memory and storage, unless that has a later one. */
export function saveResponse<Data extends SourcedData>(
  { queryClient, responses }: ResponseCaches,
  { identity, maxPersistedCount }: ServerQuery<Data>,
  data: Data,
): void {
  const previous = queryClient.getQueryData<SourcedData>([identity]);
  if (previous && Date.parse(previous.fetchedAt) >= Date.parse(data.fetchedAt)) return;
  queryClient.setQueryData<SourcedData>([identity], data);
  if (maxPersistedCount) responses.writeResponse(identity, data, maxPersistedCount);
}

/** Removes the data of every grid point that is not in `gridKeys`, from memory and storage. */
export function retainGridData(
  { queryClient, responses }: ResponseCaches,
  gridKeys: string[],
): void {
  const isUnused = ({ grid }: { grid?: string }): boolean =>
    grid !== undefined && !gridKeys.includes(grid);
  queryClient.removeQueries({ predicate: ({ queryKey: [identity] }) => isUnused(identity) });
  responses.removeResponses(isUnused);
}
