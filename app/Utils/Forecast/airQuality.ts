import type { Hue } from '@Constants/colors';
import { i18n } from '@Locales/i18n';
import type { AirQuality, AirQualityPoint } from '@Types/forecast';
import { joinDetails } from '@Utils/text';
import { formatAge } from '@Utils/timeFormat';

import { isCurrentHour } from './forecastSelection';

interface AirQualityCategory {
  name: string;
  advice: string;
  hue: Hue;
  isBest: boolean;
  /** From 0 to 1, on a scale on which every category has the same width. */
  scaleFraction: number;
}

/** One per category, best first. */
export const AIR_QUALITY_HUES = ['green', 'yellow', 'orange', 'red', 'purple', 'magenta'] as const;

/** The inclusive upper bound of each category. The last category also has every greater index. */
export const AIR_QUALITY_BOUNDS: Partial<Record<string, number[]>> = {
  us: [50, 100, 150, 200, 300, 500],
  european: [20, 40, 60, 80, 100, 120],
};

export function findAirQualityHour(
  { hourly }: AirQuality,
  timeMs: number,
): AirQualityPoint | undefined {
  return hourly.find((hour) => isCurrentHour(hour, timeMs));
}

/** Returns null for a `scale` that this release does not know. */
export function classifyAirQuality(
  index: number,
  scale: AirQuality['scale'],
): AirQualityCategory | null {
  const bounds = AIR_QUALITY_BOUNDS[scale];
  if (!bounds) return null;
  const rank = bounds.slice(0, -1).filter((bound) => index > bound).length;
  const [lowerBound = 0, upperBound = Infinity] = [bounds[rank - 1], bounds[rank]];
  const fractionOfCategory = Math.min(1, (index - lowerBound) / (upperBound - lowerBound));
  const texts = i18n.t(`currentDetail:airQuality.categories.${scale}`, { returnObjects: true })[
    rank
  ];
  const hue = AIR_QUALITY_HUES[rank];
  if (!texts || !hue) return null;
  return {
    ...texts,
    hue,
    isBest: rank === 0,
    scaleFraction: (rank + fractionOfCategory) / bounds.length,
  };
}

/** "US AQI · Estimate", followed by the age or origin of stale data. */
export function describeAirQualitySource(
  {
    data,
    isStale,
    isFromLastLocation,
  }: { data?: AirQuality; isStale: boolean; isFromLastLocation: boolean },
  now: number,
): string {
  const age = data && isStale && formatAge(data.fetchedAt, now);
  return joinDetails([
    data && i18n.t('currentDetail:airQuality.scales', { returnObjects: true })[data.scale],
    i18n.t('currentDetail:airQuality.estimate'),
    isFromLastLocation ? i18n.t('states.lastLocation') : age,
  ]);
}
