import { MINUTE_MS } from '@Constants/durations';
import type { SkyKind, SkyPhase } from '@Constants/weatherColors';
import type { WEATHER_ICONS } from '@Constants/weatherIcons';
import type { Forecast } from '@Types/forecast';

import { isDaytime } from './forecastSelection';
import { getCondition } from './weatherConditions';

export interface Sky {
  kind: SkyKind;
  phase: SkyPhase;
  cloudCount: number;
  precipitation: 'rain' | 'snow' | undefined;
}

/** Dawn and dusk last this long on each side of sunrise and sunset. */
const TWILIGHT_HALF_DURATION_MS = 40 * MINUTE_MS;

const CLOUD_COUNTS: Record<keyof typeof WEATHER_ICONS, number> = {
  clear: 0,
  mostlyClear: 1,
  partlyCloudy: 2,
  overcast: 3,
  fog: 0,
  drizzle: 3,
  rain: 3,
  showers: 2,
  sleet: 3,
  snow: 2,
  thunderstorm: 3,
};

const PRECIPITATION_TYPES: Partial<Record<SkyKind, Sky['precipitation']>> = {
  rain: 'rain',
  storm: 'rain',
  snow: 'snow',
};

export function getSkyPhase(forecast: Forecast, now: number): SkyPhase {
  const isNearNow = (time: string | null): boolean =>
    time !== null && Math.abs(Date.parse(time) - now) <= TWILIGHT_HALF_DURATION_MS;
  if (forecast.daily.some(({ sunrise }) => isNearNow(sunrise))) return 'dawn';
  if (forecast.daily.some(({ sunset }) => isNearNow(sunset))) return 'dusk';
  return isDaytime(forecast, now) ? 'day' : 'night';
}

export function selectSky(forecast: Forecast | undefined, now: number): Sky {
  const { name, sky, icon } = getCondition(forecast?.current.weatherCode ?? null);
  return {
    kind: sky,
    phase: forecast ? getSkyPhase(forecast, now) : 'night',
    cloudCount: icon ? CLOUD_COUNTS[icon] : 0,
    precipitation: name === 'stormsNearby' ? undefined : PRECIPITATION_TYPES[sky],
  };
}
