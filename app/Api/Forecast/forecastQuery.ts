import { useMemo } from 'react';

import { isWithinMaxAge, type ServerQuery } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MINUTE_MS } from '@Constants/durations';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import { useNow } from '@Contexts/NowContext';
import type { Forecast } from '@Types/forecast';
import type { Place } from '@Types/place';
import { advanceCurrentConditions } from '@Utils/Forecast/currentConditions';
import { roundToGridPoint } from '@Utils/Geo/grid';
import { getLocalDate, resolveTimeZone } from '@Utils/timeZones';

const FORECAST_MAX_AGE_MS = 30 * MINUTE_MS;
const ELEVATION_STEP_M = 100;

type ForecastLocation = Pick<Place, 'lat' | 'lon' | 'elevationM' | 'timeZone'>;

/** The grid point can be across a time zone boundary, so the place's own zone takes precedence. */
function getTimeZone(forecast: Forecast, placeTimeZone: string | null): string {
  return resolveTimeZone(placeTimeZone ?? forecast.timeZone, forecast.utcOffsetSeconds);
}

export function createForecastQuery(place: ForecastLocation): ServerQuery<Forecast> {
  const query = {
    grid: roundToGridPoint(place).key,
    elevationM:
      place.elevationM === null
        ? undefined
        : Math.round(place.elevationM / ELEVATION_STEP_M) * ELEVATION_STEP_M,
  };
  return {
    identity: { resource: 'forecast', version: 1, ...query },
    request: (client, signal) => client.GET('/forecast', { params: { query }, signal }),
    source: PROVIDER_NAMES.forecast,
    isFresh: (forecast, now) => {
      const timeZone = getTimeZone(forecast, place.timeZone);
      const isFromToday = getLocalDate(forecast.fetchedAt, timeZone) >= getLocalDate(now, timeZone);
      return isFromToday && isWithinMaxAge(forecast, FORECAST_MAX_AGE_MS, now);
    },
    // Deleted places keep their entries until the next start, and must not evict a saved place's.
    maxPersistedCount: 2 * MAX_PLACE_COUNT,
  };
}

/** `data.timeZone` is that of `place`, and `data.current` describes the present hour. */
export function useForecastQuery(place: Place): QueryResult<Forecast> {
  const now = useNow();
  const result = useServerQuery(createForecastQuery(place), {
    isCurrentLocation: place.isCurrentLocation,
  });
  const data = useMemo(() => {
    if (!result.data) return undefined;
    const timeZone = getTimeZone(result.data, place.timeZone);
    return { ...advanceCurrentConditions(result.data, now), timeZone };
  }, [result.data, place.timeZone, now]);
  return { ...result, data };
}
