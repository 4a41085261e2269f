import { DAY_MS, MINUTE_MS } from '@Constants/durations';

/** An ISO 8601 string or milliseconds since the Unix epoch. */
export type Instant = string | number;

const DEVICE_ZONE_MAX_AGE_MS = 5000;

// On Hermes each Intl call crosses into platform code, so formatters and offsets are memoized.
const formatters = new Map<string, Intl.DateTimeFormat>();
const offsetsMs = new Map<string, number>();
const zoneLabels = new Map<string, string>();
let deviceZone: { name: string; readAtMs: number } | undefined;

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

function computeUtcOffsetMs(timeMs: number, timeZone: string): number {
  const text = getFormatter(timeZone).format(timeMs);
  const [month = 1, day, year = 0, hour = 0, minute] = text.split(/\D+/).map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  const wallTimeMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallTimeMs - Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
}

function getDayStartOffsetMs(dayIndex: number, timeZone: string): number {
  const key = `${timeZone}:${dayIndex}`;
  const offsetMs = offsetsMs.get(key) ?? computeUtcOffsetMs(dayIndex * DAY_MS, timeZone);
  offsetsMs.set(key, offsetMs);
  return offsetMs;
}

/** Returns a Date whose UTC fields are the wall-clock fields of `instant` in `timeZone`. */
export function getWallTime(instant: Instant, timeZone: string): Date {
  const timeMs = new Date(instant).getTime();
  const dayIndex = Math.floor(timeMs / DAY_MS);
  const offsetMs = getDayStartOffsetMs(dayIndex, timeZone);
  const hasTransition = offsetMs !== getDayStartOffsetMs(dayIndex + 1, timeZone);
  return new Date(timeMs + (hasTransition ? computeUtcOffsetMs(timeMs, timeZone) : offsetMs));
}

/** Returns the calendar date as YYYY-MM-DD. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return getWallTime(instant, timeZone).toISOString().slice(0, 10);
}

/** Hermes supports only `short` and `long` on Android, where `short` is always a GMT offset. */
function computeZoneLabel(date: Date, timeZone: string): string {
  const options = { timeZone, hour: 'numeric', timeZoneName: 'short' } as const;
  return new Intl.DateTimeFormat('en-US', options).format(date).replace(/^.*\s/, '');
}

/** Returns "CDT" or "GMT+1", or undefined if the device has the same UTC offset at `instant`. */
export function getZoneLabel(instant: Instant, timeZone: string): string | undefined {
  const date = new Date(instant);
  const wallTimeMs = getWallTime(instant, timeZone).getTime();
  if (wallTimeMs === getWallTime(instant, getDeviceTimeZone()).getTime()) return undefined;
  const offsetMs = wallTimeMs - date.getTime();
  const key = `${timeZone}:${offsetMs}`;
  const label = zoneLabels.get(key) ?? computeZoneLabel(date, timeZone);
  zoneLabels.set(key, label);
  return label;
}

/** Returns `timeZone`, or a fixed-offset zone if the device's zone database predates the name. */
export function resolveTimeZone(timeZone: string, utcOffsetSeconds: number): string {
  try {
    getFormatter(timeZone);
    return timeZone;
  } catch {
    // The sign of an Etc/GMT name is the opposite of its UTC offset.
    const offsetHours = Math.round(utcOffsetSeconds / 3600);
    return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
  }
}

/** On Hermes, the local time of `Date` ignores a change of the device's zone until a restart. */
export function getDeviceTimeZone(): string {
  const now = Date.now();
  if (!deviceZone || Math.abs(now - deviceZone.readAtMs) > DEVICE_ZONE_MAX_AGE_MS) {
    deviceZone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, readAtMs: now };
  }
  return deviceZone.name;
}
