import type { ImageryLayer, LayerChoice } from '@Types/imagery';
import type { Coordinates } from '@Types/place';
import { isPointInPolygon } from '@Utils/Geo/pointInPolygon';

export interface LayerSelection {
  layer: ImageryLayer | undefined;
  /** The best layer of each source that offers the product. */
  sourceLayers: ImageryLayer[];
  /** A layer from another source that covers the point. */
  alternative: ImageryLayer | undefined;
}

export function isInCoverage(layer: Pick<ImageryLayer, 'coverage'>, point: Coordinates): boolean {
  return layer.coverage.some((rings) => isPointInPolygon(point, rings));
}

function isInBounds({ bounds }: ImageryLayer, { lat, lon }: Coordinates): boolean {
  const { west, south, east, north } = bounds;
  const isInLongitudes = west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInLongitudes && lat >= south && lat <= north;
}

function findBestLayer(layers: ImageryLayer[], point: Coordinates): ImageryLayer | undefined {
  return (
    layers.find((layer) => isInCoverage(layer, point)) ??
    layers.find((layer) => isInBounds(layer, point)) ??
    layers[0]
  );
}

/** A product has one layer per source and area, so the layer depends on where the map is. */
export function selectLayer(
  layers: ImageryLayer[],
  choice: LayerChoice,
  point: Coordinates,
): LayerSelection {
  const productLayers = layers.filter(({ product }) => product === choice.product);
  const sourceLayers = [...new Set(productLayers.map(({ sourceId }) => sourceId))].flatMap((id) => {
    const areaLayers = productLayers.filter(({ sourceId }) => sourceId === id);
    return findBestLayer(areaLayers, point) ?? [];
  });
  const layer =
    sourceLayers.find(({ sourceId }) => sourceId === choice.sourceId) ??
    findBestLayer(productLayers, point);
  // In order of preference. Only satellites cover the areas that no radar reaches.
  const candidates = [
    ...productLayers,
    ...layers.filter(({ kind }) => kind === layer?.kind),
    ...layers.filter(({ product }) => product === 'infrared'),
  ];
  const alternative = candidates.find(
    (candidate) => candidate.source !== layer?.source && isInCoverage(candidate, point),
  );
  return { layer, sourceLayers, alternative };
}
