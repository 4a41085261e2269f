import { useState } from 'react';

import { ApiError } from '@Api/Client/client';
import {
  useImageryFramesQuery,
  useImageryLayersQuery,
  useTileProbeQuery,
} from '@Api/Radar/imageryQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import type { ImageryFrame, ImageryFrames, LayerChoice } from '@Types/imagery';
import type { MapViewport } from '@Types/map';
import { getBoundsCenter } from '@Utils/Map/mapBounds';
import { listTileUrls } from '@Utils/Map/mapTiles';
import { type LayerSelection, selectLayer } from '@Utils/Radar/layerSelection';

/** An empty map means dry weather only when the status is `ready`. */
export type ImageryStatus =
  'loading' | 'noData' | 'outsideCoverage' | 'unavailable' | 'offline' | 'delayed' | 'ready';

export interface Imagery extends LayerSelection {
  status: ImageryStatus;
  framesQuery: QueryResult<ImageryFrames>;
  /** The oldest first. */
  frames: ImageryFrame[];
  getUrlTemplate: (frame: ImageryFrame) => string;
  retryRequests: () => void;
}

interface ImageryState extends LayerSelection {
  layersQuery: QueryResult<unknown>;
  framesQuery: QueryResult<ImageryFrames>;
  probeQuery: QueryResult<true>;
}

function getMissingDataStatus(query: QueryResult<unknown>): ImageryStatus {
  return query.isOffline && !query.isFetching ? 'noData' : 'loading';
}

function getStatus(state: ImageryState, now: number): ImageryStatus {
  const { layer, layersQuery, framesQuery, probeQuery } = state;
  if (!layersQuery.data) return getMissingDataStatus(layersQuery);
  if (!layer) return 'unavailable';
  if (!state.isInCoverage) return 'outsideCoverage';
  if ([framesQuery, probeQuery].some(({ error }) => error instanceof ApiError))
    return 'unavailable';
  const newestFrame = framesQuery.data?.frames.at(-1);
  if (!newestFrame) return getMissingDataStatus(framesQuery);
  if (framesQuery.isOffline || probeQuery.error) return 'offline';
  if (!probeQuery.data) return 'loading';
  const ageMs = now - Date.parse(newestFrame.time);
  return ageMs > layer.maxDelayMinutes * MINUTE_MS ? 'delayed' : 'ready';
}

/** Returns every visible tile of the newest frame and the center tile of each older frame. */
function listProbePaths(frames: ImageryFrame[], viewport: MapViewport): string[] {
  const { lat, lon } = getBoundsCenter(viewport.bounds);
  const center = { ...viewport, bounds: { west: lon, south: lat, east: lon, north: lat } };
  return frames
    .toReversed()
    .flatMap((frame, index) =>
      listTileUrls(frame.tileUrlTemplate, index === 0 ? viewport : center),
    );
}

function useRecoveryCount(status: ImageryStatus): number {
  const [{ hasFailed, count }, setState] = useState({ hasFailed: false, count: 0 });
  if (!hasFailed && (status === 'unavailable' || status === 'offline')) {
    setState({ hasFailed: true, count });
  } else if (hasFailed && (status === 'ready' || status === 'delayed')) {
    setState({ hasFailed: false, count: count + 1 });
  }
  return count;
}

/** Returns the frames of the chosen product for the visible map area, and their status. */
export function useImagery(
  choice: LayerChoice,
  viewport: MapViewport,
  { maxFrameCount = Infinity } = {},
): Imagery {
  const { http } = useServices();
  const layersQuery = useImageryLayersQuery();
  const center = getBoundsCenter(viewport.bounds);
  const selection = selectLayer(layersQuery.data?.layers ?? [], choice, center);
  const framesQuery = useImageryFramesQuery(selection.layer?.id);
  const frames = framesQuery.data?.frames.slice(-maxFrameCount) ?? [];
  const probeQuery = useTileProbeQuery(listProbePaths(frames, viewport));
  const status = getStatus({ ...selection, layersQuery, framesQuery, probeQuery }, useNow());
  const recoveryCount = useRecoveryCount(status);
  // A map view does not request a tile again until its URL changes.
  const tileQuery = `?placeholder=true&reload=${recoveryCount}`;

  return {
    ...selection,
    status,
    framesQuery,
    frames,
    getUrlTemplate: (frame) => http.baseUrl + frame.tileUrlTemplate + tileQuery,
    retryRequests: () => {
      void layersQuery.refetch();
      if (selection.layer) void framesQuery.refetch();
      if (frames.length > 0) void probeQuery.refetch();
    },
  };
}
