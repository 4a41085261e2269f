import { useImageryFramesQuery, useImageryLayersQuery } from '@Api/Radar/imageryQuery';
import { useStoreState } from '@Contexts/useStore';
import { radarStore } from '@Stores/radarStore';
import type { ImageryLayer, LayerChoice } from '@Types/imagery';
import type { MapViewport } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { getBoundsCenter } from '@Utils/Map/mapBounds';
import { isInCoverage, type LayerSelection, selectLayer } from '@Utils/Radar/layerSelection';

import {
  type FrameOptions,
  getMissingDataStatus,
  type ImageryStatus,
  type LayerFrames,
  useLayerFrames,
} from './useLayerFrames';

interface AvailableLayer extends LayerSelection {
  /** Reflectivity replaces the chosen Precipitation layer, which has no current frames. */
  isFallback: boolean;
}

export interface Imagery extends AvailableLayer, LayerFrames {}

function useAvailableLayer(
  layers: ImageryLayer[],
  choice: LayerChoice,
  center: Coordinates,
): AvailableLayer {
  const sourceId = useStoreState(radarStore, (state) => state.sourceIdsByProduct.reflectivity);
  const selection = selectLayer(layers, choice, center);
  const isPrecipitation = choice.product === 'precipitation';
  // This query keeps polling during a fallback, so that the chosen layer returns by itself.
  const { failure } = useImageryFramesQuery(isPrecipitation ? selection.layer?.id : undefined);
  const isFallback = failure !== null && failure !== 'connection';
  // An older server does not list the layer.
  if (isFallback || (isPrecipitation && !selection.layer)) {
    return { ...selectLayer(layers, { product: 'reflectivity', sourceId }, center), isFallback };
  }
  return { ...selection, isFallback };
}

/** Returns the frames of the chosen product for the visible map area, and their status. */
export function useImagery(
  choice: LayerChoice,
  viewport: MapViewport,
  { isEnabled = true, ...options }: FrameOptions & { isEnabled?: boolean } = {},
): Imagery {
  const layersQuery = useImageryLayersQuery();
  const center = getBoundsCenter(viewport.bounds);
  const layers = isEnabled ? layersQuery.data?.layers : undefined;
  const selection = useAvailableLayer(layers ?? [], choice, center);
  const layerFrames = useLayerFrames(selection.layer, viewport.tileRange, options);

  function getStatus(): ImageryStatus {
    if (!selection.layer) return getMissingDataStatus(layersQuery);
    const coverage = layerFrames.framesQuery.data?.coverage ?? selection.layer.coverage;
    return isInCoverage({ coverage }, center) ? layerFrames.status : 'outsideCoverage';
  }

  return {
    ...selection,
    ...layerFrames,
    status: getStatus(),
    retryRequests: () => {
      void layersQuery.refetch();
      layerFrames.retryRequests();
    },
  };
}
