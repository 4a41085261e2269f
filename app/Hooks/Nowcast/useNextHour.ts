import { useMemo } from 'react';

import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import { useNowcastQuery } from '@Api/Nowcast/nowcastQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import { useStormWarningEndMs } from '@Hooks/Alerts/useStormWarningEndMs';
import type { Forecast } from '@Types/forecast';
import type { NextHour } from '@Types/nowcast';
import type { Place } from '@Types/place';
import { markCurrentStorm } from '@Utils/Alerts/stormWarning';
import { buildNextHour } from '@Utils/Nowcast/nextHour';
import { reconcileForecast } from '@Utils/Nowcast/reconciliation';

interface NowcastOptions {
  /** When false, only a cached nowcast is used, so a list of places sends no nowcast requests. */
  shouldFetchNowcast?: boolean;
}

const isAwaitingData = (query: QueryResult<unknown>): boolean =>
  query.isFetching && !query.isOffline && (query.data === undefined || query.isStale);

/** Returns undefined while the source that it needs is loading. */
export function useNextHour(place: Place, options?: NowcastOptions): NextHour | undefined {
  const now = useNow();
  const nowcastQuery = useNowcastQuery(place, { isEnabled: options?.shouldFetchNowcast });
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

/** Like `useForecastQuery`, with a present weather that agrees with the radar and the warnings. */
export function useReconciledForecast(
  place: Place,
  options?: NowcastOptions,
): QueryResult<Forecast> {
  const query = useForecastQuery(place);
  const nextHour = useNextHour(place, options);
  const hasStormWarning = useStormWarningEndMs(place) !== null;
  const now = useNow();
  const data = useMemo(() => {
    const forecast = query.data && nextHour ? reconcileForecast(query.data, nextHour) : query.data;
    return forecast && hasStormWarning ? markCurrentStorm(forecast, now) : forecast;
  }, [query.data, nextHour, hasStormWarning, now]);
  return { ...query, data };
}
