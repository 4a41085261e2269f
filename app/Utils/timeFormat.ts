import { DAY_MS, HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';

import { getLocalDate, getWallTime, getZoneLabel, type Instant } from './timeZones';

export interface TimeFormat {
  timeZone: string;
  hourCycle: Units['time'];
  /** Omits the zone label, for a time whose context states the zone. */
  isZoneHidden?: boolean;
}

const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

function formatWallTime(wallTime: Date, hourCycle: Units['time'], hasMinutes: boolean): string {
  const hoursAndMinutes = wallTime.toISOString().slice(11, 16);
  if (hourCycle === 'h24') return hoursAndMinutes;
  const hour = wallTime.getUTCHours();
  const time = `${hour % 12 || 12}${hasMinutes ? hoursAndMinutes.slice(2) : ''}`;
  return i18n.t(hour < 12 ? 'time.am' : 'time.pm', { time });
}

function appendZoneLabel(time: string, instant: Instant, format: TimeFormat): string {
  const label = format.isZoneHidden ? undefined : getZoneLabel(instant, format.timeZone);
  return label === undefined ? time : `${time} ${label}`;
}

/** "3:05 PM" or "15:05", followed by the zone if its offset differs from the device's. */
export function formatTime(instant: Instant, format: TimeFormat): string {
  const time = formatWallTime(getWallTime(instant, format.timeZone), format.hourCycle, true);
  return appendZoneLabel(time, instant, format);
}

/** "3 PM" or "15:00", with the same zone label as `formatTime`. */
export function formatHour(instant: Instant, format: TimeFormat): string {
  const wallTime = getWallTime(instant, format.timeZone);
  const time = formatWallTime(wallTime, format.hourCycle, wallTime.getUTCMinutes() !== 0);
  return appendZoneLabel(time, instant, format);
}

function getWeekdayKey(date: string): (typeof WEEKDAY_KEYS)[number] {
  return WEEKDAY_KEYS[new Date(date).getUTCDay()] ?? 'sun';
}

/** "Fri", for a YYYY-MM-DD date. */
export function formatWeekday(date: string): string {
  return i18n.t(`time.weekdays.${getWeekdayKey(date)}`);
}

/** "Friday", for a YYYY-MM-DD date. */
export function formatLongWeekday(date: string): string {
  return i18n.t(`time.longWeekdays.${getWeekdayKey(date)}`);
}

/** "May 14", for a YYYY-MM-DD date. */
export function formatMonthAndDay(date: string): string {
  const utcDate = new Date(date);
  const month = i18n.t('time.months', { returnObjects: true })[utcDate.getUTCMonth()];
  return i18n.t('time.monthAndDay', { month, day: utcDate.getUTCDate() });
}

/** The time alone today, with its weekday within six days of `now`, and otherwise with its date. */
export function formatDayAndTime(instant: Instant, now: number, format: TimeFormat): string {
  const date = getLocalDate(instant, format.timeZone);
  const time = formatTime(instant, format);
  if (date === getLocalDate(now, format.timeZone)) return time;
  const isWithinWeek = Math.abs(new Date(instant).getTime() - now) < 6 * DAY_MS;
  const day = isWithinWeek ? formatWeekday(date) : formatMonthAndDay(date);
  return i18n.t('time.dayAndTime', { day, time });
}

/** "12 min ago". */
export function formatAge(instant: Instant, now: number): string {
  const ageMs = now - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) return i18n.t('time.justNow');
  if (ageMs < 2 * HOUR_MS) {
    return i18n.t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) return i18n.t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return i18n.t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}
