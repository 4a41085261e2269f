import type { MapStation, PersonalLimits } from '@Types/aviation';
import {
  evaluateLimits,
  getObservationRange,
  type LimitResult,
  selectLimits,
} from '@Utils/Aviation/personalLimits';

/**
 * Runways cost one provider call per station, so the map loads none. The crosswind limit is
 * therefore unchecked wherever the peak wind exceeds it.
 */
export function evaluateStationLimits(
  station: MapStation,
  personalLimits: PersonalLimits,
  now: number,
): LimitResult {
  const range = getObservationRange(station.observedAt, now);
  return evaluateLimits(station, {
    limits: selectLimits(personalLimits, station, range),
    runways: null,
  });
}
