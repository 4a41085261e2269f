import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { MINUTE_MS } from '@Constants/durations';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import type { SourcedData } from '@Types/api';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** For every response with aviation reports. One that has missed a poll is stale. */
export const REPORT_FRESHNESS = {
  source: PROVIDER_NAMES.aviation,
  pollIntervalMs: POLL_INTERVAL_MS,
  isFresh: (data: SourcedData, now: number): boolean =>
    isWithinMaxAge(data, 2 * POLL_INTERVAL_MS, now),
};
