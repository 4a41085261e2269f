import { HOUR_MS } from '@Constants/durations';
import type { AviationReport, FlightCategory, ReportGroup, TafPeriod } from '@Types/aviation';

import { findWorstCategory } from './flightCategory';

export interface TimeRange {
  start: number;
  end: number;
}

export interface TimelineSegment extends TimeRange {
  category: FlightCategory;
}

export interface Timeline extends TimeRange {
  /** Covers the whole timeline. */
  prevailing: TimelineSegment[];
  /** TEMPO and PROB conditions. Where they overlap, the worst one is kept. */
  temporary: TimelineSegment[];
}

export type TafStatus = 'valid' | 'expired' | 'cancelled' | 'nil' | 'noValidity';

export function getTafStatus(taf: AviationReport, now: number): TafStatus {
  if (taf.isCancelled) return 'cancelled';
  if (taf.isNil) return 'nil';
  const [validity] = createSegments(taf.validFrom, taf.validTo, 'Unknown');
  if (!validity) return 'noValidity';
  return validity.end <= now ? 'expired' : 'valid';
}

/** Every part of a split TEMPO or PROB period has the groups of its first part. */
export function listPeriodGroups(taf: AviationReport, period: TafPeriod): ReportGroup[] {
  const index = period.continuedPeriodIndex ?? taf.periods.indexOf(period);
  return taf.groups.filter(({ periodIndex }) => periodIndex === index);
}

export function isPrevailing({ changeIndicator }: TafPeriod): boolean {
  return ['BASE', 'FM', 'BECMG'].includes(changeIndicator);
}

/** A prevailing period is empty when a change replaces it at its start. */
function hasOrderedTimes({ validFrom, validTo }: TafPeriod): boolean {
  return validFrom !== null && validTo !== null && Date.parse(validFrom) <= Date.parse(validTo);
}

/** Returns false when the times of a period, or one of its groups, were not decoded. */
export function isTafComplete({ groups, periods }: AviationReport): boolean {
  const hasUndecodedGroup = groups.some(
    ({ periodIndex, decodedText }) => periodIndex !== null && decodedText === null,
  );
  return periods.every(hasOrderedTimes) && !hasUndecodedGroup;
}

/** Returns one segment, or none when the times are missing or not in order. */
function createSegments(
  from: string | null,
  to: string | null,
  category: FlightCategory,
): TimelineSegment[] {
  if (from === null || to === null || Date.parse(from) >= Date.parse(to)) return [];
  return [{ start: Date.parse(from), end: Date.parse(to), category }];
}

/** A BECMG change can happen at any time in its transition, so the previous period overlaps it. */
export function createPeriodSegments(
  { periods }: AviationReport,
  period: TafPeriod,
): TimelineSegment[] {
  const laterPeriods = periods.slice(periods.indexOf(period) + 1);
  const successor = isPrevailing(period) ? laterPeriods.find(isPrevailing) : undefined;
  return createSegments(
    period.validFrom,
    successor?.transitionEnd ?? period.validTo,
    period.category,
  );
}

/** Returns ordered segments without overlap. A gap takes `gapCategory`, or is omitted. */
function flattenSegments(
  segments: TimelineSegment[],
  range: TimeRange,
  gapCategory?: FlightCategory,
): TimelineSegment[] {
  const boundaries = [...new Set([range, ...segments].flatMap(({ start, end }) => [start, end]))]
    .filter((time) => time > range.start && time <= range.end)
    .sort((first, second) => first - second);
  const result: TimelineSegment[] = [];
  boundaries.forEach((end, index) => {
    const start = boundaries[index - 1] ?? range.start;
    const categories = segments
      .filter((segment) => segment.start < end && segment.end > start)
      .map((segment) => segment.category);
    const category = findWorstCategory(categories) ?? gapCategory;
    const previous = result[result.length - 1];
    if (previous?.end === start && previous.category === category) previous.end = end;
    else if (category) result.push({ start, end, category });
  });
  return result;
}

/** Returns the categories from the current hour to the end of the TAF, or null without any. */
export function buildTafTimeline(taf: AviationReport, now: number): Timeline | null {
  const [validity] = createSegments(taf.validFrom, taf.validTo, 'Unknown');
  if (!validity || getTafStatus(taf, now) !== 'valid') return null;
  const range = { start: Math.max(validity.start, now - (now % HOUR_MS)), end: validity.end };
  const listSegments = (periods: TafPeriod[]): TimelineSegment[] =>
    periods.flatMap((period) => createPeriodSegments(taf, period));
  const prevailingSegments = listSegments(taf.periods.filter(isPrevailing));
  const temporarySegments = listSegments(taf.periods.filter((period) => !isPrevailing(period)));
  return {
    ...range,
    prevailing: flattenSegments(prevailingSegments, range, 'Unknown'),
    temporary: flattenSegments(temporarySegments, range),
  };
}
