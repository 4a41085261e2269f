import { METERS_PER_FOOT } from '@Constants/units';
import type { ApiSchemas } from '@Types/api';
import type { AviationReport } from '@Types/aviation';
import { formatNumber } from '@Utils/unitFormat';

import type { FieldTexts } from './fields';
import { computeWindComponents } from './formulas';

const CALM_DIRECTION_TEXT = '000';

export const NORTH_REFERENCES = ['magnetic', 'true'] as const;

export type NorthReference = (typeof NORTH_REFERENCES)[number];

interface Direction {
  directionDeg: number | null;
  north: NorthReference;
}

interface RunwayOption extends Direction {
  id: string;
}

export interface StationFill {
  stationId: string;
  source: string;
  metar: AviationReport;
  elevationM: number | null;
  /** East is positive: true = magnetic + variation. */
  variationDeg: number | null;
  runways: RunwayOption[];
}

/** Returns null without a direction, or when the conversion needs an unknown `variationDeg`. */
export function convertDirection(
  { directionDeg, north }: Direction,
  targetNorth: NorthReference,
  variationDeg: number | null,
): number | null {
  if (north === targetNorth) return directionDeg;
  if (directionDeg === null || variationDeg === null) return null;
  return targetNorth === 'true' ? directionDeg + variationDeg : directionDeg - variationDeg;
}

/** "001" to "360", or "" for null. */
export function formatDirection(directionDeg: number | null): string {
  if (directionDeg === null) return '';
  return String((Math.round(directionDeg) + 360) % 360 || 360).padStart(3, '0');
}

export function listRunwayOptions({ runways }: ApiSchemas['StationRunways']): RunwayOption[] {
  return runways
    .flatMap((runway) => runway.ends)
    .map((end) => ({
      id: end.designator,
      directionDeg: end.headingDeg,
      north: end.headingReference,
    }));
}

/** Ignores a runway without a true heading, because the METAR wind is true. */
export function findRunwayIntoWind(fill: StationFill): RunwayOption | undefined {
  const windDirectionDeg = fill.metar.wind?.directionDeg ?? null;
  if (windDirectionDeg === null) return undefined;
  const candidates = fill.runways.flatMap((runway) => {
    const headingDeg = convertDirection(runway, 'true', fill.variationDeg);
    if (headingDeg === null) return [];
    return { runway, ...computeWindComponents(windDirectionDeg - headingDeg, 1) };
  });
  return candidates.sort((first, second) => second.headwindKt - first.headwindKt)[0]?.runway;
}

function formatIfPresent(
  value: number | null | undefined,
  formatValue: (value: number) => string = formatNumber,
): string {
  return value === null || value === undefined ? '' : formatValue(value);
}

/** A value that the report lacks empties its field, so that no earlier value remains. */
export function createFieldTexts(fill: StationFill, north: NorthReference): FieldTexts {
  const { wind, altimeter, tempC, dewPointC } = fill.metar;
  const runway = findRunwayIntoWind(fill);
  const formatConverted = (direction: Direction): string =>
    formatDirection(convertDirection(direction, north, fill.variationDeg));
  return {
    runwayHeading: runway ? formatConverted(runway) : '',
    windDirection:
      wind?.speedKt === 0
        ? CALM_DIRECTION_TEXT
        : formatConverted({ directionDeg: wind?.directionDeg ?? null, north: 'true' }),
    windSpeed: formatIfPresent(wind?.speedKt),
    gust: formatIfPresent(wind?.gustKt),
    elevation: formatIfPresent(fill.elevationM, (meters) => formatNumber(meters / METERS_PER_FOOT)),
    altimeter:
      altimeter?.unit === 'hPa'
        ? formatNumber(altimeter.pressureHpa)
        : formatIfPresent(altimeter?.pressureInHg, (inHg) => formatNumber(inHg, 2)),
    temperature: formatIfPresent(tempC),
    dewPoint: formatIfPresent(dewPointC),
  };
}
