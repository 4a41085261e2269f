import { HOUR_MS } from '@Constants/durations';
import type {
  Conditions,
  FlightCategory,
  LimitName,
  PersonalLimits,
  RouteStation,
} from '@Types/aviation';
import { isNight } from '@Utils/Aviation/darkness';
import { findWorstCategory, isObservationStale } from '@Utils/Aviation/flightCategory';
import { evaluateLimits, selectLimits } from '@Utils/Aviation/personalLimits';
import { listChangeTimes, listPeriodsAt } from '@Utils/Aviation/tafChanges';
import { getTafStatus, isPrevailing, isTafComplete } from '@Utils/Aviation/tafTimeline';

import { type ConditionFinding, getFindingKey, listConditionFindings } from './conditionFindings';

/** Estimated times omit taxi, climb and approach, so a flight usually arrives later. */
const ARRIVAL_MARGIN_MS = HOUR_MS;

export type StationRole = 'airport' | 'destination' | 'nearby';

type TafGap = 'missing' | 'expired' | 'cancelled' | 'notCovered' | 'incomplete';

interface StationPassage {
  role: StationRole;
  time: number;
  /** The cruise altitude, above sea level. */
  altitudeFt: number;
}

export type StationFinding =
  | ConditionFinding
  | { type: 'later'; time: number; finding: ConditionFinding }
  | { type: 'tafGap'; gap: TafGap }
  | { type: 'uncheckedLimits'; names: LimitName[] }
  | { type: 'darkArrival' };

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

/** Temporary periods alone leave the conditions between them unknown. */
function computeCategory(conditions: Conditions[]): FlightCategory {
  const categories = conditions.map(({ category }) => category);
  if (!conditions.some((entry) => 'raw' in entry || isPrevailing(entry)))
    categories.push('Unknown');
  return findWorstCategory(categories) ?? 'Unknown';
}

function findTafGap({ taf }: RouteStation, time: number): TafGap | undefined {
  if (!taf || taf.isNil) return 'missing';
  const status = getTafStatus(taf, time);
  if (status === 'expired' || status === 'cancelled') return status;
  if (status !== 'valid' || !listPeriodsAt(taf, time).some(isPrevailing)) return 'notCovered';
  return isTafComplete(taf) ? undefined : 'incomplete';
}

/** Returns the findings that start within ARRIVAL_MARGIN_MS after `time`. */
function listLaterFindings(
  station: RouteStation,
  { time, altitudeFt }: StationPassage,
  personalLimits: PersonalLimits,
): StationFinding[] {
  const { taf } = station;
  if (!taf || getTafStatus(taf, time) !== 'valid') return [];
  function listFindingsAt(start: number): ConditionFinding[] {
    const limits = selectLimits(personalLimits, station, { start, end: start });
    return listConditionFindings(station, listConditions(station, start), { limits, altitudeFt });
  }
  const knownKeys = new Set(listFindingsAt(time).map(getFindingKey));
  const findings: StationFinding[] = [];
  for (const start of listChangeTimes(taf, { start: time, end: time + ARRIVAL_MARGIN_MS })) {
    for (const finding of listFindingsAt(start)) {
      const key = getFindingKey(finding);
      if (!knownKeys.has(key)) findings.push({ type: 'later', time: start, finding });
      knownKeys.add(key);
    }
  }
  return findings;
}

export function buildStationItem(
  station: RouteStation,
  passage: StationPassage,
  personalLimits: PersonalLimits,
): StationItem {
  const { role, time, altitudeFt } = passage;
  const conditions = listConditions(station, time);
  const limits = selectLimits(personalLimits, station, { start: time, end: time });
  const conditionFindings = listConditionFindings(station, conditions, { limits, altitudeFt });
  const findings: StationFinding[] = [...conditionFindings];
  if (role !== 'nearby' && station.distanceNm > 0) {
    findings.push(...listLaterFindings(station, passage, personalLimits));
  }
  const findingKeys = conditionFindings.map(getFindingKey);
  const uncheckedNames = conditions
    .flatMap((entry) => evaluateLimits(entry, { limits, runways: station.runways }).uncheckedNames)
    .filter((name) => !findingKeys.includes(name))
    .filter((name) => role !== 'nearby' || name !== 'crosswind');
  const gap = findTafGap(station, time);
  if (uncheckedNames.length > 0) {
    findings.push({ type: 'uncheckedLimits', names: [...new Set(uncheckedNames)] });
  }
  // Most stations along a route never issue a TAF.
  if (gap && (station.taf || role !== 'nearby')) findings.push({ type: 'tafGap', gap });
  if (role === 'destination' && isNight(station, time)) findings.push({ type: 'darkArrival' });

  return {
    type: 'station',
    station,
    role,
    distanceNm: station.distanceNm,
    time,
    conditions,
    category: computeCategory(conditions),
    findings,
  };
}
