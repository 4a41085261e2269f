import { HOUR_MS } from '@Constants/durations';
import { i18n } from '@Locales/i18n';
import type { CurrentObs, Forecast, HourlyPoint } from '@Types/forecast';
import { formatHour, type TimeFormat } from '@Utils/timeFormat';

import { isCurrentHour, selectHoursOfDate, selectUpcomingDays } from './forecastSelection';

const MIN_PROTECTION_INDEX = 3;

/** The World Health Organization's exposure categories. */
const UV_LEVELS = [
  { name: 'extreme', minIndex: 11 },
  { name: 'veryHigh', minIndex: 8 },
  { name: 'high', minIndex: 6 },
  { name: 'moderate', minIndex: MIN_PROTECTION_INDEX },
] as const;

export function formatUvLevel(uvIndex: number): string {
  const level = UV_LEVELS.find(({ minIndex }) => Math.round(uvIndex) >= minIndex)?.name ?? 'low';
  return i18n.t(`currentDetail:uv.levels.${level}`);
}

function needsSunProtection(hour: HourlyPoint, current: CurrentObs): boolean {
  const samples = isCurrentHour(hour, Date.parse(current.time)) ? [hour, current] : [hour];
  return samples.some(
    ({ uvIndex }) => uvIndex !== null && Math.round(uvIndex) >= MIN_PROTECTION_INDEX,
  );
}

/** Names the hours that need sun protection: the rest of today's, or else tomorrow's. */
export function describeSunProtection(forecast: Forecast, now: number, format: TimeFormat): string {
  const days = selectUpcomingDays(forecast, now, 2);
  for (const [dayIndex, { date }] of days.entries()) {
    const hours = selectHoursOfDate(forecast, date).filter(
      ({ time }) => Date.parse(time) + HOUR_MS > now,
    );
    if (hours.length === 0 || hours.some(({ uvIndex }) => uvIndex === null)) break;

    const exposedHours = hours.filter((hour) => needsSunProtection(hour, forecast.current));
    const [firstHour, lastHour] = [exposedHours[0], exposedHours.at(-1)];
    if (firstHour && lastHour) {
      const todayKey = Date.parse(firstHour.time) <= now ? 'until' : 'today';
      return i18n.t(`currentDetail:uv.protection.${dayIndex === 0 ? todayKey : 'tomorrow'}`, {
        start: formatHour(firstHour.time, { ...format, isZoneHidden: true }),
        end: formatHour(Date.parse(lastHour.time) + HOUR_MS, format),
      });
    }
    if (dayIndex === 1) return i18n.t('currentDetail:uv.protection.none');
  }
  return i18n.t('currentDetail:uv.protection.unknown');
}
