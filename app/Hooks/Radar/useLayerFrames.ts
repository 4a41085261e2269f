import { useState } from 'react';

import { ApiError } from '@Api/Client/client';
import { useImageryFramesQuery, useImageryReadinessQuery } from '@Api/Radar/imageryQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { MINUTE_MS } from '@Constants/durations';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import type { ImageryFrames, ImageryLayer, MapFrame } from '@Types/imagery';
import type { TileRange } from '@Types/map';

import { useFrameStates } from './useFrameStates';

/** An empty map means dry weather only when the status is `ready`. */
export type ImageryStatus =
  'loading' | 'noData' | 'outsideCoverage' | 'unavailable' | 'offline' | 'delayed' | 'ready';

export interface LayerFrames {
  status: ImageryStatus;
  framesQuery: QueryResult<ImageryFrames>;
  /** The oldest first. */
  frames: MapFrame[];
  newestObservedFrame: MapFrame | undefined;
  retryRequests: () => void;
}

export interface FrameOptions {
  /** Keeps only the newest observed frames. */
  maxFrameCount?: number;
}

/** Returns the status of a map for which a query has not supplied a layer or a frame. */
export function getMissingDataStatus({
  data,
  failure,
  isFetching,
}: QueryResult<unknown>): ImageryStatus {
  if (failure === 'connection') return isFetching ? 'loading' : 'noData';
  return failure === null && data === undefined ? 'loading' : 'unavailable';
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

/** Returns the frames of `layer`, with their readiness for the tiles of `tileRange`. */
export function useLayerFrames(
  layer: Pick<ImageryLayer, 'id' | 'maxDelayMinutes'> | undefined,
  tileRange: TileRange | undefined,
  { maxFrameCount }: FrameOptions = {},
): LayerFrames {
  const { http } = useServices();
  const now = useNow();
  const layerId = layer?.id;
  const framesQuery = useImageryFramesQuery(layerId);
  const listed = framesQuery.data?.frames ?? [];
  const observed = listed.filter((frame) => !frame.isForecast).slice(-(maxFrameCount ?? Infinity));
  const forecast = maxFrameCount ? [] : listed.filter((frame) => frame.isForecast);
  const loadingOrder = [...observed].reverse().concat(forecast);
  const frameIds = loadingOrder.map(({ id }) => id);
  const readinessQuery = useImageryReadinessQuery(layerId, frameIds, tileRange);
  const frameStates = useFrameStates({ layerId, tileRange }, readinessQuery.data);
  const recoveryCount = useRecoveryCount([framesQuery, readinessQuery]);
  // A map view does not request a tile again until its URL changes.
  const tileQuery = `?placeholder=true&reload=${recoveryCount}`;
  const frames = [...observed, ...forecast].map(({ tileUrlTemplate, ...frame }) => ({
    ...frame,
    layerId,
    state: frameStates[frame.id] ?? 'loading',
    urlTemplate: http.baseUrl + tileUrlTemplate + tileQuery,
  }));
  const newestObservedFrame = frames[observed.length - 1];

  function getStatus(): ImageryStatus {
    const errors = [framesQuery.error, readinessQuery.error];
    if (errors.some((error) => error instanceof ApiError)) return 'unavailable';
    if (!layer || !newestObservedFrame) return getMissingDataStatus(framesQuery);
    if (framesQuery.isOffline || readinessQuery.error) return 'offline';
    if (frames.some(({ state }) => state === 'failed')) return 'unavailable';
    const ageMs = now - Date.parse(newestObservedFrame.time);
    if (ageMs > layer.maxDelayMinutes * MINUTE_MS) return 'delayed';
    const isComplete = readinessQuery.data && frames.every(({ state }) => state === 'ready');
    return isComplete ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    framesQuery,
    frames,
    newestObservedFrame,
    retryRequests: () => {
      if (layer) void framesQuery.refetch();
      if (frames.length > 0) void readinessQuery.refetch();
    },
  };
}
