import { createStationQuery } from '@Api/Aviation/stationQuery';
import { useNearestStationsQuery } from '@Api/Aviation/stationSearchQuery';
import type { ServerQuery } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import type { StationLookup } from '@Types/aviation';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';

interface StationResource<Data> {
  /** Also reflects the search for the nearest station, while that has no result. */
  query: QueryResult<Data>;
  stationId: string | null;
  /** No station is chosen, and there is no place or no station near it. */
  hasNoNearbyStation: boolean;
}

/**
 * Queries a resource of `chosenId`, or of the station nearest to `place` when that is null.
 * `createQuery` receives `grid` only for a station that was derived from `place`.
 */
export function useStationResource<Data>(
  createQuery: (stationId: string, grid?: string) => ServerQuery<Data>,
  place: Place | undefined,
  chosenId: string | null,
): StationResource<Data> {
  const origin = chosenId === null ? place : undefined;
  const nearestQuery = useNearestStationsQuery(origin);
  const stationId = chosenId ?? nearestQuery.data?.stations[0]?.icao ?? null;
  const grid = origin && roundToGridPoint(origin).key;
  const query = useServerQuery(createQuery(stationId ?? '', grid), {
    isEnabled: stationId !== null,
    isCurrentLocation: origin?.isCurrentLocation,
  });
  const isSearching = origin !== undefined && nearestQuery.data === undefined;
  const stationQuery = nearestQuery.isFromLastLocation
    ? { ...query, isStale: true, isFromLastLocation: true }
    : query;
  return {
    query: isSearching ? { ...nearestQuery, data: undefined } : stationQuery,
    stationId,
    hasNoNearbyStation: stationId === null && !isSearching,
  };
}

/** Returns the reports of `chosenId`, or of the station nearest to `place` when that is null. */
export function usePlaceStation(
  place: Place,
  chosenId: string | null = null,
): StationResource<StationLookup> {
  return useStationResource(createStationQuery, place, chosenId);
}
