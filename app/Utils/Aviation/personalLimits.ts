import { LIMIT_NAMES } from '@Constants/aviation';
import { HOUR_MS } from '@Constants/durations';
import type {
  Conditions,
  LimitName,
  Limits,
  PersonalLimits,
  StationRunways,
} from '@Types/aviation';
import type { Coordinates } from '@Types/place';

import { isNight } from './darkness';
import { isObservationStale } from './flightCategory';
import { findMinCeilingFt } from './minCeiling';
import { computeRunwayWind, type WindValues } from './runwayWind';
import type { TimeRange } from './tafTimeline';

export interface LimitedConditions {
  ceilingFt: number | null;
  /** False if the ceiling can be lower than `ceilingFt`, or can exist although that is null. */
  isCeilingKnown?: boolean;
  cloudLayers?: Conditions['cloudLayers'];
  visibility: Pick<NonNullable<Conditions['visibility']>, 'distanceSm' | 'bound'> | null;
  wind: WindValues | null;
}

interface LimitContext {
  limits: Limits;
  runways: StationRunways | null;
}

export interface LimitResult {
  exceededNames: LimitName[];
  /** The limits that an unknown value, or one stated only as a bound, can exceed. */
  uncheckedNames: LimitName[];
}

const isMinimum = (name: LimitName): boolean => name === 'ceiling' || name === 'visibility';

function selectStricterLimits({ day, night }: PersonalLimits): Limits {
  const limits: Limits = {};
  for (const name of LIMIT_NAMES) {
    const values = [day[name], night[name]].filter((value) => value !== undefined);
    if (values.length > 0)
      limits[name] = isMinimum(name) ? Math.max(...values) : Math.min(...values);
  }
  return limits;
}

/**
 * An unset night limit takes the day's value. The stricter limits apply when `range` has both day
 * and night, and when `position` is unknown.
 */
export function selectLimits(
  personalLimits: PersonalLimits,
  position: Coordinates | null,
  { start, end }: TimeRange,
): Limits {
  if (!position) return selectStricterLimits(personalLimits);
  const isNightAtEnd = isNight(position, end);
  for (let time = start; time < end; time += HOUR_MS) {
    if (isNight(position, time) !== isNightAtEnd) return selectStricterLimits(personalLimits);
  }
  const { day, night } = personalLimits;
  if (!isNightAtEnd) return day;
  return Object.fromEntries(LIMIT_NAMES.map((name) => [name, night[name] ?? day[name]]));
}

/** A current observation applies until `now`, so the night limits apply to it after dusk. */
export function getObservationRange(observedAt: string | null, now: number): TimeRange {
  const start = observedAt ? Date.parse(observedAt) : now;
  return { start, end: isObservationStale(observedAt, now) ? start : now };
}

/** Returns the value that limit `name` is compared with, or null if it is unknown or unlimited. */
export function getLimitedValue(
  name: LimitName,
  { ceilingFt, visibility, wind }: LimitedConditions,
  runways: StationRunways | null,
): number | null {
  if (name === 'ceiling') return ceilingFt;
  if (name === 'visibility') {
    return visibility && visibility.bound !== 'above' ? visibility.distanceSm : null;
  }
  if (name === 'crosswind') return computeRunwayWind(wind, runways)?.maxCrosswindKt ?? null;
  // A steady wind above the gust limit also exceeds it.
  const speedKt = (name === 'gust' ? wind?.gustKt : null) ?? wind?.speedKt ?? null;
  return speedKt === null ? null : Math.round(speedKt);
}

export function exceedsLimit(name: LimitName, value: number | null, limits: Limits): boolean {
  const limit = limits[name];
  if (limit === undefined || value === null) return false;
  return isMinimum(name) ? value < limit : value > limit;
}

function isLimitExceeded(
  name: LimitName,
  conditions: LimitedConditions,
  { limits, runways }: LimitContext,
): boolean {
  const value = getLimitedValue(name, conditions, runways);
  // M1SM is less than a limit of 1 sm.
  const isUpperBound = name === 'visibility' && conditions.visibility?.bound === 'below';
  return exceedsLimit(name, value, limits) || (isUpperBound && value === limits[name]);
}

/** Returns the worst value for limit `name` that `conditions` do not rule out. */
function getWorstCaseValue(
  name: LimitName,
  conditions: LimitedConditions,
  runways: StationRunways | null,
): number {
  const { ceilingFt, isCeilingKnown = true, cloudLayers = [], visibility } = conditions;
  if (name === 'ceiling') {
    return isCeilingKnown ? (ceilingFt ?? findMinCeilingFt(cloudLayers) ?? Infinity) : 0;
  }
  if (name === 'visibility') {
    return visibility && visibility.bound !== 'below' ? visibility.distanceSm : 0;
  }
  // The peak speed is the upper bound of the steady wind and of the crosswind on any runway.
  const peakKt = getLimitedValue('gust', conditions, runways) ?? Infinity;
  return getLimitedValue(name, conditions, runways) ?? peakKt;
}

function canExceedLimit(
  name: LimitName,
  conditions: LimitedConditions,
  { limits, runways }: LimitContext,
): boolean {
  if (limits[name] === undefined) return false;
  return exceedsLimit(name, getWorstCaseValue(name, conditions, runways), limits);
}

export function evaluateLimits(conditions: LimitedConditions, context: LimitContext): LimitResult {
  const exceededNames = LIMIT_NAMES.filter((name) => isLimitExceeded(name, conditions, context));
  const uncheckedNames = LIMIT_NAMES.filter(
    (name) => !exceededNames.includes(name) && canExceedLimit(name, conditions, context),
  );
  return { exceededNames, uncheckedNames };
}
