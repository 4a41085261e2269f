import type { MapStation } from '@Types/aviation';

/** Returns `station` and those that its marker hides, which an older server does not send. */
export function listMarkerStations(station: MapStation): MapStation[] {
  const { overlappedStations = [] } = station;
  return [station, ...overlappedStations];
}
