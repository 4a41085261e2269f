import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { HOUR_MS } from '@Constants/durations';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import type { AirQuality } from '@Types/forecast';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';

/** Twice the time for which the server caches a response. */
const AIR_QUALITY_MAX_AGE_MS = 2 * HOUR_MS;

export function useAirQualityQuery(
  place: Place,
  { isEnabled = true } = {},
): QueryResult<AirQuality> {
  const query = { grid: roundToGridPoint(place).key };
  return useServerQuery<AirQuality>(
    {
      identity: { resource: 'airQuality', version: 1, ...query },
      request: (client, signal) => client.GET('/air-quality', { params: { query }, signal }),
      source: PROVIDER_NAMES.forecast,
      isFresh: (airQuality, now) => isWithinMaxAge(airQuality, AIR_QUALITY_MAX_AGE_MS, now),
      maxPersistedCount: 2 * MAX_PLACE_COUNT,
    },
    { isEnabled, isCurrentLocation: place.isCurrentLocation },
  );
}
