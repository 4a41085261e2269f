import type { Hue } from '@Constants/colors';
import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { ApiSchemas } from '@Types/api';
import { formatCoordinates } from '@Utils/Geo/coordinateFormat';
import { joinDetails } from '@Utils/text';
import { formatWind, MISSING_VALUE } from '@Utils/unitFormat';
import { convertWindSpeed } from '@Utils/units';

export type Storm = ApiSchemas['TropicalStorm'];

const WIND_STEP = 5;

/** The thresholds are those of a major hurricane, a hurricane and a tropical storm. */
export function getWindHue(windKt: number | null): Hue {
  if (windKt === null) return 'gray';
  if (windKt >= 96) return 'red';
  if (windKt >= 64) return 'orange';
  return windKt >= 34 ? 'yellow' : 'blue';
}

export function formatStormClass({ classification, category }: Storm): string {
  if (category !== null) return i18n.t('products:storms.category', { category });
  const labels: Record<string, string> = i18n.t('products:storms.classes', { returnObjects: true });
  return labels[classification] ?? i18n.t('products:storms.unknownClass');
}

/** Advisories round to 5 in every unit, and the list must agree with their text. */
export function formatStormWind({ windKt }: Pick<Storm, 'windKt'>, { wind }: Units): string {
  if (windKt === null) return MISSING_VALUE;
  const speed = Math.round(convertWindSpeed(windKt, wind) / WIND_STEP) * WIND_STEP;
  return `${speed} ${i18n.t(`units.${wind}`)}`;
}

export function formatStormMovement({ movementKt, movementDirDeg }: Storm, units: Units): string {
  return movementKt === 0
    ? i18n.t('products:storms.stationary')
    : formatWind({ windKt: movementKt, windDirDeg: movementDirDeg }, units);
}

/** "Atlantic · 29.4° N, 58.2° W". A storm's ID starts with the code of its basin. */
export function formatStormPosition({ id, lat, lon }: Storm): string {
  const basins: Record<string, string> = i18n.t('products:storms.basins', { returnObjects: true });
  return joinDetails([basins[id.slice(0, 2)], formatCoordinates({ lat, lon }, 1)]);
}
