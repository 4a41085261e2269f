import { useState } from 'react';

import { ApiError } from '@Api/Client/client';
import {
  useImageryFramesQuery,
  useImageryLayersQuery,
  useImageryReadinessQuery,
} from '@Api/Radar/imageryQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import type { ImageryFrames, LayerChoice, MapFrame } from '@Types/imagery';
import type { MapViewport } from '@Types/map';
import { getBoundsCenter } from '@Utils/Map/mapBounds';
import { type LayerSelection, selectLayer } from '@Utils/Radar/layerSelection';

import { useFrameStates } from './useFrameStates';

/** An empty map means dry weather only when the status is `ready`. */
export type ImageryStatus =
  'loading' | 'noData' | 'outsideCoverage' | 'unavailable' | 'offline' | 'delayed' | 'ready';

export interface Imagery extends LayerSelection {
  status: ImageryStatus;
  framesQuery: QueryResult<ImageryFrames>;
  /** The oldest first. */
  frames: MapFrame[];
  retryRequests: () => void;
}

interface ImageryState extends LayerSelection {
  layersQuery: QueryResult<unknown>;
  framesQuery: QueryResult<ImageryFrames>;
  readinessQuery: QueryResult<unknown>;
  frames: MapFrame[];
}

function getMissingDataStatus(query: QueryResult<unknown>): ImageryStatus {
  return query.isOffline && !query.isFetching ? 'noData' : 'loading';
}

function getStatus(state: ImageryState, now: number): ImageryStatus {
  const { layer, layersQuery, framesQuery, readinessQuery, frames } = state;
  if (!layersQuery.data) return getMissingDataStatus(layersQuery);
  if (!layer) return 'unavailable';
  if (!state.isInCoverage) return 'outsideCoverage';
  if ([framesQuery, readinessQuery].some(({ error }) => error instanceof ApiError))
    return 'unavailable';
  const newestFrame = frames.at(-1);
  if (!newestFrame) return getMissingDataStatus(framesQuery);
  if (framesQuery.isOffline || readinessQuery.error) return 'offline';
  if (frames.some((frame) => frame.state === 'failed')) return 'unavailable';
  if (now - Date.parse(newestFrame.time) > layer.maxDelayMinutes * MINUTE_MS) return 'delayed';
  const isComplete = readinessQuery.data && frames.every((frame) => frame.state === 'ready');
  return isComplete ? 'ready' : 'loading';
}

/** Counts the outages that have ended. During one, a mounted overlay can lose tiles unnoticed. */
function useRecoveryCount(queries: QueryResult<unknown>[]): number {
  const [{ hasFailed, count }, setState] = useState({ hasFailed: false, count: 0 });
  const isOffline = queries.some((query) => query.isOffline);
  if (isOffline && !hasFailed) {
    setState({ hasFailed: true, count });
  } else if (!isOffline && hasFailed && queries.every(({ data }) => data)) {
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
  const view = { layerId: selection.layer?.id, tileRange: viewport.tileRange };
  const framesQuery = useImageryFramesQuery(view.layerId);
  const listedFrames = framesQuery.data?.frames.slice(-maxFrameCount) ?? [];
  const frameIds = listedFrames.map(({ id }) => id).reverse();
  const readinessQuery = useImageryReadinessQuery(view.layerId, frameIds, view.tileRange);
  const frameStates = useFrameStates(view, readinessQuery.data);
  const recoveryCount = useRecoveryCount([framesQuery, readinessQuery]);
  // A map view does not request a tile again until its URL changes.
  const tileQuery = `?placeholder=true&reload=${recoveryCount}`;
  const frames = listedFrames.map(({ id, time, tileUrlTemplate }) => ({
    time,
    state: frameStates[id] ?? 'loading',
    urlTemplate: http.baseUrl + tileUrlTemplate + tileQuery,
  }));
  const state = { ...selection, layersQuery, framesQuery, readinessQuery, frames };
  const status = getStatus(state, useNow());

  return {
    ...selection,
    status,
    framesQuery,
    frames,
    retryRequests: () => {
      void layersQuery.refetch();
      if (selection.layer) void framesQuery.refetch();
      if (frames.length > 0) void readinessQuery.refetch();
    },
  };
}
