import { useEffect } from 'react';

import { ApiError } from '@Api/Client/client';
import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MINUTE_MS } from '@Constants/durations';
import { NEXRAD_SOURCE } from '@Constants/localRadar';
import type { RadarSites, StormCells, TileIndex, ValueTile } from '@Types/localRadar';

const SITES_MAX_AGE_MS = 20 * MINUTE_MS;
const SITES_POLL_INTERVAL_MS = 5 * MINUTE_MS;
const CELLS_MAX_AGE_MS = 5 * MINUTE_MS;
const CELLS_RETRY_DELAY_MS = 3000;
const EMPTY_TILE_PATH = { layerId: '', frameId: '', z: 0, x: 0, y: 0 };

export function useRadarSitesQuery(): QueryResult<RadarSites> {
  return useServerQuery<RadarSites>({
    identity: { resource: 'radarSites', version: 1 },
    request: (client, signal) => client.GET('/radar/sites', { signal }),
    source: NEXRAD_SOURCE,
    isFresh: (sites, now) => isWithinMaxAge(sites, SITES_MAX_AGE_MS, now),
    pollIntervalMs: SITES_POLL_INTERVAL_MS,
  });
}

/** Returns the cells of the volume that contains `time`, or without it the newest cells. */
export function useStormCellsQuery(
  siteId: string | undefined,
  time?: string,
): QueryResult<StormCells> {
  const params = { path: { siteId: siteId ?? '' }, query: { time } };
  const query = useServerQuery<StormCells>(
    {
      identity: { resource: 'stormCells', version: 1, ...params },
      request: (client, signal) => client.GET('/radar/sites/{siteId}/storms', { params, signal }),
      source: NEXRAD_SOURCE,
      isFresh: (cells, now) => isWithinMaxAge(cells, CELLS_MAX_AGE_MS, now),
      pollIntervalMs: MINUTE_MS,
    },
    { isEnabled: siteId !== undefined },
  );

  // A first request can time out while the server starts its decoder, so it gets one early retry.
  const { data, error, failure, refetch } = query;
  const hasRetryAfter = error instanceof ApiError && error.retryAfterSeconds !== null;
  const shouldRetry =
    (failure === 'provider' || failure === 'connection') && !data && !hasRetryAfter;
  useEffect(() => {
    if (!shouldRetry) return;
    const timer = setTimeout(() => void refetch(), CELLS_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldRetry, refetch]);

  return query;
}

export function useValueTileQuery(
  tilePath: (TileIndex & { layerId: string; frameId: string }) | undefined,
): QueryResult<ValueTile> {
  const path = tilePath ?? EMPTY_TILE_PATH;
  return useServerQuery<ValueTile>(
    {
      identity: { resource: 'valueTile', version: 1, ...path },
      request: (client, signal) =>
        client.GET('/radar/values/{layerId}/{frameId}/{z}/{x}/{y}', { params: { path }, signal }),
      // A tile never changes.
      isFresh: () => true,
    },
    { isEnabled: tilePath !== undefined },
  );
}
