/** Adjusts the forecast, so that nothing beside a storm warning contradicts it. */

import { HOUR_MS } from '@Constants/durations';
import type { AlertSummary, PlaceAlert } from '@Types/alert';
import type { DailyPoint, Forecast, HourlyPoint } from '@Types/forecast';
import { selectToday } from '@Utils/Forecast/forecastSelection';
import { discardLowChance, isWet } from '@Utils/Forecast/forecastSummary';
import { getCondition, STORMS_NEARBY_CODE } from '@Utils/Forecast/weatherConditions';

import { isWarning } from './alertThreat';
import { getHazardFamily, type HazardFamily } from './hazardFamily';

const THUNDERSTORM_CODE = 95;
const STORM_FAMILIES: HazardFamily[] = ['tornado', 'thunderstorm'];

export function isStormWarning(alert: AlertSummary): boolean {
  return isWarning(alert) && STORM_FAMILIES.includes(getHazardFamily(alert.event));
}

/** Returns the latest expiry of the storm warnings that can include the place, or null. */
export function findStormWarningEndMs(alerts: PlaceAlert[]): number | null {
  const expiriesMs = alerts
    .filter((alert) => alert.relation !== 'nearby' && isStormWarning(alert))
    .map(({ expires }) => Date.parse(expires));
  return expiriesMs.length > 0 ? Math.max(...expiriesMs) : null;
}

function convertToStormCode(weatherCode: number | null): number | null {
  const { icon, sky } = getCondition(weatherCode);
  if (sky === 'storm' || sky === 'snow' || icon === 'sleet') return weatherCode;
  return sky === 'rain' ? THUNDERSTORM_CODE : STORMS_NEARBY_CODE;
}

function markStorm<Row extends HourlyPoint | DailyPoint>(row: Row): Row {
  return {
    ...row,
    weatherCode: convertToStormCode(row.weatherCode),
    precipProbPct: discardLowChance(row.precipProbPct),
  };
}

/** Marks `current`, today and each hour from `now` to `warningEndMs` as stormy, unless wintry. */
export function markStormPeriod(forecast: Forecast, now: number, warningEndMs: number): Forecast {
  const today = selectToday(forecast, now);
  const isWarned = ({ time }: HourlyPoint): boolean =>
    Date.parse(time) + HOUR_MS > now && Date.parse(time) < warningEndMs;
  return {
    ...forecast,
    current: { ...forecast.current, weatherCode: convertToStormCode(forecast.current.weatherCode) },
    hourly: forecast.hourly.map((hour) => (isWarned(hour) ? markStorm(hour) : hour)),
    daily: forecast.daily.map((day) => (day === today ? markStorm(day) : day)),
  };
}

/** Marks the rows before `warningEndMs` as storms: with `hasRadarOnset`, only the wet ones, if any. */
export function markStormRows(
  rows: HourlyPoint[],
  warningEndMs: number | null,
  hasRadarOnset: boolean,
): HourlyPoint[] {
  if (warningEndMs === null) return rows;
  const warnedRows = rows.filter(({ time }) => Date.parse(time) < warningEndMs);
  const stormRows = hasRadarOnset && warnedRows.some(isWet) ? warnedRows.filter(isWet) : warnedRows;
  return rows.map((row) =>
    stormRows.includes(row) ? { ...row, weatherCode: THUNDERSTORM_CODE } : row,
  );
}
