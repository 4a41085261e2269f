import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { CenteredCamera } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { clampNumber } from '@Utils/numbers';

import { wrapLongitude } from './mapBounds';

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
