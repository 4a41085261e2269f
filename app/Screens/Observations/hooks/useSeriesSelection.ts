import { useObservationsQuery } from '@Api/observationsQuery';
import { useNearestStationsQuery } from '@Api/stationSearchQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { useSelectedPlace } from '@Hooks/usePlaces';
import { observationsStore, type SpanHours } from '@Stores/observationsStore';
import { useStoreState } from '@Stores/useStore';
import type { ObservationSeries } from '@Types/observations';
import { roundToGridPoint } from '@Utils/grid';

interface SeriesSelection {
  stationId: string | null;
  hours: SpanHours;
  /** Also reflects the search for the nearest station, while that has no result. */
  query: QueryResult<ObservationSeries>;
  /** No station is chosen, and none can be derived from a place. */
  needsStation: boolean;
}

/** The station is `routeStationId`, else the last one chosen, else the nearest to the place. */
export function useSeriesSelection(routeStationId: string | undefined): SeriesSelection {
  const { stationId: storedId, hours } = useStoreState(observationsStore, (state) => state);
  const selectedPlace = useSelectedPlace();
  const chosenId = routeStationId ?? storedId;
  const place = chosenId === null ? selectedPlace : undefined;

  const nearestQuery = useNearestStationsQuery(place);
  const stationId = place ? (nearestQuery.data?.stations[0]?.icao ?? null) : chosenId;
  const query = useObservationsQuery(stationId, place ? roundToGridPoint(place).key : undefined);

  const isSearching = Boolean(place) && nearestQuery.data === undefined;
  return {
    stationId,
    hours,
    query: isSearching ? { ...nearestQuery, data: undefined } : query,
    needsStation: stationId === null && !isSearching,
  };
}
