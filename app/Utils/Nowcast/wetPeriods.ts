import type { Intensity, MinutePoint, MinutePrecipType } from '@Types/nowcast';

/** In mm/h. The server's onset benchmark uses the same `wet` rate for rain. */
const RAIN_THRESHOLDS = { wet: 0.5, moderate: 2.5, heavy: 7.5 };
const WINTRY_THRESHOLDS = { wet: 0.1, moderate: 1, heavy: 2.5 };
/** A shorter pause or shower is unpredictable, and is ignored unless the shower is heavy. */
export const MIN_PERIOD_MINUTES = 5;

/** In minutes from now. `end` is exclusive. */
export interface WetPeriod {
  start: number;
  end: number;
}

export function getThresholds(precipType: MinutePrecipType): typeof RAIN_THRESHOLDS {
  return precipType === 'rain' || precipType === 'unknown' ? RAIN_THRESHOLDS : WINTRY_THRESHOLDS;
}

export function getIntensity({ rateMmPerHour, precipType }: MinutePoint): Intensity {
  const { moderate, heavy } = getThresholds(precipType);
  if ((rateMmPerHour ?? 0) >= heavy) return 'heavy';
  return (rateMmPerHour ?? 0) >= moderate ? 'moderate' : 'light';
}

export const isWet = ({ rateMmPerHour, precipType }: MinutePoint): boolean =>
  (rateMmPerHour ?? 0) >= getThresholds(precipType).wet;

export const isKnown = ({ rateMmPerHour }: MinutePoint): boolean => rateMmPerHour !== null;

export function findWetPeriods(minutes: MinutePoint[]): WetPeriod[] {
  const periods: WetPeriod[] = [];
  minutes.forEach((minute, index) => {
    if (!isWet(minute)) return;
    const lastPeriod = periods.at(-1);
    if (lastPeriod && index - lastPeriod.end < MIN_PERIOD_MINUTES) lastPeriod.end = index + 1;
    else periods.push({ start: index, end: index + 1 });
  });
  return periods.filter(({ start, end }) => {
    const isTruncated = start === 0 || end === minutes.length;
    const isHeavy = minutes.slice(start, end).some((minute) => getIntensity(minute) === 'heavy');
    return isTruncated || isHeavy || end - start >= MIN_PERIOD_MINUTES;
  });
}

export function listWetMinutes(minutes: MinutePoint[]): MinutePoint[] {
  return findWetPeriods(minutes).flatMap(({ start, end }) =>
    minutes.slice(start, end).filter(isWet),
  );
}

/** Returns the most hazardous type among the minutes that have precipitation. */
export function getOverallType(minutes: MinutePoint[]): MinutePrecipType {
  const types = minutes.filter((minute) => minute.rateMmPerHour).map((minute) => minute.precipType);
  if (types.includes('rain') && types.includes('snow')) types.push('mixed');
  const typesByHazard = ['freezing', 'mixed', 'snow', 'rain'] as const;
  return typesByHazard.find((type) => types.includes(type)) ?? 'unknown';
}
