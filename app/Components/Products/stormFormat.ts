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
const MIN_MAJOR_CATEGORY = 3;
const CLASS_HUES: Record<string, Hue> = { HU: 'orange', TY: 'orange', TS: 'yellow', STS: 'yellow' };

export function describeStormClass({ classification, category }: Storm): {
  label: string;
  hue: Hue;
} {
  if (category !== null) {
    return {
      label: i18n.t('products:storms.category', { category }),
      hue: category >= MIN_MAJOR_CATEGORY ? 'red' : 'orange',
    };
  }
  const labels: Record<string, string> = i18n.t('products:storms.classes', { returnObjects: true });
  return {
    label: labels[classification] ?? i18n.t('products:storms.unknownClass'),
    hue: CLASS_HUES[classification] ?? 'blue',
  };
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
