import type { LimitName, MapStation, PersonalLimits } from '@Types/aviation';
import {
  getObservationRange,
  listExceededLimits,
  selectLimits,
} from '@Utils/Aviation/personalLimits';

/** The map has no runways, so only a variable wind can exceed the crosswind limit. */
export function listStationLimits(
  station: MapStation,
  personalLimits: PersonalLimits,
  now: number,
): LimitName[] {
  const limits = selectLimits(
    personalLimits,
    station,
    getObservationRange(station.observedAt, now),
  );
  return listExceededLimits(station, limits, null);
}
