import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@Constants/mapStyles';
import type { CenteredCamera, MapInsets, TileRange } from '@Types/map';
import { clampNumber } from '@Utils/numbers';

import { projectLatitude, TILE_SIZE } from './mercator';

/** The server's limit for `columnCount` and `rowCount`. */
const MAX_TILES_PER_SIDE = 10;

export const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

/** Returns the first index and the count of the tiles between two fractional tile positions. */
function computeSpan(start: number, end: number): [number, number] {
  const count = Math.max(Math.ceil(end) - Math.floor(start), 1);
  const excessCount = Math.max(count - MAX_TILES_PER_SIDE, 0);
  return [Math.floor(start) + Math.floor(excessCount / 2), count - excessCount];
}

/** Returns the tiles that a map of `size` points loads, including those beneath its `insets`. */
export function computeTileRange(
  { center, zoom }: CenteredCamera,
  size: { width: number; height: number },
  insets = NO_INSETS,
): TileRange {
  const z = clampNumber(Math.round(zoom), MIN_MAP_ZOOM, MAX_MAP_ZOOM);
  const tilesPerSide = 2 ** z;
  const tileSize = TILE_SIZE * 2 ** (zoom - z);
  const left = (0.5 + center.lon / 360) * tilesPerSide - size.width / 2 / tileSize;
  const centerY = (size.height + insets.top - insets.bottom) / 2;
  const top = projectLatitude(center.lat) * tilesPerSide - centerY / tileSize;
  const [column, columnCount] = computeSpan(left, left + size.width / tileSize);
  const [y, rowCount] = computeSpan(
    clampNumber(top, 0, tilesPerSide - 1),
    Math.min(top + size.height / tileSize, tilesPerSide),
  );
  // `column` is negative when the view extends west across the antimeridian.
  return { z, x: (column + tilesPerSide) % tilesPerSide, y, columnCount, rowCount };
}
