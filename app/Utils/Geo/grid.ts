import type { Coordinates, GridPoint } from '@Types/place';

/** Ties round toward positive infinity. Unlike Math.round, this never returns -0. */
function roundToTenth(degrees: number): number {
  return Math.floor(degrees * 10 + 0.5) / 10;
}

export function roundToGridPoint(coordinates: Coordinates): GridPoint {
  const lat = roundToTenth(coordinates.lat);
  const lon = roundToTenth(coordinates.lon);
  return { lat, lon, key: `${lat.toFixed(1)},${lon.toFixed(1)}` };
}
