import { LIMIT_NAMES } from '@Constants/aviation';
import type {
  Conditions,
  FlightCategory,
  LimitName,
  Limits,
  PersonalLimits,
  RouteStation,
} from '@Types/aviation';
import {
  type HazardCode,
  listObservedHazards,
  listPeriodHazards,
} from '@Utils/Aviation/aviationHazards';
import { isNight } from '@Utils/Aviation/darkness';
import { findWorstCategory, isObservationStale } from '@Utils/Aviation/flightCategory';
import { exceedsLimit, getLimitedValue, selectLimits } from '@Utils/Aviation/personalLimits';
import { listPeriodsAt } from '@Utils/Aviation/tafChanges';
import { getTafStatus, isPrevailing, isTafComplete } from '@Utils/Aviation/tafTimeline';

export type StationRole = 'airport' | 'destination' | 'nearby';

type TafGap = 'missing' | 'expired' | 'cancelled' | 'notCovered' | 'incomplete';

/** `causes` are the forecast periods and observation that have the condition. */
export type StationFinding =
  | { type: 'hazard'; code: HazardCode; causes: Conditions[] }
  | { type: 'limit'; name: LimitName; limit: number; causes: Conditions[] }
  | { type: 'category'; causes: Conditions[] }
  | { type: 'tafGap'; gap: TafGap }
  | { type: 'crosswindUnknown' | 'darkArrival' };

export interface StationItem {
  type: 'station';
  station: RouteStation;
  role: StationRole;
  distanceNm: number;
  time: number;
  /** The TAF's periods at `time`, then the METAR if it is still current then. */
  conditions: Conditions[];
  /** The worst of `conditions`. */
  category: FlightCategory;
  findings: StationFinding[];
}

function listConditions({ metar, taf }: RouteStation, time: number): Conditions[] {
  const periods = taf && getTafStatus(taf, time) === 'valid' ? listPeriodsAt(taf, time) : [];
  return metar?.observedAt && !isObservationStale(metar.observedAt, time)
    ? [...periods, metar]
    : periods;
}

function findTafGap({ taf }: RouteStation, time: number): TafGap | undefined {
  if (!taf || taf.isNil) return 'missing';
  const status = getTafStatus(taf, time);
  if (status === 'expired' || status === 'cancelled') return status;
  if (status !== 'valid' || !listPeriodsAt(taf, time).some(isPrevailing)) return 'notCovered';
  return isTafComplete(taf) ? undefined : 'incomplete';
}

function listHazardFindings({ taf }: RouteStation, conditions: Conditions[]): StationFinding[] {
  function listCodes(entry: Conditions): HazardCode[] {
    if ('raw' in entry) return listObservedHazards(entry);
    return taf ? listPeriodHazards(taf, entry) : [];
  }
  return [...new Set(conditions.flatMap(listCodes))].map((code) => ({
    type: 'hazard',
    code,
    causes: conditions.filter((entry) => listCodes(entry).includes(code)),
  }));
}

function listValueFindings(
  { runways }: RouteStation,
  conditions: Conditions[],
  limits: Limits,
): StationFinding[] {
  const isExceeded = (name: LimitName, entry: Conditions): boolean =>
    exceedsLimit(name, getLimitedValue(name, entry, runways), limits);
  const findings: StationFinding[] = [];
  // IFR is a finding of its own unless a limit finding already states its ceiling or visibility.
  const categoryCauses = conditions.filter(
    (entry) =>
      !['VFR', 'MVFR'].includes(entry.category) &&
      !isExceeded('ceiling', entry) &&
      !isExceeded('visibility', entry),
  );
  if (categoryCauses.length > 0) findings.push({ type: 'category', causes: categoryCauses });
  for (const name of LIMIT_NAMES) {
    const limit = limits[name];
    const causes = conditions.filter((entry) => isExceeded(name, entry));
    if (limit !== undefined && causes.length > 0)
      findings.push({ type: 'limit', name, limit, causes });
  }
  return findings;
}

export function buildStationItem(
  station: RouteStation,
  { role, time }: { role: StationRole; time: number },
  personalLimits: PersonalLimits,
): StationItem {
  const conditions = listConditions(station, time);
  const limits = selectLimits(personalLimits, station, { start: time, end: time });
  const findings = [
    ...listHazardFindings(station, conditions),
    ...listValueFindings(station, conditions, limits),
  ];
  const canExceedCrosswind = conditions.some(
    (entry) =>
      getLimitedValue('crosswind', entry, station.runways) === null &&
      exceedsLimit('crosswind', getLimitedValue('gust', entry, null) ?? Infinity, limits),
  );
  const gap = findTafGap(station, time);
  if (canExceedCrosswind && role !== 'nearby') findings.push({ type: 'crosswindUnknown' });
  // Most stations along a route never issue a TAF.
  if (gap && (station.taf || role !== 'nearby')) findings.push({ type: 'tafGap', gap });
  if (role === 'destination' && isNight(station, time)) findings.push({ type: 'darkArrival' });

  const category = findWorstCategory(conditions.map((entry) => entry.category)) ?? 'Unknown';
  return {
    type: 'station',
    station,
    role,
    distanceNm: station.distanceNm,
    time,
    conditions,
    category,
    findings,
  };
}
