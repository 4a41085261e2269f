import type { Hue } from '@Constants/colors';
import { MINUTE_MS } from '@Constants/durations';
import type { MapPolygon } from '@Services/MapService';
import type { Advisory, AircraftReportSummary, SourceStatus } from '@Types/aviation';
import { getPolygonParts } from '@Utils/Geo/geoJson';
import type { Theme } from '@Utils/theme';

import type { TimeRange } from './tafTimeline';

/** A convective SIGMET's replacement can appear this long after it expires. */
const CONVECTIVE_GRACE_MS = 10 * MINUTE_MS;
const ADVISORY_MARGIN_FT = 1000;
const REPORT_MARGIN_FT = 4000;
const PRODUCT_ORDER: Advisory['product'][] = ['convective_sigmet', 'sigmet', 'cwa', 'gairmet'];

const HAZARD_HUES: Record<Advisory['kind'], Hue> = {
  thunderstorm: 'red',
  turbulence: 'orange',
  icing: 'teal',
  low_visibility: 'purple',
  wind: 'yellow',
  volcanic_ash: 'pink',
  other: 'gray',
};

/** One advisory, or the G-AIRMET snapshots of one hazard. */
export type AdvisoryGroup = [Advisory, ...Advisory[]];

export interface SourceGap {
  source: SourceStatus;
  /** False means that the source failed, or is outdated or incomplete. */
  isBeyondCoverage: boolean;
}

export function isValidDuring(advisory: Advisory, { start, end }: TimeRange): boolean {
  const graceMs = advisory.product === 'convective_sigmet' ? CONVECTIVE_GRACE_MS : 0;
  return Date.parse(advisory.validFrom) <= end && start < Date.parse(advisory.validTo) + graceMs;
}

export function isAdvisoryAtAltitude(advisory: Advisory, altitudeFt: number): boolean {
  const { baseFt, topFt, hasThunderstorms, isTopLowerBound } = advisory;
  const isBelow = baseFt !== null && altitudeFt < baseFt - ADVISORY_MARGIN_FT;
  const isAbove = topFt !== null && !isTopLowerBound && altitudeFt > topFt + ADVISORY_MARGIN_FT;
  return hasThunderstorms || !(isBelow || isAbove);
}

export function isReportAtAltitude(report: AircraftReportSummary, altitudeFt: number): boolean {
  if (report.hasThunderstorms || report.altitudeFt === null) return true;
  return Math.abs(report.altitudeFt - altitudeFt) <= REPORT_MARGIN_FT;
}

/** Returns the most severe product first. */
export function groupAdvisories(advisories: Advisory[]): AdvisoryGroup[] {
  const groups = new Map<string, AdvisoryGroup>();
  for (const advisory of advisories) {
    const key = advisory.product === 'gairmet' ? advisory.description : advisory.id;
    const group = groups.get(key);
    groups.set(key, group ? [...group, advisory] : [advisory]);
  }
  const getRank = ([{ product }]: AdvisoryGroup): number => PRODUCT_ORDER.indexOf(product);
  return [...groups.values()].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the reasons why `sources` can lack a hazard at or before `endTime`. */
export function listSourceGaps(sources: SourceStatus[], endTime?: number): SourceGap[] {
  const isBeyondCoverage = ({ coveredUntil }: SourceStatus): boolean =>
    endTime !== undefined && coveredUntil !== null && endTime > Date.parse(coveredUntil);
  return [
    ...sources
      .filter(({ state }) => state !== 'current')
      .map((source) => ({ source, isBeyondCoverage: false })),
    ...sources.filter(isBeyondCoverage).map((source) => ({ source, isBeyondCoverage: true })),
  ];
}

export function getAdvisoryHue({ kind }: Advisory): Hue {
  return HAZARD_HUES[kind] ?? HAZARD_HUES.other;
}

export function getReportHue({ hasHazard, isUrgent }: AircraftReportSummary): Hue {
  if (isUrgent) return 'red';
  return hasHazard ? 'orange' : 'gray';
}

/** Returns the most severe product last, so that it is drawn on top. */
export function createAdvisoryPolygons(
  groups: AdvisoryGroup[],
  hues: Theme['hues'],
  { isOverRadar = false } = {},
): MapPolygon[] {
  return groups
    .flat()
    .reverse()
    .map((advisory) => {
      const { fill, text } = hues[getAdvisoryHue(advisory)];
      const isForecast = advisory.product === 'gairmet';
      return {
        id: advisory.id,
        parts: getPolygonParts(advisory.geometry),
        strokeColor: text,
        strokeWidth: isForecast ? 1 : 2,
        fillColor: `${fill}${isForecast || isOverRadar ? '14' : '38'}`,
      };
    });
}
