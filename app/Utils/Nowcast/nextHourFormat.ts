import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { Intensity, MinutePoint, MinutePrecipType, NextHour } from '@Types/nowcast';
import { formatTime, type TimeFormat } from '@Utils/timeFormat';
import { formatPrecipitation } from '@Utils/unitFormat';

import { roundToFiveMinutes } from './minuteSeries';
import {
  findWetPeriods,
  getIntensity,
  getOverallType,
  isKnown,
  MIN_PERIOD_MINUTES,
} from './wetPeriods';

/** Beyond this, the timing error is too large for a minute count. */
const MAX_EXACT_MINUTES = 20;
const INTENSITIES: Intensity[] = ['light', 'moderate', 'heavy'];

const getIntensityRank = (minute: MinutePoint): number => INTENSITIES.indexOf(getIntensity(minute));

function formatSubject(precipType: MinutePrecipType, intensity: Intensity = 'moderate'): string {
  const name = i18n.t(`nowcast:types.${precipType}`);
  if (intensity === 'moderate') return name;
  return i18n.t(`nowcast:subject.${intensity}`, { name: name.toLowerCase() });
}

function formatDelay(minuteCount: number, source: NextHour['source']): string {
  if (source === 'radar' && minuteCount <= MAX_EXACT_MINUTES) {
    return i18n.t('nowcast:delay.exact', { minuteCount });
  }
  // A model change is somewhere in the 15 minutes from `minuteCount`. A radar change is around it.
  const from = 5 * Math.round(minuteCount / 5) - (source === 'radar' ? 5 : 0);
  return i18n.t(from > 0 ? 'nowcast:delay.range' : 'nowcast:delay.within', { from, to: from + 15 });
}

function formatHeadlineWithoutPeriods(minutes: MinutePoint[]): string {
  if (minutes.some(({ rateMmPerHour }) => rateMmPerHour)) {
    const name = formatSubject(getOverallType(minutes)).toLowerCase();
    return i18n.t('nowcast:headline.trace', { name });
  }
  return i18n.t(minutes.every(isKnown) ? 'nowcast:headline.dry' : 'nowcast:headline.unknown');
}

/** "Heavy rain in about 12 min". */
export function formatHeadline({ minutes, source }: NextHour): string {
  const [period] = findWetPeriods(minutes);
  if (!period) return formatHeadlineWithoutPeriods(minutes);
  const periodMinutes = minutes.slice(period.start, period.end);
  const precipType = getOverallType(periodMinutes);
  const ranks = periodMinutes.map(getIntensityRank);
  const peakIntensity = INTENSITIES[Math.max(...ranks)];
  if (period.start > 0) {
    const subject = formatSubject(precipType, peakIntensity);
    return i18n.t('nowcast:headline.start', { subject, delay: formatDelay(period.start, source) });
  }
  const heavyIndex = periodMinutes.map(getIntensity).indexOf('heavy');
  if (heavyIndex > 0) {
    return i18n.t('nowcast:headline.turningHeavy', {
      subject: formatSubject(precipType),
      delay: formatDelay(heavyIndex, source),
    });
  }
  const subject = formatSubject(precipType, new Set(ranks).size === 1 ? peakIntensity : undefined);
  const nextMinute = minutes[period.end];
  if (!nextMinute) return i18n.t('nowcast:headline.throughout', { subject });
  if (!isKnown(nextMinute)) return i18n.t('nowcast:headline.now', { subject });
  return i18n.t('nowcast:headline.stop', {
    subject: formatSubject(precipType),
    delay: formatDelay(period.end, source),
  });
}

/** "Easing after 5:20 PM": the most useful fact that the headline omits. */
export function formatDetail({ minutes }: NextHour, format: TimeFormat): string | undefined {
  const [period, nextPeriod] = findWetPeriods(minutes);
  if (!period) return undefined;
  const ranks = minutes.slice(period.start, period.end).map(getIntensityRank);
  const peakRank = Math.max(...ranks);

  function formatEvent(
    name: 'heavier' | 'more' | 'easing' | 'end',
    index: number,
  ): string | undefined {
    const minute = minutes[index];
    if (!minute || !isKnown(minute)) return undefined;
    // A decrease in the last minutes of the series can be a brief one.
    const isDecrease = name === 'easing' || name === 'end';
    if (isDecrease && minutes.length - index < MIN_PERIOD_MINUTES) return undefined;
    const time = formatTime(roundToFiveMinutes(minute.time), format);
    return i18n.t(`nowcast:detail.${name}`, { time });
  }

  const peakEnd = period.start + ranks.lastIndexOf(peakRank) + 1;
  const isWetNow = period.start === 0;
  const isPeakNow = isWetNow && ranks[0] === peakRank;
  if (isWetNow && !isPeakNow && INTENSITIES[peakRank] === 'moderate') {
    return formatEvent('heavier', ranks.indexOf(peakRank));
  }
  if (nextPeriod && (isPeakNow || peakEnd === period.end)) {
    return formatEvent('more', nextPeriod.start);
  }
  if (peakEnd < period.end) return formatEvent('easing', peakEnd);
  return isPeakNow ? undefined : formatEvent('end', period.end);
}

export function formatSource(nextHour: NextHour, format: TimeFormat): string {
  return nextHour.source === 'radar'
    ? i18n.t('nowcast:source.radar', { time: formatTime(nextHour.analysisTime, format) })
    : i18n.t(`nowcast:source.${nextHour.reason}`);
}

/** "5:02 PM · Heavy rain, 0.45 in/h". */
export function formatMinute(minute: MinutePoint, format: TimeFormat, units: Units): string {
  const { rateMmPerHour, precipType } = minute;
  const time = formatTime(minute.time, format);
  if (rateMmPerHour === null) return i18n.t('nowcast:minute.unknown', { time });
  if (rateMmPerHour === 0) return i18n.t('nowcast:minute.dry', { time });
  const subject = formatSubject(precipType, getIntensity(minute));
  // A liquid-equivalent rate would be read as a snow depth.
  if (precipType === 'snow') return i18n.t('nowcast:minute.snow', { time, subject });
  const amount = formatPrecipitation(rateMmPerHour, units);
  return i18n.t('nowcast:minute.wet', { time, subject, amount });
}
