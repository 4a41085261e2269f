import { ApiError } from '@Api/Client/client';
import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { useServices } from '@Contexts/ServicesContext';
import type { ApiSchemas } from '@Types/api';
import type { ImageryFrames } from '@Types/imagery';

const FRAMES_MAX_AGE_MS = 5 * MINUTE_MS;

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

/** Fails with the first of `tilePaths` that fails. Google Maps has no event for a failed tile. */
export function useTileProbeQuery(tilePaths: string[]): QueryResult<true> {
  const { http } = useServices();

  async function fetchTile(path: string, signal: AbortSignal): Promise<void> {
    const response = await http.fetch(new Request(http.baseUrl + path, { signal }));
    if (!response.ok) throw new ApiError(response.status, undefined);
  }

  return useServerQuery<true>(
    {
      identity: { resource: 'tileProbe', version: 1, tilePaths },
      request: async (_client, signal) => {
        await Promise.all(tilePaths.map((path) => fetchTile(path, signal)));
        return { data: true, response: new Response() };
      },
      // A tile never changes.
      isFresh: () => true,
    },
    { isEnabled: tilePaths.length > 0 },
  );
}
