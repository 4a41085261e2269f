import { useMemo } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { useNowcastQuery } from '@Api/Nowcast/nowcastQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import type { Forecast } from '@Types/forecast';
import type { NextHour } from '@Types/nowcast';
import type { Place } from '@Types/place';
import { buildNextHour } from '@Utils/Nowcast/nextHour';
import { reconcileForecast } from '@Utils/Nowcast/reconciliation';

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

/** Like `useForecastQuery`, with a present weather that agrees with the next hour. */
export function useReconciledForecast(place: Place): QueryResult<Forecast> {
  const query = useForecastQuery(place);
  const nextHour = useNextHour(place);
  const data = useMemo(
    () => (query.data && nextHour ? reconcileForecast(query.data, nextHour) : query.data),
    [query.data, nextHour],
  );
  return { ...query, data };
}
