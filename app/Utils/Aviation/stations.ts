import type { StationSummary } from '@Types/aviation';
import type { Coordinates } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';

type StationPosition = Pick<StationSummary, 'lat' | 'lon'>;

export function getStationCoordinates({ lat, lon }: StationPosition): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function computeStationDistanceM(
  station: StationPosition,
  origin: Coordinates,
): number | null {
  const coordinates = getStationCoordinates(station);
  return coordinates && computeDistanceM(origin, coordinates);
}
