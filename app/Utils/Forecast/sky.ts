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
}

/** Dawn and dusk last this long on each side of sunrise and sunset. */
const TWILIGHT_HALF_DURATION_MS = 40 * MINUTE_MS;

const WEATHER_BY_ICON: Record<keyof typeof WEATHER_ICONS, Omit<Sky, 'phase'>> = {
  clear: { kind: 'clear', cloudCount: 0 },
  mostlyClear: { kind: 'clear', cloudCount: 1 },
  partlyCloudy: { kind: 'clear', cloudCount: 2 },
  overcast: { kind: 'cloudy', cloudCount: 3 },
  fog: { kind: 'fog', cloudCount: 0 },
  drizzle: { kind: 'rain', cloudCount: 3 },
  rain: { kind: 'rain', cloudCount: 3 },
  showers: { kind: 'rain', cloudCount: 2 },
  sleet: { kind: 'rain', cloudCount: 3 },
  snow: { kind: 'snow', cloudCount: 2 },
  thunderstorm: { kind: 'storm', cloudCount: 3 },
};

/** A plain gradient, which does not suggest fair weather. */
const UNKNOWN_WEATHER = { kind: 'cloudy', cloudCount: 0 } as const;

function getSkyPhase(forecast: Forecast, now: number): SkyPhase {
  const isNearNow = (time: string | null): boolean =>
    time !== null && Math.abs(Date.parse(time) - now) <= TWILIGHT_HALF_DURATION_MS;
  if (forecast.daily.some(({ sunrise }) => isNearNow(sunrise))) return 'dawn';
  if (forecast.daily.some(({ sunset }) => isNearNow(sunset))) return 'dusk';
  return isDaytime(forecast, now) ? 'day' : 'night';
}

export function selectSky(forecast: Forecast | undefined, now: number): Sky {
  if (!forecast) return { ...UNKNOWN_WEATHER, phase: 'night' };
  const { icon } = getCondition(forecast.current.weatherCode);
  return { ...(icon ? WEATHER_BY_ICON[icon] : UNKNOWN_WEATHER), phase: getSkyPhase(forecast, now) };
}
