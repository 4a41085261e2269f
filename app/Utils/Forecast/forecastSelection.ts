/** Selects rows relative to `now`, because a cached forecast can start in the past. */

import { HOUR_MS } from '@Constants/durations';
import type { DailyPoint, Forecast, HourlyPoint } from '@Types/forecast';
import { getLocalDate } from '@Utils/timeZones';

import { isWet } from './forecastSummary';

export function isCurrentHour(hour: { time: string }, now: number): boolean {
  const elapsedMs = now - Date.parse(hour.time);
  return elapsedMs >= 0 && elapsedMs < HOUR_MS;
}

/** Starts with the hour that contains `now`. */
export function selectUpcomingHours(forecast: Forecast, now: number, count: number): HourlyPoint[] {
  return (
    forecast.hourly
      .filter((hour) => Date.parse(hour.time) + HOUR_MS > now)
      .slice(0, count)
      // The sun can have risen or set since the current hour began.
      .map((hour) =>
        isCurrentHour(hour, now) ? { ...hour, isDay: isDaytime(forecast, now) } : hour,
      )
  );
}

/**
 * Returns `hourCount` hours and the point that closes the last. The hour that contains the current
 * estimate takes its temperatures and, unless wet, its code, so that "Now" agrees with `current`.
 */
export function selectChartHours(
  forecast: Forecast,
  now: number,
  hourCount: number,
): HourlyPoint[] {
  const { time, tempC, feelsLikeC, weatherCode } = forecast.current;
  return selectUpcomingHours(forecast, now, hourCount + 1).map((hour) => {
    if (tempC === null || !isCurrentHour(hour, Date.parse(time))) return hour;
    return {
      ...hour,
      tempC,
      feelsLikeC,
      weatherCode: isWet(hour) ? hour.weatherCode : weatherCode,
    };
  });
}

export function groupHoursByDate({
  hourly,
  timeZone,
}: Forecast): Partial<Record<string, HourlyPoint[]>> {
  const hoursByDate: Partial<Record<string, HourlyPoint[]>> = {};
  for (const hour of hourly) (hoursByDate[getLocalDate(hour.time, timeZone)] ??= []).push(hour);
  return hoursByDate;
}

export function selectHoursOfDate(forecast: Forecast, date: string): HourlyPoint[] {
  return groupHoursByDate(forecast)[date] ?? [];
}

export function selectUpcomingDays(forecast: Forecast, now: number, count: number): DailyPoint[] {
  const today = getLocalDate(now, forecast.timeZone);
  return forecast.daily.filter((day) => day.date >= today).slice(0, count);
}

export function isForecastExpired(forecast: Forecast, now: number): boolean {
  return selectUpcomingDays(forecast, now, 1).length === 0;
}

export function selectToday(forecast: Forecast, now: number): DailyPoint | undefined {
  const today = getLocalDate(now, forecast.timeZone);
  return forecast.daily.find((day) => day.date === today);
}

/** `current.isDay` describes the time of the fetch, so it applies only to that hour. */
export function isDaytime(forecast: Forecast, now: number): boolean {
  const hour = forecast.hourly.find((candidate) => isCurrentHour(candidate, now));
  const isEstimateCurrent = !hour || isCurrentHour(hour, Date.parse(forecast.current.time));
  return (isEstimateCurrent ? forecast.current.isDay : hour.isDay) ?? true;
}
