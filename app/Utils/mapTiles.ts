import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@Constants/mapStyles';
import type { MapBounds } from '@Types/map';
import type { Coordinates } from '@Types/place';

import { clampNumber } from './numbers';

const TILE_SIZE = 256;

/** Returns the level of the tiles that a map of `viewWidth` points loads for `bounds`. */
export function computeTileZoom({ west, east }: MapBounds, viewWidth: number): number {
  const zoom = Math.log2((360 * viewWidth) / (TILE_SIZE * (east - west)));
  return clampNumber(Math.round(zoom), MIN_MAP_ZOOM, MAX_MAP_ZOOM);
}

/** Fills `template` with the XYZ index of the Web Mercator tile that contains `point`. */
export function formatTileUrl(template: string, point: Coordinates, zoom: number): string {
  const tilesPerSide = 2 ** zoom;
  const formatIndex = (fraction: number): string =>
    String(clampNumber(Math.floor(fraction * tilesPerSide), 0, tilesPerSide - 1));
  const mercatorY = Math.asinh(Math.tan((point.lat * Math.PI) / 180));
  return template
    .replace('{z}', String(zoom))
    .replace('{x}', formatIndex(0.5 + point.lon / 360))
    .replace('{y}', formatIndex(0.5 - mercatorY / (2 * Math.PI)));
}
