import { useStationQuery } from '@Api/stationQuery';
import { useNearestStationsQuery } from '@Api/stationSearchQuery';
import type { QueryResult } from '@Api/useServerQuery';
import type { StationLookup } from '@Types/aviation';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/grid';

interface PlaceStation {
  /** Also reflects the search for the nearest station, while that has no result. */
  query: QueryResult<StationLookup>;
  stationId: string | null;
  hasNoNearbyStation: boolean;
}

/** Returns the reports of `chosenId`, or of the station nearest to `place` when that is null. */
export function usePlaceStation(place: Place, chosenId: string | null = null): PlaceStation {
  const isNearest = chosenId === null;
  const nearestQuery = useNearestStationsQuery(place, { isEnabled: isNearest });
  const stationId = chosenId ?? nearestQuery.data?.stations[0]?.icao ?? null;
  const query = useStationQuery(stationId, isNearest ? roundToGridPoint(place).key : undefined);
  return {
    query: stationId === null ? { ...nearestQuery, data: undefined } : query,
    stationId,
    hasNoNearbyStation: stationId === null && nearestQuery.data !== undefined,
  };
}
