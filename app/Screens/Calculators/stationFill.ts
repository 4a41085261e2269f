import { METERS_PER_FOOT } from '@Constants/units';
import type { ApiSchemas } from '@Types/api';
import type { AviationReport } from '@Types/aviation';
import { formatNumber } from '@Utils/unitFormat';

import type { FieldTexts } from './fields';
import { computeWindComponents } from './formulas';

const CALM_DIRECTION_TEXT = '000';

export interface RunwayOption {
  id: string;
  trueHeadingDeg: number;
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

/** "040", from "001" to "360". */
export function formatDirection(directionDeg: number): string {
  return String((Math.round(directionDeg) + 360) % 360 || 360).padStart(3, '0');
}

/** Omits a magnetic heading that cannot be converted, because the METAR wind is true. */
export function listRunwayOptions({
  runways,
  magneticVariationDeg,
}: ApiSchemas['StationRunways']): RunwayOption[] {
  return runways
    .flatMap((runway) => runway.ends)
    .flatMap(({ designator, headingDeg, headingReference }) => {
      const offsetDeg = headingReference === 'true' ? 0 : magneticVariationDeg;
      return offsetDeg === null ? [] : [{ id: designator, trueHeadingDeg: headingDeg + offsetDeg }];
    });
}

export function findRunwayIntoWind({ runways, metar }: StationFill): RunwayOption | undefined {
  const directionDeg = metar.wind?.directionDeg ?? null;
  if (directionDeg === null) return undefined;
  const getHeadwindFactor = (runway: RunwayOption): number =>
    computeWindComponents(directionDeg - runway.trueHeadingDeg, 1).headwindKt;
  return [...runways].sort(
    (first, second) => getHeadwindFactor(second) - getHeadwindFactor(first),
  )[0];
}

function formatIfPresent(
  value: number | null | undefined,
  formatValue: (value: number) => string = formatNumber,
): string {
  return value === null || value === undefined ? '' : formatValue(value);
}

/** A value that the report lacks empties its field, so that no earlier value remains. */
export function createFieldTexts(fill: StationFill): FieldTexts {
  const { wind, altimeter, tempC, dewPointC } = fill.metar;
  return {
    runwayHeading: formatIfPresent(findRunwayIntoWind(fill)?.trueHeadingDeg, formatDirection),
    windDirection:
      wind?.speedKt === 0
        ? CALM_DIRECTION_TEXT
        : formatIfPresent(wind?.directionDeg, formatDirection),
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
