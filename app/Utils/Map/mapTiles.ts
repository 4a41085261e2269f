import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@Constants/mapStyles';
import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { MapBounds, MapViewport } from '@Types/map';
import { clampNumber } from '@Utils/numbers';

const TILE_SIZE = 256;

/** Returns the level of the tiles that a map of `viewWidth` points loads for `bounds`. */
export function computeTileZoom({ west, east }: MapBounds, viewWidth: number): number {
  const zoom = Math.log2((360 * viewWidth) / (TILE_SIZE * (east - west)));
  return clampNumber(Math.round(zoom), MIN_MAP_ZOOM, MAX_MAP_ZOOM);
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Fills `template` with the XYZ index of each Web Mercator tile that intersects `bounds`. */
export function listTileUrls(template: string, { bounds, zoom }: MapViewport): string[] {
  const tilesPerSide = 2 ** zoom;
  const computeColumn = (lon: number): number => Math.floor((0.5 + lon / 360) * tilesPerSide);
  const computeRow = (lat: number): number => {
    const latRadians = clampNumber(lat, -90, 90) * RADIANS_PER_DEGREE;
    const fraction = 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI);
    return clampNumber(Math.floor(fraction * tilesPerSide), 0, tilesPerSide - 1);
  };
  const rows = listIntegers(computeRow(bounds.north), computeRow(bounds.south));
  return listIntegers(computeColumn(bounds.west), computeColumn(bounds.east)).flatMap((column) =>
    rows.map((row) =>
      template
        .replace('{z}', String(zoom))
        // `bounds` can extend across the antimeridian.
        .replace('{x}', String((column + tilesPerSide) % tilesPerSide))
        .replace('{y}', String(row)),
    ),
  );
}
