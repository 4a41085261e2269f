import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@Constants/mapStyles';
import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { CenteredCamera, MapBounds } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { clampNumber } from '@Utils/numbers';

import { getBoundsCenter, wrapLongitude } from './mapBounds';

/** In points. The world is `TILE_SIZE * 2 ** zoom` points wide. */
export const TILE_SIZE = 256;

/** Returns 0 at the northern edge of the Web Mercator square and 1 at its southern edge. */
export function projectLatitude(lat: number): number {
  const latRadians = clampNumber(lat, -90, 90) * RADIANS_PER_DEGREE;
  return 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI);
}

/** Returns the offset of `target` from the camera's center, in points. */
export function computeScreenOffset(
  target: Coordinates,
  { center, zoom }: CenteredCamera,
): { x: number; y: number } {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (wrapLongitude(target.lon - center.lon) / 360) * worldSize,
    y: (projectLatitude(target.lat) - projectLatitude(center.lat)) * worldSize,
  };
}

/** Returns the camera with the highest whole zoom at which `bounds` fit into `size` points. */
export function fitCamera(
  bounds: MapBounds,
  size: { width: number; height: number },
): CenteredCamera {
  const worldSize = Math.min(
    size.width / ((bounds.east - bounds.west) / 360),
    size.height / (projectLatitude(bounds.south) - projectLatitude(bounds.north)),
  );
  const zoom = Math.floor(Math.log2(worldSize / TILE_SIZE));
  return { center: getBoundsCenter(bounds), zoom: clampNumber(zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM) };
}
