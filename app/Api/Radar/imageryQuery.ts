import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';
import type { ImageryFrames, ImageryReadiness } from '@Types/imagery';
import type { TileRange } from '@Types/map';

const FRAMES_MAX_AGE_MS = 5 * MINUTE_MS;
// The server starts tile loads only during a readiness request.
const LOADING_POLL_INTERVAL_MS = 250;
const FAILED_POLL_INTERVAL_MS = 4000;
const EMPTY_TILE_RANGE = { z: 0, x: 0, y: 0, columnCount: 0, rowCount: 0 };

type ImageryLayers = ApiSchemas['ImageryLayers'];

export function useImageryLayersQuery(): QueryResult<ImageryLayers> {
  return useServerQuery<ImageryLayers>({
    identity: { resource: 'imageryLayers', version: 1 },
    request: (client, signal) => client.GET('/imagery/layers', { signal }),
    // The catalog holds no weather, so its age does not matter.
    isFresh: () => true,
    pollIntervalMs: HOUR_MS,
    maxPersistedCount: 1,
  });
}

/** Frames are not stored, because the device does not keep their tiles. */
export function useImageryFramesQuery(layerId: string | undefined): QueryResult<ImageryFrames> {
  const path = { layerId: layerId ?? '' };
  return useServerQuery<ImageryFrames>(
    {
      identity: { resource: 'imageryFrames', version: 1, ...path },
      request: (client, signal) =>
        client.GET('/imagery/layers/{layerId}/frames', { params: { path }, signal }),
      isFresh: (frames, now) => isWithinMaxAge(frames, FRAMES_MAX_AGE_MS, now),
      pollIntervalMs: MINUTE_MS,
    },
    { isEnabled: layerId !== undefined },
  );
}

function getReadinessPollIntervalMs({ frames }: ImageryReadiness): number | undefined {
  if (frames.some(({ state }) => state === 'loading')) return LOADING_POLL_INTERVAL_MS;
  return frames.every(({ state }) => state === 'ready') ? undefined : FAILED_POLL_INTERVAL_MS;
}

/** Google Maps has no tile events. The server loads the frames in the order of `frameIds`. */
export function useImageryReadinessQuery(
  layerId: string | undefined,
  frameIds: string[],
  tileRange: TileRange | undefined,
): QueryResult<ImageryReadiness> {
  const params = {
    path: { layerId: layerId ?? '' },
    query: { ...(tileRange ?? EMPTY_TILE_RANGE), frameId: frameIds },
  };
  return useServerQuery<ImageryReadiness>(
    {
      identity: { resource: 'imageryReadiness', version: 1, ...params },
      request: (client, signal) =>
        client.GET('/imagery/layers/{layerId}/readiness', { params, signal }),
      // A tile never changes.
      isFresh: () => true,
      pollIntervalMs: getReadinessPollIntervalMs,
    },
    { isEnabled: tileRange !== undefined && frameIds.length > 0 },
  );
}
