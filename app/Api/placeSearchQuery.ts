import { DAY_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';

import { isYoungerThan } from './serverQuery';
import { type QueryResult, useServerQuery } from './useServerQuery';

type PlaceSearch = ApiSchemas['PlaceSearch'];

export function usePlaceSearchQuery(query: string): QueryResult<PlaceSearch> {
  return useServerQuery<PlaceSearch>({
    identity: { resource: 'placeSearch', version: 1, query },
    request: (client, signal) => client.GET('/places', { params: { query: { query } }, signal }),
    isFresh: (search, now) => isYoungerThan(search, 2 * DAY_MS, now),
  });
}
