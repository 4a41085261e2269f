import { useRunwaysQuery } from '@Api/Aviation/runwaysQuery';
import type { Airfield } from '@Types/aviation';
import type { Coordinates } from '@Types/place';
import { getStationCoordinates } from '@Utils/Aviation/stations';

/** Loads a station's runways. Sends no request while `stationId` is null. */
export function useAirfield(stationId: string | null, position?: Coordinates | null): Airfield {
  const { data: runways = null, isOffline } = useRunwaysQuery(stationId);
  return {
    position: position ?? (runways && getStationCoordinates(runways)),
    runways,
    isLoading: stationId !== null && !runways && !isOffline,
  };
}
