import { HOUR_MS } from '@Constants/durations';
import type { CurrentObs, Forecast } from '@Types/forecast';
import { computeDewPointC } from '@Utils/humidity';

import { isCurrentHour } from './forecastSelection';

const MAX_ESTIMATE_AGE_MS = HOUR_MS;
const PRESSURE_TREND_DURATION_MS = 3 * HOUR_MS;

function findPressureHpa({ pressureSeries }: Forecast, timeMs: number): number | null {
  return pressureSeries.find((hour) => isCurrentHour(hour, timeMs))?.pressureHpa ?? null;
}

function buildCurrentFromHourly(forecast: Forecast, now: number): CurrentObs {
  const hour = forecast.hourly.find((candidate) => isCurrentHour(candidate, now));
  const pressureHpa = findPressureHpa(forecast, now);
  const earlierPressureHpa = findPressureHpa(forecast, now - PRESSURE_TREND_DURATION_MS);
  return {
    time: hour?.time ?? new Date(now).toISOString(),
    source: forecast.source,
    tempC: hour?.tempC ?? null,
    feelsLikeC: hour?.feelsLikeC ?? null,
    dewPointC: hour ? computeDewPointC(hour.tempC, hour.humidityPct) : null,
    humidityPct: hour?.humidityPct ?? null,
    windKt: hour?.windKt ?? null,
    windDirDeg: hour?.windDirDeg ?? null,
    gustKt: hour?.gustKt ?? null,
    uvIndex: hour?.uvIndex ?? null,
    cloudPct: hour?.cloudPct ?? null,
    weatherCode: hour?.weatherCode ?? null,
    isDay: hour?.isDay ?? null,
    pressureHpa,
    pressureChangeHpa: pressureHpa && earlierPressureHpa ? pressureHpa - earlierPressureHpa : null,
    visibilityM: null,
    yesterdayTempC: null,
  };
}

/** Replaces a `current` older than `MAX_ESTIMATE_AGE_MS` with the hourly values for `now`. */
export function advanceCurrentConditions(forecast: Forecast, now: number): Forecast {
  const ageMs = now - Date.parse(forecast.current.time);
  if (ageMs <= MAX_ESTIMATE_AGE_MS) return forecast;
  return { ...forecast, current: buildCurrentFromHourly(forecast, now) };
}

/** True after `advanceCurrentConditions` has replaced the estimate, which precedes `fetchedAt`. */
export function isCurrentFromHourly({ current, fetchedAt }: Forecast): boolean {
  return Date.parse(current.time) > Date.parse(fetchedAt);
}
