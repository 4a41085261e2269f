import { useMemo } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { useNowcastQuery } from '@Api/Nowcast/nowcastQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import type { NextHour } from '@Types/nowcast';
import type { Place } from '@Types/place';
import { buildNextHour } from '@Utils/Nowcast/nextHour';

const isAwaitingData = (query: QueryResult<unknown>): boolean =>
  query.isFetching && !query.isOffline && (query.data === undefined || query.isStale);

/** Returns undefined while the source that it needs is loading. */
export function useNextHour(place: Place): NextHour | undefined {
  const now = useNow();
  const nowcastQuery = useNowcastQuery(place);
  const forecastQuery = useForecastQuery(place);
  const nowcast = nowcastQuery.data;
  const forecast = forecastQuery.isStale ? undefined : forecastQuery.data;
  const { lat, lon } = place;
  const nextHour = useMemo(
    () => buildNextHour({ nowcast, forecast, position: { lat, lon }, now }),
    [nowcast, forecast, lat, lon, now],
  );
  const isLoading =
    nextHour.source === 'model' && [nowcastQuery, forecastQuery].some(isAwaitingData);
  return isLoading ? undefined : nextHour;
}
