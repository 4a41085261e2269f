import type { MapStation } from '@Types/aviation';

/** Returns `station` and those that its marker hides. */
export function listMarkerStations(station: MapStation): MapStation[] {
  return [station, ...station.overlappedStations];
}
