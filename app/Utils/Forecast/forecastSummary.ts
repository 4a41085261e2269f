import { i18n } from '@Locales/i18n';
import type { HourlyPoint } from '@Types/forecast';
import { formatHour, type TimeFormat } from '@Utils/timeFormat';

import { getCondition } from './weatherConditions';

/** The chance comes from other models than the amount, so an hour with no amount can reach it. */
const NOTABLE_CHANCE_PCT = 30;
const LIKELY_CHANCE_PCT = 50;

export const isStormy = (hour: HourlyPoint): boolean =>
  getCondition(hour.weatherCode).icon === 'thunderstorm';

export const isWet = (hour: HourlyPoint): boolean =>
  isStormy(hour) || (hour.precipType !== null && hour.precipType !== 'none');

const getChancePct = (hour: HourlyPoint): number => hour.precipProbPct ?? 0;

export const hasNotableChance = (hour: HourlyPoint): boolean =>
  getChancePct(hour) >= NOTABLE_CHANCE_PCT;

export const isDry = (hour: HourlyPoint): boolean =>
  hour.precipType === 'none' && !isStormy(hour) && !hasNotableChance(hour);

/** For a row whose precipitation comes from the radar or a warning, which state no chance. */
export function discardLowChance(chancePct: number | null): number | null {
  return chancePct !== null && chancePct >= LIKELY_CHANCE_PCT ? chancePct : null;
}

/** Names the most hazardous kind of precipitation in `hours`. */
export function formatSubject(hours: HourlyPoint[], { includesStorms = true } = {}): string {
  if (includesStorms && hours.some(isStormy)) return i18n.t('weather:summary.storms');
  const types = new Set(hours.map((hour) => hour.precipType));
  if (types.has('freezing')) return i18n.t('weather:precipTypes.freezing');
  if (types.has('mixed') || (types.has('snow') && types.has('rain'))) {
    return i18n.t('weather:precipTypes.mixed');
  }
  if (types.has('snow')) return i18n.t('weather:precipTypes.snow');
  return i18n.t(types.has('rain') ? 'weather:precipTypes.rain' : 'weather:precipitation');
}

function summarizeWithoutPrecipitation(
  hours: HourlyPoint[],
  format: TimeFormat,
  count: number,
): string {
  if (hours.length === 0 || hours.some((hour) => hour.precipType === null)) {
    return i18n.t('weather:summary.unknown');
  }
  if (hours.every(isDry)) {
    const hasTrace = hours.some(({ precipMm }) => precipMm);
    return i18n.t(hasTrace ? 'weather:summary.mostlyDry' : 'weather:summary.dry', { count });
  }
  const peakHour = hours.reduce((peak, hour) =>
    getChancePct(hour) > getChancePct(peak) ? hour : peak,
  );
  return i18n.t('weather:summary.chance', {
    percent: getChancePct(peakHour),
    time: formatHour(peakHour.time, format),
  });
}

/** Describes `hours`, which start now and span `count` hours, in one sentence. */
export function summarizeHours(
  hours: HourlyPoint[],
  format: TimeFormat,
  count = hours.length,
): string {
  const firstWetHour = hours.find(isWet);
  if (!firstWetHour) return summarizeWithoutPrecipitation(hours, format, count);

  // "Dry by" requires every hour to be known, and every later hour to be dry.
  const isComplete = hours.every(({ precipType }) => precipType !== null);
  const firstDryHour = isComplete && hours.find((_, index) => hours.slice(index).every(isDry));
  const values = {
    subject: formatSubject(hours),
    start: formatHour(firstWetHour.time, format),
    end: firstDryHour && formatHour(firstDryHour.time, format),
  };
  const isWetNow = firstWetHour === hours[0];
  const onsetHour = hours.find(
    (hour, index) => isWet(hour) && formatSubject(hours.slice(0, index + 1)) === values.subject,
  );
  if (onsetHour && onsetHour !== firstWetHour) {
    return i18n.t(isWetNow ? 'weather:summary.nowThen' : 'weather:summary.laterThen', {
      subject: formatSubject([firstWetHour]),
      nextSubject: formatSubject([onsetHour]).toLowerCase(),
      start: values.start,
      nextStart: formatHour(onsetHour.time, format),
    });
  }
  if (!isWetNow) {
    return i18n.t(firstDryHour ? 'weather:summary.laterUntil' : 'weather:summary.later', values);
  }
  if (hours.every(isWet)) return i18n.t('weather:summary.throughout', { ...values, count });
  return i18n.t(firstDryHour ? 'weather:summary.nowUntil' : 'weather:summary.now', values);
}
