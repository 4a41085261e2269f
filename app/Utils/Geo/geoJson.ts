import type { Alert } from '@Types/alert';
import type { PolygonRings } from '@Types/map';
import type { Coordinates } from '@Types/place';

export function getPolygonParts(polygon: Alert['polygon']): PolygonRings[] {
  if (polygon?.type === 'Polygon') return [polygon.coordinates];
  return polygon?.type === 'MultiPolygon' ? polygon.coordinates : [];
}

export function convertToPoints(positions: PolygonRings[number]): Coordinates[] {
  return positions.map(([lon = 0, lat = 0]) => ({ lat, lon }));
}

export function convertToPositions(points: readonly Coordinates[]): PolygonRings[number] {
  return points.map(({ lat, lon }) => [lon, lat]);
}
