/** Adjusts the forecast, so that nothing beside a storm warning contradicts it. */

import type { PlaceAlert } from '@Types/alert';
import type { Forecast, HourlyPoint } from '@Types/forecast';
import { isCurrentHour } from '@Utils/Forecast/forecastSelection';
import { isWet } from '@Utils/Forecast/forecastSummary';
import { getCondition, STORMS_NEARBY_CODE } from '@Utils/Forecast/weatherConditions';

import { isWarning } from './alertThreat';
import { getHazardFamily, type HazardFamily } from './hazardFamily';

const THUNDERSTORM_CODE = 95;
const STORM_FAMILIES: HazardFamily[] = ['tornado', 'thunderstorm'];

/** Returns the latest expiry of the storm warnings that can include the place, or null. */
export function findStormWarningEndMs(alerts: PlaceAlert[]): number | null {
  const expiriesMs = alerts
    .filter((alert) => alert.relation !== 'nearby' && isWarning(alert))
    .filter(({ event }) => STORM_FAMILIES.includes(getHazardFamily(event)))
    .map(({ expires }) => Date.parse(expires));
  return expiriesMs.length > 0 ? Math.max(...expiriesMs) : null;
}

function convertToStormCode(weatherCode: number | null): number | null {
  const { icon, sky } = getCondition(weatherCode);
  if (sky === 'storm' || sky === 'snow' || icon === 'sleet') return weatherCode;
  return sky === 'rain' ? THUNDERSTORM_CODE : STORMS_NEARBY_CODE;
}

/** Replaces the present weather, unless it is already a storm or wintry precipitation. */
export function markCurrentStorm(forecast: Forecast, now: number): Forecast {
  const weatherCode = convertToStormCode(forecast.current.weatherCode);
  return {
    ...forecast,
    current: { ...forecast.current, weatherCode },
    hourly: forecast.hourly.map((hour) =>
      isCurrentHour(hour, now) ? { ...hour, weatherCode } : hour,
    ),
  };
}

/** Marks the wet rows before `warningEndMs` as storms, or all rows before it if none is wet. */
export function markStormRows(rows: HourlyPoint[], warningEndMs: number | null): HourlyPoint[] {
  if (warningEndMs === null) return rows;
  const warnedRows = rows.filter(({ time }) => Date.parse(time) < warningEndMs);
  const stormRows = warnedRows.some(isWet) ? warnedRows.filter(isWet) : warnedRows;
  return rows.map((row) =>
    stormRows.includes(row) ? { ...row, weatherCode: THUNDERSTORM_CODE } : row,
  );
}
