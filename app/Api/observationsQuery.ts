import { MINUTE_MS } from '@Constants/durations';
import type { ObservationSeries } from '@Types/observations';

import { isYoungerThan } from './serverQuery';
import { type QueryResult, useServerQuery } from './useServerQuery';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
/** Longer than the server's cache lifetime plus one poll interval. */
const MAX_AGE_MS = 15 * MINUTE_MS;

/** The longest span includes the others, so a change of span needs no request and works offline. */
const LONGEST_SPAN_HOURS = 72;

/** `grid` is required when the station was derived from a place. */
export function useObservationsQuery(
  stationId: string | null,
  grid?: string,
): QueryResult<ObservationSeries> {
  const query = { stationId: stationId ?? '', hours: LONGEST_SPAN_HOURS };
  return useServerQuery<ObservationSeries>(
    {
      identity: { resource: 'observations', version: 1, grid, ...query },
      request: (client, signal) => client.GET('/observations', { params: { query }, signal }),
      isFresh: (series, now) => isYoungerThan(series, MAX_AGE_MS, now),
      pollIntervalMs: POLL_INTERVAL_MS,
      maxPersistedCount: 5,
    },
    { isEnabled: stationId !== null },
  );
}
