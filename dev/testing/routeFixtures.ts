import type { ApiSchemas } from '@Types/api';
import type { Advisory, FlightPlan, RouteResponse, RouteStation } from '@Types/aviation';

import {
  buildMetar,
  buildTaf,
  buildTafPeriod,
  getTafTime,
  RUNWAYS,
  VFR_CONDITIONS,
} from './aviationFixtures';
import { TEST_TIME } from './testTime';

export const FLIGHT_PLAN: FlightPlan = {
  stationIds: ['KMKC', 'KSTL'],
  altitudeFt: 5500,
  airspeedKt: 100,
  departureTime: Date.parse(getTafTime(1)),
};

/** A convective SIGMET around Kansas City, from 1800Z to 2000Z. */
export function buildAdvisory(overrides: Partial<Advisory> = {}): Advisory {
  const ring = [
    [-96, 38],
    [-93, 38],
    [-93, 40],
    [-96, 40],
  ];
  return {
    id: 'convective',
    product: 'convective_sigmet',
    seriesId: '41C',
    region: null,
    kind: 'thunderstorm',
    description: 'Severe thunderstorms',
    hasThunderstorms: true,
    validFrom: getTafTime(0),
    validTo: getTafTime(2),
    snapshotTime: null,
    baseFt: null,
    topFt: 30_000,
    isBaseFreezingLevel: false,
    isTopLowerBound: false,
    towardDeg: 70,
    speedKt: 30,
    raw: 'CONVECTIVE SIGMET 41C AREA SEV TS',
    geometry: { type: 'Polygon', coordinates: [ring] },
    ...overrides,
  };
}

/** An icing snapshot from 10,000 ft to FL220, `hour` hours after 1800Z. */
export function buildGairmet(hour: number): Advisory {
  return buildAdvisory({
    id: `icing-${hour}`,
    product: 'gairmet',
    seriesId: 'ZULU',
    kind: 'icing',
    description: 'Moderate icing',
    hasThunderstorms: false,
    validFrom: getTafTime(hour - 3),
    validTo: getTafTime(hour + 3),
    snapshotTime: getTafTime(hour),
    baseFt: 10_000,
    topFt: 22_000,
  });
}

export function buildAircraftReport(): ApiSchemas['RouteAircraftReport'] {
  return {
    raw: 'COU UA /OV COU/TM 1830/FL050/TP C172/TB MOD',
    lat: 38.82,
    lon: -92.22,
    observedAt: getTafTime(0.5),
    altitudeFt: 5000,
    isUrgent: false,
    hasHazard: true,
    hasThunderstorms: false,
    conditions: ['Turbulence: moderate'],
    distanceNm: 110,
    offsetNm: 6,
  };
}

/** KMKC, with VFR observed and forecast. */
export function buildRouteStation(overrides: Partial<RouteStation> = {}): RouteStation {
  return {
    icao: 'KMKC',
    name: null,
    lat: 39.12,
    lon: -94.59,
    elevationM: 229,
    distanceNm: 0,
    offsetNm: 0,
    metar: buildMetar(VFR_CONDITIONS),
    taf: buildTaf({ periods: [buildTafPeriod('BASE', [0, 24], VFR_CONDITIONS)] }),
    runways: RUNWAYS,
    ...overrides,
  };
}

export function buildWinds(
  overrides: Partial<ApiSchemas['WindHour']> = {},
): RouteResponse['winds'] {
  const values = {
    directionDeg: 270,
    speedKt: 0,
    tempC: 10,
    freezingLevelFt: 11_000,
    ...overrides,
  };
  const hours = Array.from({ length: 30 }, (_, hour) => ({ time: getTafTime(hour), ...values }));
  return [{ distanceNm: 100, hours }];
}

/** 200 nm due east in still air, without a finding by day. */
export function buildRoute(overrides: Partial<RouteResponse> = {}): RouteResponse {
  const destination = { lat: 38.75, lon: -90.37, distanceNm: 200 };
  const airports = [buildRouteStation(), buildRouteStation({ icao: 'KSTL', ...destination })];
  return {
    source: 'NOAA Aviation Weather Center and Open-Meteo',
    fetchedAt: new Date(TEST_TIME).toISOString(),
    altitudeFt: 5500,
    distanceNm: 200,
    path: airports.map(({ lat, lon, distanceNm }) => ({ lat, lon, distanceNm, courseDeg: 90 })),
    airports,
    nearbyStations: [],
    advisories: [],
    aircraftReports: [],
    omittedAircraftReportCount: 0,
    winds: buildWinds(),
    isInGairmetArea: true,
    sources: [],
    ...overrides,
  };
}
