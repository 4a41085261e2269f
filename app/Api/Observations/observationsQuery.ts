import { isWithinMaxAge, type ServerQuery } from '@Api/Client/serverQuery';
import { MINUTE_MS } from '@Constants/durations';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import type { ObservationSeries } from '@Types/observations';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;
/** Longer than the server's cache lifetime plus one poll interval. */
const MAX_AGE_MS = 15 * MINUTE_MS;
/** It includes the other spans, so a change of span needs no request and works offline. */
const LONGEST_SPAN_HOURS = 72;

/** `grid` is required when the station was derived from a place. */
export function createObservationsQuery(
  stationId: string,
  grid?: string,
): ServerQuery<ObservationSeries> {
  const query = { stationId, hours: LONGEST_SPAN_HOURS };
  return {
    identity: { resource: 'observations', version: 1, grid, ...query },
    request: (client, signal) => client.GET('/observations', { params: { query }, signal }),
    source: PROVIDER_NAMES.aviation,
    isFresh: (series, now) => isWithinMaxAge(series, MAX_AGE_MS, now),
    pollIntervalMs: POLL_INTERVAL_MS,
    maxPersistedCount: 5,
  };
}
