import { HOUR_MS } from '@Constants/durations';
import type { FlightPlan } from '@Types/aviation';
import { getWallTime } from '@Utils/timeZones';

const DEPARTURE_HOUR_COUNT = 24;

/** Equal for plans that differ only in their departure time. */
export function getPlanKey({ stationIds, altitudeFt, airspeedKt }: FlightPlan): string {
  return [...stationIds, altitudeFt, airspeedKt].join();
}

export function formatRouteName({ stationIds }: FlightPlan): string {
  return stationIds.join(' → ');
}

/** Returns the start of the wall-clock hour, which differs from UTC's in some zones. */
export function getHourStart(time: number, timeZone: string): number {
  return time - (getWallTime(time, timeZone).getTime() % HOUR_MS);
}

/** Returns the next 24 times after `now` that are a whole number of hours from `anchorTime`. */
export function listDepartureTimes(now: number, anchorTime: number): number[] {
  const firstTime = anchorTime + (Math.floor((now - anchorTime) / HOUR_MS) + 1) * HOUR_MS;
  return Array.from({ length: DEPARTURE_HOUR_COUNT }, (_, index) => firstTime + index * HOUR_MS);
}
