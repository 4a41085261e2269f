import { HOUR_MS } from '@Constants/durations';
import { i18n } from '@Locales/i18n';
import type { HourlyPoint } from '@Types/forecast';
import { sumNumbers } from '@Utils/numbers';
import { formatHour } from '@Utils/timeFormat';

import { formatSubject, hasNotableChance, isDry, isWet, summarizeHours } from './forecastSummary';
import { findRefreezeHour, type Period, STRONG_GUST_KT } from './hazards';
import { listCompleteValues } from './hourlyStatistics';
import { getCondition } from './weatherConditions';

const LIGHT_GUST_MAX_KT = 16;
const CLEAR_MAX_CLOUD_PCT = 30;
const CLOUDY_MIN_CLOUD_PCT = 70;
const FOGGY_MIN_HOUR_COUNT = 3;
const CONTINUOUS_MIN_WET_FRACTION = 0.75;

function classifySky(
  hours: HourlyPoint[],
): 'foggy' | 'clear' | 'partlyCloudy' | 'cloudy' | 'unknown' {
  const fogHours = hours.filter(({ weatherCode }) => getCondition(weatherCode).icon === 'fog');
  if (fogHours.length >= FOGGY_MIN_HOUR_COUNT) return 'foggy';
  const coversPct = listCompleteValues(hours, ({ cloudPct }) => cloudPct);
  if (!coversPct) return 'unknown';
  const meanPct = sumNumbers(coversPct) / coversPct.length;
  if (meanPct <= CLEAR_MAX_CLOUD_PCT) return 'clear';
  return meanPct < CLOUDY_MIN_CLOUD_PCT ? 'partlyCloudy' : 'cloudy';
}

function describeDryHours(hours: HourlyPoint[]): string {
  const weather = i18n.t(`forecast:summary.dry.${classifySky(hours)}`);
  const gustsKt = listCompleteValues(hours, ({ gustKt }) => gustKt);
  if (!gustsKt) return weather;
  const peakKt = Math.max(...gustsKt);
  if (peakKt <= LIGHT_GUST_MAX_KT) return i18n.t('forecast:summary.lightWind', { weather });
  return i18n.t(peakKt < STRONG_GUST_KT ? 'forecast:summary.breezy' : 'forecast:summary.windy', {
    weather,
  });
}

function describePrecipitation({ hours, timeFormat }: Period): string {
  const wetHours = hours.filter(isWet);
  const [firstWetHour] = wetHours;
  // As in `summarizeHours`, precipitation has not ended while its chance is notable.
  const lastWetHour = hours.findLast((hour) => isWet(hour) || hasNotableChance(hour));
  if (!firstWetHour || !lastWetHour) {
    return hours.length > 0 && hours.every(isDry)
      ? describeDryHours(hours)
      : summarizeHours(hours, timeFormat);
  }

  const [startIndex, endIndex] = [hours.indexOf(firstWetHour), hours.indexOf(lastWetHour) + 1];
  const laterHours = hours.slice(endIndex);
  // An end time requires every later hour to be known.
  const hasEnd = laterHours.length > 0 && laterHours.every(({ precipType }) => precipType !== null);
  // `listHazards` names the storms, so they are the subject only if nothing else falls.
  const includesStorms = wetHours.every(({ precipType }) => precipType === 'none');
  const subject = formatSubject(wetHours, { includesStorms });
  const isContinuous = wetHours.length >= CONTINUOUS_MIN_WET_FRACTION * (endIndex - startIndex);
  const values = {
    subject: isContinuous ? subject : i18n.t('forecast:summary.atTimes', { subject }),
    start: formatHour(firstWetHour.time, timeFormat),
    end: formatHour(Date.parse(lastWetHour.time) + HOUR_MS, timeFormat),
  };
  if (hasEnd) {
    return i18n.t(startIndex === 0 ? 'forecast:summary.until' : 'forecast:summary.between', values);
  }
  const isThroughout = startIndex === 0 && laterHours.length === 0;
  return i18n.t(isThroughout ? 'forecast:summary.throughout' : 'forecast:summary.from', values);
}

/** Describes the precipitation of `period`, or else its sky and wind, in one sentence. */
export function summarizeDay(period: Period): string {
  const { hours } = period;
  const weather = describePrecipitation(period);
  const refreezeHour = findRefreezeHour(period);
  const isRainFirst = refreezeHour && hours.slice(0, hours.indexOf(refreezeHour)).some(isWet);
  const hasFreezingRain = hours.some(({ precipType }) => precipType === 'freezing');
  return i18n.t(
    isRainFirst && !hasFreezingRain ? 'forecast:summary.thenFreezing' : 'forecast:summary.sentence',
    { weather },
  );
}
