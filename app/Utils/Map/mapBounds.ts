import type { MapBounds, MapCamera, PolygonRings } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { clampNumber } from '@Utils/numbers';

/** Returns the equivalent longitude in [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Returns the `bbox` parameter that covers `bounds`, in whole degrees. */
export function formatBbox(bounds: MapBounds): string {
  const south = clampNumber(Math.floor(bounds.south), -90, 89);
  const north = clampNumber(Math.ceil(bounds.north), south + 1, 90);
  const west = Math.floor(bounds.west);
  const east = Math.max(Math.ceil(bounds.east), west + 1);
  if (east - west >= 360) return [-180, south, 180, north].join(',');
  return [wrapLongitude(west), south, -wrapLongitude(-east), north].join(',');
}

export function getBoundsCenter({ west, south, east, north }: MapBounds): Coordinates {
  return { lat: (south + north) / 2, lon: wrapLongitude((west + east) / 2) };
}

/** Adds `fraction` of the width and of the height on each side. */
export function padBounds({ west, south, east, north }: MapBounds, fraction: number): MapBounds {
  const lonMargin = (east - west) * fraction;
  const latMargin = (north - south) * fraction;
  return {
    west: west - lonMargin,
    south: Math.max(south - latMargin, -90),
    east: east + lonMargin,
    north: Math.min(north + latMargin, 90),
  };
}

/** Returns null without a vertex. Parts on both sides of the antimeridian stay together. */
export function getPolygonBounds(parts: readonly PolygonRings[]): MapBounds | null {
  const vertices = parts.flatMap(([outerRing = []]) => outerRing);
  const referenceLon = vertices[0]?.[0];
  if (referenceLon === undefined) return null;
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lon = 0, lat = 0] of vertices) {
    const continuousLon = lon - 360 * Math.round((lon - referenceLon) / 360);
    bounds.west = Math.min(bounds.west, continuousLon);
    bounds.east = Math.max(bounds.east, continuousLon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** Approximates what a phone shows, for use until the map reports its region. */
export function estimateCameraBounds(camera: MapCamera): MapBounds {
  if ('bounds' in camera) return camera.bounds;
  const { lat, lon } = camera.center;
  const radius = 360 / 2 ** camera.zoom;
  return { west: lon - radius, south: lat - radius, east: lon + radius, north: lat + radius };
}
