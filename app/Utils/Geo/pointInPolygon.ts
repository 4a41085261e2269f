import type { PolygonRings } from '@Types/map';
import type { Coordinates } from '@Types/place';

/** Uses the even-odd rule over all rings, so a point in a hole is outside. */
export function isPointInPolygon({ lat, lon }: Coordinates, rings: PolygonRings): boolean {
  let isInside = false;
  for (const ring of rings) {
    ring.forEach(([startLon = 0, startLat = 0], index) => {
      const [endLon = 0, endLat = 0] = ring[(index + 1) % ring.length] ?? [];
      if (startLat > lat === endLat > lat) return;
      const crossingLon = startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
      if (lon < crossingLon) isInside = !isInside;
    });
  }
  return isInside;
}
