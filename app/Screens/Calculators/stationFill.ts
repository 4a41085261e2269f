import { METERS_PER_FOOT } from '@Constants/units';
import type { AviationReport } from '@Types/aviation';
import type { Coordinates } from '@Types/place';
import {
  convertDirection,
  type Direction,
  findRunwayIntoWind,
  type NorthReference,
  type RunwayLayout,
} from '@Utils/Aviation/runwayWind';
import { formatNumber } from '@Utils/unitFormat';

import type { FieldTexts } from './fields';

const CALM_DIRECTION_TEXT = '000';

export interface StationFill extends RunwayLayout {
  stationId: string;
  source: string;
  metar: AviationReport;
  position: Coordinates | null;
  elevationM: number | null;
}

/** "001" to "360", or "" for null. */
export function formatDirection(directionDeg: number | null): string {
  if (directionDeg === null) return '';
  return String((Math.round(directionDeg) + 360) % 360 || 360).padStart(3, '0');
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
  const runway = findRunwayIntoWind(wind, fill);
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
