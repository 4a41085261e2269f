import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { DAY_MS } from '@Constants/durations';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import type { ApiSchemas } from '@Types/api';

type PlaceSearch = ApiSchemas['PlaceSearch'];

export function usePlaceSearchQuery(query: string): QueryResult<PlaceSearch> {
  return useServerQuery<PlaceSearch>({
    identity: { resource: 'placeSearch', version: 1, query },
    request: (client, signal) => client.GET('/places', { params: { query: { query } }, signal }),
    source: PROVIDER_NAMES.forecast,
    isFresh: (search, now) => isWithinMaxAge(search, 2 * DAY_MS, now),
  });
}
