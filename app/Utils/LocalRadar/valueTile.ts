import { MAX_MAP_ZOOM } from '@Constants/mapStyles';
import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { TileIndex, ValueTile } from '@Types/localRadar';
import type { Coordinates } from '@Types/place';
import { wrapLongitude } from '@Utils/Map/mapBounds';
import { projectLatitude } from '@Utils/Map/mercator';

/** Standard refraction bends the beam as if the Earth had 4/3 of its radius. */
const EFFECTIVE_EARTH_RADIUS_M = 8_494_678;
const NO_ECHO_LEVEL = 0;

export type GateReading =
  | { kind: 'value'; value: number; isLowerBound: boolean }
  | { kind: 'noEcho' | 'rangeFolded' | 'noData' };

function projectToTileGrid({ lat, lon }: Coordinates): { x: number; y: number } {
  const tilesPerSide = 2 ** MAX_MAP_ZOOM;
  return {
    x: (0.5 + wrapLongitude(lon) / 360) * tilesPerSide,
    y: projectLatitude(lat) * tilesPerSide,
  };
}

export function findValueTileIndex(point: Coordinates): TileIndex {
  const { x, y } = projectToTileGrid(point);
  return { z: MAX_MAP_ZOOM, x: Math.floor(x), y: Math.floor(y) };
}

/** `tile` must be the one that `findValueTileIndex` returns for `point`. */
export function sampleValueTile(tile: ValueTile, point: Coordinates): GateReading {
  const { x, y } = projectToTileGrid(point);
  const pixelIndex = Math.floor((y % 1) * tile.size) * tile.size + Math.floor((x % 1) * tile.size);
  const bytes = atob(tile.levels);
  const level = bytes.charCodeAt(2 * pixelIndex) + 256 * bytes.charCodeAt(2 * pixelIndex + 1);
  if (level === NO_ECHO_LEVEL) return { kind: 'noEcho' };
  if (level === tile.rangeFoldedLevel) return { kind: 'rangeFolded' };
  const value = tile.values[level] ?? null;
  if (value === null) return { kind: 'noData' };
  return { kind: 'value', value, isLowerBound: level >= (tile.firstLowerBoundLevel ?? Infinity) };
}

/** Returns the height of the beam's center above the antenna. */
export function computeBeamHeightM(groundRangeM: number, elevationDeg: number): number {
  const elevation = elevationDeg * RADIANS_PER_DEGREE;
  const arc = groundRangeM / EFFECTIVE_EARTH_RADIUS_M;
  return EFFECTIVE_EARTH_RADIUS_M * (Math.cos(elevation) / Math.cos(elevation + arc) - 1);
}
