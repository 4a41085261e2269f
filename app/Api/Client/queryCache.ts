import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { ResponseStorage } from './responseStorage';
import type { QueryIdentity } from './serverQuery';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [QueryIdentity];
    queryMeta: { maxPersistedCount?: number };
  }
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

/** Removes the data of every grid point that is not in `gridKeys`, from memory and storage. */
export function retainGridData(
  { queryClient, responses }: { queryClient: QueryClient; responses: ResponseStorage },
  gridKeys: string[],
): void {
  const isUnused = ({ grid }: { grid?: string }): boolean =>
    grid !== undefined && !gridKeys.includes(grid);
  queryClient.removeQueries({ predicate: ({ queryKey: [identity] }) => isUnused(identity) });
  responses.removeResponses(isUnused);
}
