import {
  MAX_ROUTE_LENGTH_NM,
  MAX_ROUTE_STATION_COUNT,
  MIN_ROUTE_STATION_COUNT,
} from '@Constants/aviation';
import { METERS_PER_FOOT, METERS_PER_NAUTICAL_MILE } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { StationSummary } from '@Types/aviation';
import type { Coordinates } from '@Types/place';
import { formatFeet } from '@Utils/Aviation/aviationFormat';
import { isAirportCode, isStationId, splitStationTokens } from '@Utils/Aviation/stationIds';
import { getStationCoordinates } from '@Utils/Aviation/stations';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import type { NumberRule } from '@Utils/numberInput';

export const ALTITUDE_RULE: NumberRule = { min: 500, max: 45_000, isWhole: true };
export const AIRSPEED_RULE: NumberRule = { min: 30, max: 600 };

const CONNECTOR_WORDS = ['TO', 'DCT', 'DIRECT'];

export interface RouteError {
  field: 'stations' | 'altitude';
  message: string;
}

export function parseRouteCodes(text: string): string[] {
  return splitStationTokens(text.toUpperCase()).filter((token) => !CONNECTOR_WORDS.includes(token));
}

/** Returns the message for the first problem that is evident without a request. */
export function validateRouteCodes(codes: string[]): string | undefined {
  const invalidCode = codes.find((code) => !isStationId(code) && !isAirportCode(code));
  if (invalidCode) return i18n.t('routeWeather:errors.invalidCode', { code: invalidCode });
  if (codes.length < MIN_ROUTE_STATION_COUNT || codes.length > MAX_ROUTE_STATION_COUNT) {
    const range = { min: MIN_ROUTE_STATION_COUNT, max: MAX_ROUTE_STATION_COUNT };
    return i18n.t('routeWeather:errors.stationCount', range);
  }
  const repeatedCode = codes.find((code, index) => codes.indexOf(code) < index);
  return repeatedCode && i18n.t('routeWeather:errors.repeated', { code: repeatedCode });
}

/** Ignores the results of a search that match only by name. An FAA code gains the prefix K. */
export function findStationByCode(
  code: string,
  matches: StationSummary[],
): StationSummary | undefined {
  return matches.find(({ icao, iata }) => icao === code || iata === code || icao === `K${code}`);
}

/** `stations` has the station of each of `codes`, or undefined for an unknown one. */
export function validateRoute(
  codes: string[],
  stations: (StationSummary | undefined)[],
  altitudeFt: number,
): RouteError | undefined {
  const airports = [];
  for (const [index, station] of stations.entries()) {
    const position = station && getStationCoordinates(station);
    if (!position) {
      return {
        field: 'stations',
        message: i18n.t('routeWeather:errors.unknown', { code: codes[index] }),
      };
    }
    airports.push({ ...station, ...position });
  }
  const message = validateRouteCodes(airports.map(({ icao }) => icao)) ?? validateLength(airports);
  if (message) return { field: 'stations', message };

  for (const { icao, elevationM } of airports) {
    const elevationFt = Math.round((elevationM ?? 0) / METERS_PER_FOOT);
    if (altitudeFt > elevationFt) continue;
    const values = { icao, elevation: formatFeet(elevationFt) };
    return { field: 'altitude', message: i18n.t('routeWeather:errors.belowAirport', values) };
  }
  return undefined;
}

function validateLength(positions: Coordinates[]): string | undefined {
  const lengthM = positions.reduce(
    (sum, position, index) => sum + computeDistanceM(positions[index - 1] ?? position, position),
    0,
  );
  const lengthNm = Math.round(lengthM / METERS_PER_NAUTICAL_MILE);
  if (lengthNm <= MAX_ROUTE_LENGTH_NM) return undefined;
  return i18n.t('routeWeather:errors.tooLong', { lengthNm, max: MAX_ROUTE_LENGTH_NM });
}
