import type { AviationReport, Conditions, ReportGroup, TafPeriod } from '@Types/aviation';

import { createPeriodSegments, listPeriodGroups, type TimeRange } from './tafTimeline';

/** Codes that are dangerous in any flight category, most severe first. */
const HAZARD_CODES = ['FC', 'TS', 'GR', 'SQ', 'FZ', 'PL', 'VA', 'SS', 'DS', 'WS', 'CB'] as const;

export type HazardCode = (typeof HAZARD_CODES)[number];

interface ForecastHazard extends TimeRange {
  code: HazardCode;
}

interface ObservedWeather {
  description: string;
  isHazard: boolean;
}

/** Compares letter pairs, because a substring test would find GR (hail) in SGRA. */
function parseHazardCodes(weatherCode: string): HazardCode[] {
  const letterPairs: string[] = weatherCode.match(/[A-Z]{2}/g) ?? [];
  return HAZARD_CODES.filter((code) => letterPairs.includes(code));
}

export function findWorstHazard(weatherCodes: string[]): HazardCode | undefined {
  return parseHazardCodes(weatherCodes.join(' '))[0];
}

function isWindShear({ kind }: ReportGroup): boolean {
  return kind === 'wind_shear';
}

/** Returns no layer during a thunderstorm, which implies cumulonimbus. */
function listCumulonimbusLayers({ weather, cloudLayers }: Conditions): Conditions['cloudLayers'] {
  if (weather.some(({ code }) => parseHazardCodes(code).includes('TS'))) return [];
  return cloudLayers.filter(({ cloudType }) => cloudType === 'CB');
}

/** Returns the weather, wind shear and cumulonimbus of a METAR, without its trend and remarks. */
export function listObservedWeather(metar: AviationReport): ObservedWeather[] {
  const { weather, groups } = metar;
  return [
    ...weather.map(({ code, description }) => ({
      description,
      isHazard: parseHazardCodes(code).length > 0,
    })),
    ...groups
      .filter((group) => group.section === 'body' && isWindShear(group))
      .map(({ text, decodedText }) => ({ description: decodedText ?? text, isHazard: true })),
    ...listCumulonimbusLayers(metar).map(({ description }) => ({ description, isHazard: true })),
  ];
}

function hasHazard(taf: AviationReport, period: TafPeriod, hazardCode: HazardCode): boolean {
  if (hazardCode === 'CB') return listCumulonimbusLayers(period).length > 0;
  if (hazardCode !== 'WS') {
    return period.weather.some(({ code }) => parseHazardCodes(code).includes(hazardCode));
  }
  return listPeriodGroups(taf, period).some(isWindShear);
}

export function listPeriodHazards(taf: AviationReport, period: TafPeriod): HazardCode[] {
  return HAZARD_CODES.filter((code) => hasHazard(taf, period, code));
}

export function listObservedHazards(metar: AviationReport): HazardCode[] {
  const { weather, groups } = metar;
  const codes = parseHazardCodes(weather.map(({ code }) => code).join(' '));
  if (groups.some((group) => group.section === 'body' && isWindShear(group))) codes.push('WS');
  if (listCumulonimbusLayers(metar).length > 0) codes.push('CB');
  return codes;
}

/** Returns one range per hazard, which spans all of its periods that end after `now`. */
export function listForecastHazards(taf: AviationReport, now: number): ForecastHazard[] {
  return HAZARD_CODES.flatMap((code) => {
    const segments = taf.periods
      .filter((period) => hasHazard(taf, period, code))
      .flatMap((period) => createPeriodSegments(taf, period))
      .filter(({ end }) => end > now);
    if (segments.length === 0) return [];
    return {
      code,
      start: Math.min(...segments.map(({ start }) => start)),
      end: Math.max(...segments.map(({ end }) => end)),
    };
  });
}
