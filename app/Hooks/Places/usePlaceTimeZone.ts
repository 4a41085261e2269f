import { useForecastQuery } from '@Api/Forecast/forecastQuery';
import type { Place } from '@Types/place';
import { resolveTimeZone } from '@Utils/timeZones';

/** Only a place from search results has its own zone; another takes that of its forecast. */
export function usePlaceTimeZone(place: Place): string | undefined {
  const forecast = useForecastQuery(place).data;
  if (forecast) return forecast.timeZone;
  return place.timeZone === null ? undefined : resolveTimeZone(place.timeZone, 0);
}
