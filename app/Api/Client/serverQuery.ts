import { MINUTE_MS } from '@Constants/durations';
import type { SourcedData } from '@Types/api';

import type { ApiRequest } from './client';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface QueryIdentity {
  resource: string;
  /** Increment when the response changes incompatibly, so that old cache entries are not read. */
  version: number;
  /** Required for data derived from a place: entries are removed when no place has this key. */
  grid?: string;
  [parameter: string]: unknown;
}

/** Declares how one server resource is requested, refreshed and kept on the device. */
export interface ServerQuery<Data> {
  identity: QueryIdentity;
  request: ApiRequest<Data>;
  /** The provider that a failure message names. */
  source?: string;
  /** Fills the parts that the server could not load from the previous response. */
  mergeResponse?: (response: Data, previous: Data) => Data;
  /** Data that is not fresh is refetched and marked as stale. */
  isFresh: (data: Data, now: number) => boolean;
  /** Refetches at this interval while visible, also when the data is fresh. */
  pollIntervalMs?: number | ((data: Data) => number | undefined);
  /**
   * How many responses survive a restart; it needs an entry in `STORED_RESOURCE_PATHS`. Without it,
   * a request is aborted when its last observer unmounts or changes its `identity`.
   */
  maxPersistedCount?: number;
}

/** A `fetchedAt` in the future means that the device clock is wrong and the age is unknown. */
export function isWithinMaxAge(
  data: Pick<SourcedData, 'fetchedAt'>,
  maxAgeMs: number,
  now: number,
): boolean {
  const ageMs = now - Date.parse(data.fetchedAt);
  return ageMs > -MAX_CLOCK_SKEW_MS && ageMs < maxAgeMs;
}
