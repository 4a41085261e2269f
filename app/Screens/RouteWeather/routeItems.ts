import { HOUR_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';
import type { PersonalLimits, RouteResponse, RouteStation } from '@Types/aviation';
import { listSourceGaps, type SourceGap } from '@Utils/Aviation/advisories';

import { type AdvisoryItem, HAZARD_PERSISTENCE_MS, listAdvisoryItems } from './advisoryItems';
import type { Flight, WindHour } from './flight';
import { buildStationItem, type StationItem, type StationRole } from './stationItem';

export interface ReportItem {
  type: 'report';
  report: ApiSchemas['RouteAircraftReport'];
  distanceNm: number;
  findings: 'hazard'[];
}

/** The winds aloft of one leg. */
export interface WindItem {
  type: 'wind';
  distanceNm: number;
  winds: WindHour[];
  groundSpeedKt: number;
  findings: ('tooStrong' | 'freezing' | 'missing')[];
}

/** What the other items cannot show. */
export interface GapItem {
  type: 'gaps';
  distanceNm: number;
  findings: (SourceGap | 'stale' | 'outsideGairmetArea' | 'omittedReports')[];
}

export type RouteItem = StationItem | AdvisoryItem | ReportItem | WindItem | GapItem;

function listStationItems(
  route: RouteResponse,
  flight: Flight,
  limits: PersonalLimits,
): StationItem[] {
  const buildItem = (station: RouteStation, role: StationRole): StationItem =>
    buildStationItem(
      station,
      { role, time: flight.getTime(station.distanceNm), altitudeFt: route.altitudeFt },
      limits,
    );
  return [
    ...route.airports.map((airport) =>
      buildItem(airport, airport === route.airports.at(-1) ? 'destination' : 'airport'),
    ),
    ...route.nearbyStations
      .map((station) => buildItem(station, 'nearby'))
      .filter(({ station, conditions }) => station.taf !== null || conditions.length > 0),
  ];
}

function listReportItems(route: RouteResponse, flight: Flight): ReportItem[] {
  return route.aircraftReports.map((report) => {
    const { distanceNm, hasHazard, observedAt } = report;
    const isRecent = flight.getTime(distanceNm) - Date.parse(observedAt) <= HAZARD_PERSISTENCE_MS;
    return {
      type: 'report',
      report,
      distanceNm,
      findings: hasHazard && isRecent ? ['hazard'] : [],
    };
  });
}

function listWindItems({ airports, altitudeFt }: RouteResponse, flight: Flight): WindItem[] {
  return airports.flatMap(({ distanceNm: startNm }, index) => {
    const endNm = airports[index + 1]?.distanceNm ?? startNm;
    const steps = flight.steps.filter((step) => step.startNm >= startNm && step.startNm < endNm);
    if (steps.length === 0) return [];
    const winds = steps.flatMap(({ wind }) => wind ?? []);
    const findings: WindItem['findings'] = [];
    if (steps.some((step) => step.isWindTooStrong)) findings.push('tooStrong');
    if (
      winds.some(
        ({ tempC, freezingLevelFt }) => tempC <= 0 || (freezingLevelFt ?? Infinity) <= altitudeFt,
      )
    ) {
      findings.push('freezing');
    }
    if (winds.length < steps.length) findings.push('missing');
    const hours = (flight.getTime(endNm) - flight.getTime(startNm)) / HOUR_MS;
    const groundSpeedKt = Math.round((endNm - startNm) / hours);
    return { type: 'wind', distanceNm: (startNm + endNm) / 2, winds, groundSpeedKt, findings };
  });
}

function listGapItems(route: RouteResponse, flight: Flight, isStale: boolean): GapItem[] {
  const findings: GapItem['findings'] = listSourceGaps(route.sources, flight.arrivalTime);
  if (isStale) findings.unshift('stale');
  if (!route.isInGairmetArea) findings.push('outsideGairmetArea');
  if (route.omittedAircraftReportCount > 0) findings.push('omittedReports');
  return findings.length > 0 ? [{ type: 'gaps', distanceNm: route.distanceNm, findings }] : [];
}

/** Returns what `flight` meets in the order flown, then the gaps in the data. */
export function listRouteItems(
  route: RouteResponse,
  flight: Flight,
  { limits, isStale }: { limits: PersonalLimits; isStale: boolean },
): RouteItem[] {
  return [
    ...listStationItems(route, flight, limits),
    ...listAdvisoryItems(route.advisories, flight),
    ...listReportItems(route, flight),
    ...listWindItems(route, flight),
    ...listGapItems(route, flight, isStale),
  ].sort((first, second) => first.distanceNm - second.distanceNm);
}

export function countFindings(items: RouteItem[]): number {
  return items.reduce((sum, { findings }) => sum + findings.length, 0);
}
