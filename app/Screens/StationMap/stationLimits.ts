import type { LimitName, MapStation, PersonalLimits } from '@Types/aviation';
import { listExceededLimits, selectLimits } from '@Utils/Aviation/personalLimits';

/** The map has no runways, so only a variable wind can exceed the crosswind limit. */
export function listStationLimits(
  station: MapStation,
  personalLimits: PersonalLimits,
): LimitName[] {
  const time = Date.parse(station.observedAt);
  const limits = selectLimits(personalLimits, station, { start: time, end: time });
  return listExceededLimits(station, limits, null);
}
