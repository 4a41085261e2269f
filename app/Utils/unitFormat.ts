import { HPA_PER_INHG, METERS_PER_MILE, MM_PER_INCH, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';

import { convertTemperature, convertWindSpeed } from './units';

export const MISSING_VALUE = '—';

type UnitSymbol = Units['wind' | 'precipitation' | 'distance' | 'pressure'] | 'cm';

/** Rounds before formatting, because (-0.2).toFixed(0) is "-0" and (-0).toFixed(0) is "0". */
export function formatNumber(value: number, decimalCount = 0): string {
  return Number(value.toFixed(decimalCount)).toFixed(decimalCount);
}

function formatQuantity(value: number, unit: UnitSymbol, decimalCount = 0): string {
  return `${formatNumber(value, decimalCount)} ${i18n.t(`units.${unit}`)}`;
}

/** A positive amount that would round to zero is written as "<0.01 in". */
function formatSmallQuantity(value: number, unit: UnitSymbol, decimalCount: number): string {
  const resolution = 10 ** -decimalCount;
  return value > 0 && value < resolution / 2
    ? `<${formatQuantity(resolution, unit, decimalCount)}`
    : formatQuantity(value, unit, value === 0 ? 0 : decimalCount);
}

export function formatTemperature(tempC: number | null, units: Units): string {
  return tempC === null ? MISSING_VALUE : `${formatNumber(convertTemperature(tempC, units.temp))}°`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${formatNumber(percent)}%`;
}

export function formatWindSpeed(speedKt: number | null, units: Units): string {
  if (speedKt === null) return MISSING_VALUE;
  return formatQuantity(convertWindSpeed(speedKt, units.wind), units.wind);
}

export function formatCompassPoint(directionDeg: number): string {
  const points = i18n.t('compassPoints', { returnObjects: true });
  return points[Math.round((directionDeg / 360) * points.length) % points.length] ?? MISSING_VALUE;
}

/** "SW 14 mph". */
export function formatWind(
  { windKt, windDirDeg }: { windKt: number | null; windDirDeg: number | null },
  units: Units,
): string {
  if (windKt !== null && windKt < 0.5) return i18n.t('weather:calm');
  const speed = formatWindSpeed(windKt, units);
  return windKt === null || windDirDeg === null
    ? speed
    : `${formatCompassPoint(windDirDeg)} ${speed}`;
}

export function formatPrecipitation(amountMm: number | null, units: Units): string {
  if (amountMm === null) return MISSING_VALUE;
  return units.precipitation === 'in'
    ? formatSmallQuantity(amountMm / MM_PER_INCH, 'in', 2)
    : formatSmallQuantity(amountMm, 'mm', 1);
}

export function formatSnowfall(snowfallCm: number, units: Units): string {
  return units.precipitation === 'in'
    ? formatSmallQuantity((snowfallCm * 10) / MM_PER_INCH, 'in', 1)
    : formatSmallQuantity(snowfallCm, 'cm', 1);
}

export function formatDistance(distanceM: number | null, units: Units): string {
  if (distanceM === null) return MISSING_VALUE;
  const distance = distanceM / (units.distance === 'mi' ? METERS_PER_MILE : 1000);
  return formatSmallQuantity(distance, units.distance, distance < 10 ? 1 : 0);
}

export function formatPressure(pressureHpa: number | null, units: Units): string {
  if (pressureHpa === null) return MISSING_VALUE;
  return units.pressure === 'inHg'
    ? formatQuantity(pressureHpa / HPA_PER_INHG, 'inHg', 2)
    : formatQuantity(pressureHpa, 'hPa');
}
