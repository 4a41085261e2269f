import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { Coordinates } from '@Types/place';

const EARTH_RADIUS_M = 6_371_008.8;

/** Runs on the device because the server knows only the grid point, up to 8 km from the place. */
export function computeDistanceM(origin: Coordinates, target: Coordinates): number {
  const latTerm = Math.sin(((target.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
    Math.cos(target.lat * RADIANS_PER_DEGREE) *
    Math.sin(((target.lon - origin.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lonTerm)));
}
