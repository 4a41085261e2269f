import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { Coordinates } from '@Types/place';
import { wrapLongitude } from '@Utils/Map/mapBounds';

const METERS_PER_DEGREE = 111_195;

/** Meters east and north of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** An equirectangular projection, which is accurate within a few hundred kilometers of `origin`. */
export function projectPoint(point: Coordinates, origin: Coordinates): PlanePoint {
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    x: wrapLongitude(point.lon - origin.lon) * lonScale * METERS_PER_DEGREE,
    y: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function offsetPoint(
  origin: Coordinates,
  towardDeg: number,
  distanceM: number,
): Coordinates {
  const angle = towardDeg * RADIANS_PER_DEGREE;
  const distanceDeg = distanceM / METERS_PER_DEGREE;
  return {
    lat: origin.lat + distanceDeg * Math.cos(angle),
    lon: origin.lon + (distanceDeg * Math.sin(angle)) / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}
