import { isWithinMaxAge } from '@Api/Client/serverQuery';
import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type { Units } from '@Constants/units';
import type { SkyPhase } from '@Constants/weatherColors';
import { i18n } from '@Locales/i18n';
import type { CurrentObs, Forecast } from '@Types/forecast';
import { isCurrentHour, isDaytime, selectToday } from '@Utils/Forecast/forecastSelection';
import { getSkyPhase } from '@Utils/Forecast/sky';
import { formatCondition } from '@Utils/Forecast/weatherConditions';
import { formatDayAndTime } from '@Utils/timeFormat';
import { formatPercent, formatTemperature, formatWindSpeed } from '@Utils/unitFormat';

/** Longer than two update periods plus the server's cache time, so one late update is not marked. */
const STALE_AGE_MS = 90 * MINUTE_MS;

export interface WeatherSummary {
  weatherCode: number | null;
  isDay: boolean;
  skyPhase: SkyPhase;
  temperature: string;
  condition: string;
  highAndLow: string;
  details: string[];
}

export interface UpdateSummary {
  text: string;
  isStale: boolean;
}

function formatDetails({ feelsLikeC, windKt, humidityPct }: CurrentObs, units: Units): string[] {
  return [
    i18n.t('weather:feelsLike', { temperature: formatTemperature(feelsLikeC, units) }),
    i18n.t('widgets:wind', { speed: formatWindSpeed(windKt, units) }),
    i18n.t('widgets:humidity', { percent: formatPercent(humidityPct) }),
  ];
}

/** After an hour, the hourly row of `now` replaces `current`. Returns null if there is none. */
export function summarizeWeather(
  forecast: Forecast,
  now: number,
  units: Units,
): WeatherSummary | null {
  const { current, hourly } = forecast;
  const isCurrentValid = Math.abs(now - Date.parse(current.time)) < HOUR_MS;
  const conditions = isCurrentValid ? current : hourly.find((hour) => isCurrentHour(hour, now));
  if (!conditions) return null;

  const today = selectToday(forecast, now);
  return {
    weatherCode: conditions.weatherCode,
    isDay: isDaytime(forecast, now),
    skyPhase: getSkyPhase(forecast, now),
    temperature: formatTemperature(conditions.tempC, units),
    condition: formatCondition(conditions.weatherCode),
    highAndLow: i18n.t('weather:highAndLow', {
      high: formatTemperature(today?.maxC ?? null, units),
      low: formatTemperature(today?.minC ?? null, units),
    }),
    details: isCurrentValid ? formatDetails(current, units) : [],
  };
}

export function summarizeUpdate(forecast: Forecast, now: number, units: Units): UpdateSummary {
  const isStale = !isWithinMaxAge(forecast, STALE_AGE_MS, now);
  const format = { timeZone: forecast.timeZone, hourCycle: units.time };
  const time = formatDayAndTime(forecast.fetchedAt, now, format);
  return { isStale, text: i18n.t(isStale ? 'widgets:states.old' : 'states.updated', { time }) };
}
